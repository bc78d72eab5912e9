import {STREET_TAG} from '@infra/search/indexTags';

import {splitAreaSuffixes} from './areaSuffixes';
import {NUMBER_MARKERS, searchAddresses} from './interpretations/searchAddresses';
import {
  searchBrand,
  searchCategory,
  searchNameInCategory,
} from './interpretations/searchCategories';
import {searchNameWithAddress, searchNearLandmark} from './interpretations/searchCompounds';
import {
  searchAdjacentStreets,
  searchBlocks,
  searchIntersections,
} from './interpretations/searchIntersections';
import {searchMilestones} from './interpretations/searchMilestones';
import {addFilter, searchNames} from './interpretations/searchNames';
import {searchSubwayLines} from './interpretations/searchSubwayLines';
import {
  BLOCK_WORDS,
  CORNER_WORDS,
  findStreets,
  isStreetName,
  scoreStreetPoint,
} from './interpretations/streets';
import {trimModifiers} from './queryModifiers';
import {CONVINCING_SCORE} from './ranking';
import {listRespacings, relaxTokens, shortenTokens} from './relaxQuery';
import {getBestScore, shiftScores} from './scoredResults';
import {searchAreas} from './searchAreas';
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
  searchSubwayLines,
];

const UNFINISHED_QUERY_PENALTY = 20;
const CONNECTING_WORDS = [...CORNER_WORDS, ...BLOCK_WORDS, ...NUMBER_MARKERS, 'km'];

const interpretTokens: Interpretation = (scope, tokens) =>
  tokens.length > 0 ? INTERPRETATIONS.flatMap(interpret => interpret(scope, tokens)) : [];

const interpretLeniently: Interpretation = (scope, tokens) =>
  interpretTokens(scope, relaxTokens(scope.index, tokens));

const interpretWithAreas: Interpretation = (scope, tokens) => [
  ...interpretTokens(scope, tokens),
  ...searchAreas(splitAreaSuffixes(scope, tokens), interpretTokens),
];

const interpretWithoutModifiers: Interpretation = (scope, tokens) => {
  const subject = trimModifiers(tokens);
  return subject.length < tokens.length ? interpretTokens(scope, subject) : [];
};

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

  const stages = [
    () => searchEverywhere(interpretTokens),
    () => searchEverywhere(searchUnfinishedQuery),
    () => searchEverywhere(interpretWithoutModifiers),
    () => searchNearLandmark(scope, trimModifiers(tokens), interpretWithAreas),
    () => searchEverywhere(interpretLeniently),
  ];
  const results = stages.reduce<ScoredResult[]>(
    (found, runStage) =>
      getBestScore(found) < CONVINCING_SCORE ? [...found, ...runStage()] : found,
    [],
  );

  const fallbacks = [
    () =>
      [interpretTokens, searchLeadingStreet].flatMap(interpret =>
        searchAreas(unrestrictedSplits, interpret),
      ),
    () =>
      listRespacings(scope.index, tokens).flatMap(respacing => interpretTokens(scope, respacing)),
    () => searchNameWithAddress(scope, tokens, interpretWithAreas),
    () => searchAdjacentStreets(scope, tokens),
    () => searchTokens(scope, shortenTokens(tokens)),
    () => searchLeadingStreet(scope, tokens),
  ];
  return fallbacks.reduce(
    (found, runFallback) => (found.length > 0 ? found : runFallback()),
    results,
  );
};
