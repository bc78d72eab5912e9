import {STREET_TAG} from '@infra/search/indexTags';

import {type AreaSplit, splitAreaSuffixes} from './areaSuffixes';
import {NUMBER_MARKERS, searchAddresses} from './interpretations/searchAddresses';
import {
  searchBrand,
  searchCategory,
  searchNameInCategory,
} from './interpretations/searchCategories';
import {searchBlocks, searchIntersections} from './interpretations/searchIntersections';
import {searchMilestones} from './interpretations/searchMilestones';
import {addFilter, searchNames} from './interpretations/searchNames';
import {
  BLOCK_WORDS,
  CORNER_WORDS,
  findStreets,
  isStreetName,
  scoreStreetPoint,
} from './interpretations/streets';
import {CONVINCING_SCORE, TIER_SCORES} from './ranking';
import {listRespacings, relaxTokens, shortenTokens} from './relaxQuery';
import type {Interpretation, ScoredResult} from './searchTypes';

const INTERPRETATIONS = [
  searchNames,
  searchCategory,
  searchBrand,
  searchNameInCategory,
  searchAddresses,
  searchIntersections,
  searchBlocks,
  searchMilestones,
];

/** Keeps the hospitals in Rivadavia below a Hospital Rivadavia in the user's own city. */
const IMPLIED_AREA_SCORE = TIER_SCORES.prefix - 14;
const EXPLICIT_AREA_BONUS = 10;
const UNFINISHED_QUERY_PENALTY = 20;
const CONNECTING_WORDS = [...CORNER_WORDS, ...BLOCK_WORDS, ...NUMBER_MARKERS, 'km'];

function getBestScore(results: readonly ScoredResult[]): number {
  return results.reduce((best, {score}) => Math.max(best, score), -Infinity);
}

function shiftScores(results: readonly ScoredResult[], offset: number): ScoredResult[] {
  return results.map(({record, score}) => ({record, score: score + offset}));
}

const interpretTokens: Interpretation = (scope, tokens) =>
  tokens.length > 0 ? INTERPRETATIONS.flatMap(interpret => interpret(scope, tokens)) : [];

const interpretLeniently: Interpretation = (scope, tokens) =>
  interpretTokens(scope, relaxTokens(scope.index, tokens));

function searchAreas(splits: readonly AreaSplit[], interpret: Interpretation): ScoredResult[] {
  const searchSplits = (isExplicit: boolean) =>
    splits
      .filter(split => split.isExplicit === isExplicit)
      .flatMap(({scope, tokens}) => interpret(scope, tokens));
  const impliedResults = searchSplits(false);
  return [
    ...shiftScores(searchSplits(true), EXPLICIT_AREA_BONUS),
    ...shiftScores(
      impliedResults,
      Math.min(
        IMPLIED_AREA_SCORE - getBestScore(impliedResults),
        IMPLIED_AREA_SCORE - TIER_SCORES.prefix,
      ),
    ),
  ];
}

/** "Corrientes y", "Corrientes al": the street stays listed until the rest is typed. */
const searchUnfinishedQuery: Interpretation = (scope, tokens) => {
  const {text, isPartial} = tokens[tokens.length - 1];
  const isConnecting = CONNECTING_WORDS.some(
    word => word === text || (isPartial && word.startsWith(text)),
  );
  return isConnecting && isStreetName(tokens.slice(0, -1))
    ? shiftScores(
        searchNames(addFilter(scope, STREET_TAG), tokens.slice(0, -1)),
        -UNFINISHED_QUERY_PENALTY,
      )
    : [];
};

/** The first street of a corner that the index does not have. */
const searchLeadingStreet: Interpretation = (scope, tokens) => {
  const wordIndex = tokens.findIndex(({text}) => CORNER_WORDS.has(text) || BLOCK_WORDS.has(text));
  return findStreets(scope, tokens.slice(0, Math.max(0, wordIndex))).map(({street, nameScore}) =>
    scoreStreetPoint(scope, {...street, isApproximate: true}, nameScore),
  );
};

/** Reads the query strictly first, and then more and more loosely until something convinces. */
export const searchTokens: Interpretation = (scope, tokens) => {
  if (tokens.length === 0) {
    return [];
  }
  const splits = splitAreaSuffixes(scope, tokens);
  // When nothing is inside the named area, the results nearest to it are the best answer.
  const unrestrictedSplits = splits.map(split => ({
    ...split,
    scope: {...split.scope, filters: []},
  }));
  const searchEverywhere = (interpret: Interpretation) => [
    ...interpret(scope, tokens),
    ...searchAreas(splits, interpret),
  ];

  const results: ScoredResult[] = [];
  for (const interpret of [interpretTokens, searchUnfinishedQuery, interpretLeniently]) {
    if (getBestScore(results) < CONVINCING_SCORE) {
      results.push(...searchEverywhere(interpret));
    }
  }

  const fallbacks = [
    () =>
      [interpretTokens, searchLeadingStreet].flatMap(interpret =>
        searchAreas(unrestrictedSplits, interpret),
      ),
    () =>
      listRespacings(scope.index, tokens).flatMap(respacing => interpretTokens(scope, respacing)),
    () => searchTokens(scope, shortenTokens(tokens)),
    () => searchLeadingStreet(scope, tokens),
  ];
  return fallbacks.reduce(
    (found, runFallback) => (found.length > 0 ? found : runFallback()),
    results,
  );
};
