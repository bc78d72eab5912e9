import {STREET_TAG} from '@infra/search/indexTags';
import type {QueryToken} from '@infra/search/matchName';
import {parseCardinal} from '@infra/search/tokenizer';

import {type AreaSplit, splitAreaSuffixes} from './areaSuffixes';
import {findCorrections} from './index/matchExpression';
import {NUMBER_MARKERS, searchAddresses} from './interpretations/searchAddresses';
import {
  searchBrand,
  searchCategory,
  searchNameInCategory,
} from './interpretations/searchCategories';
import {
  BLOCK_WORDS,
  CORNER_WORDS,
  searchBlocks,
  searchIntersections,
} from './interpretations/searchIntersections';
import {searchMilestones} from './interpretations/searchMilestones';
import {addFilter, searchNames} from './interpretations/searchNames';
import {isStreetName} from './interpretations/streets';
import {TIER_SCORES} from './ranking';
import type {Interpretation, ScoredResult, SearchScope} from './searchTypes';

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

/** A prefix match that is either within the user's city or important. */
const CONVINCING_SCORE = TIER_SCORES.prefix - 15;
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
  INTERPRETATIONS.flatMap(interpret => interpret(scope, tokens));

/** Makes first names, descriptors and years optional, and allows one typo in each other word. */
function relaxTokens({index}: SearchScope, tokens: readonly QueryToken[]): QueryToken[] {
  const hasWord = tokens.some(
    ({role, text}) => role === 'word' && text !== 'san' && text.length > 2,
  );
  return tokens.map((token, tokenIndex) => {
    const isYear = tokens[tokenIndex - 1]?.text === 'de' && /^1[89]\d\d$/.test(token.text);
    if (hasWord && (token.role === 'firstName' || token.role === 'descriptor' || isYear)) {
      return {...token, role: 'title'};
    }
    const corrections = findCorrections(index, token);
    return corrections.length > 0 ? {...token, corrections} : token;
  });
}

const interpretLeniently: Interpretation = (scope, tokens) => {
  const relaxedTokens = relaxTokens(scope, tokens);
  return relaxedTokens.some((token, index) => token !== tokens[index])
    ? interpretTokens(scope, relaxedTokens)
    : [];
};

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

/** Returns `tokens` without what follows the last comma or number: a place the index lacks. */
function removeUnknownSuffix(tokens: readonly QueryToken[]): readonly QueryToken[] {
  const suffixIndex = tokens.findLastIndex(
    (token, index) =>
      token.followsComma || (index > 1 && parseCardinal(tokens[index - 1]) !== null),
  );
  return tokens.slice(0, Math.max(0, suffixIndex));
}

/** Reads the query strictly first, and then more and more loosely until something convinces. */
export const searchTokens: Interpretation = (scope, tokens) => {
  if (tokens.length === 0) {
    return [];
  }
  const splits = splitAreaSuffixes(scope, tokens);
  const results = [...interpretTokens(scope, tokens), ...searchAreas(splits, interpretTokens)];
  if (getBestScore(results) < CONVINCING_SCORE) {
    results.push(...searchUnfinishedQuery(scope, tokens));
  }
  if (getBestScore(results) < CONVINCING_SCORE) {
    results.push(...interpretLeniently(scope, tokens), ...searchAreas(splits, interpretLeniently));
  }
  if (results.length === 0) {
    // Nothing is inside the named area, so the results nearest to it follow.
    const unrestrictedSplits = splits.map(split => ({
      ...split,
      scope: {...split.scope, filters: []},
    }));
    results.push(...searchAreas(unrestrictedSplits, interpretTokens));
  }
  return results.length > 0 ? results : searchTokens(scope, removeUnknownSuffix(tokens));
};
