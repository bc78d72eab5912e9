import type {Facet} from '@infra/search/indexTags';
import {getPhraseKey} from '@infra/search/tokenizer';
import {getDistanceM} from '@utils/geo';

import {findNearestIds} from '../index/candidates';
import {matchAll, matchFacets} from '../index/matchExpression';
import {findCategoryPhrase, matchCategory} from '../matchCategory';
import {getDistancePenalty, TIER_SCORES} from '../ranking';
import type {Interpretation, ScoredResult, SearchScope} from '../searchTypes';
import {MAX_CATEGORY_RESULTS} from '../selectResults';
import {addFilter, matchRequiredTokens, searchNames} from './searchNames';

const MAX_PHRASE_LENGTH = 3;
/** "Hotel Colón" is a better match for "hotel colon" than a hotel named "Colón". */
const IMPLIED_CATEGORY_PENALTY = 3;

/** Above other shops, but below a city that a chain is named after. */
const BRAND_IMPORTANCE = 32;

export function searchNearest(
  {index, biasPosition}: SearchScope,
  expression: string,
  baseScore: number,
  limit = MAX_CATEGORY_RESULTS,
): ScoredResult[] {
  const ids = findNearestIds(index, expression, {position: biasPosition, limit});
  return index.loadEntries(ids).map(entry => ({
    record: entry,
    score: baseScore - getDistancePenalty(getDistanceM(biasPosition, entry.position)),
  }));
}

/** "farmacia", "nafta cerca", and "farmac" while it is being typed. */
export const searchCategory: Interpretation = (scope, tokens) => {
  const category = matchCategory(tokens);
  return category
    ? searchNearest(
        scope,
        matchAll([category.filter, ...scope.filters]),
        TIER_SCORES[category.isCertain ? 'category' : 'prefix'],
      )
    : [];
};

/** "YPF": every branch, nearest first, whatever else its name says. */
export const searchBrand: Interpretation = (scope, tokens) => {
  const [brand] = scope.index.selectRows<{categories: string}>(
    'SELECT categories FROM brands WHERE key = ?',
    [getPhraseKey(tokens)],
  );
  if (!brand) {
    return [];
  }
  const brandScope = addFilter(scope, matchFacets(JSON.parse(brand.categories) as Facet[]));
  const completeTokens = tokens.map(token => ({...token, isPartial: false}));
  return searchNearest(
    scope,
    matchRequiredTokens(brandScope, completeTokens),
    TIER_SCORES.prefix + BRAND_IMPORTANCE,
  );
};

/** A name with its category before or after it: "subte callao", "Iguazu falls", "YPF GNC". */
export const searchNameInCategory: Interpretation = (scope, tokens) => {
  const results: ScoredResult[] = [];
  for (let length = 1; length <= MAX_PHRASE_LENGTH && length < tokens.length; length++) {
    for (const [phraseTokens, nameTokens] of [
      [tokens.slice(0, length), tokens.slice(length)],
      [tokens.slice(-length), tokens.slice(0, -length)],
    ]) {
      const phrase = findCategoryPhrase(phraseTokens);
      if (phrase && getPhraseKey(nameTokens)) {
        results.push(...searchNames(addFilter(scope, phrase.filter), nameTokens));
      }
    }
  }
  return results.map(({record, score}) => ({record, score: score - IMPLIED_CATEGORY_PENALTY}));
};
