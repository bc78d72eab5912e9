import type {Facet} from '@infra/search/indexTags';
import {getPhraseKey, type Token, tokenizeText} from '@infra/search/tokenizer';
import {getDistanceM} from '@utils/geo';

import {CATEGORY_PHRASES, QUALIFIER_PHRASES} from '../categoryPhrases';
import {findNearestIds} from '../index/candidates';
import {matchAll, matchFacets} from '../index/matchExpression';
import {trimTrailingTokens} from '../parseQuery';
import {getDistancePenalty, TIER_SCORES} from '../ranking';
import type {Interpretation, ScoredResult, SearchScope} from '../searchTypes';
import {MAX_CATEGORY_RESULTS} from '../selectResults';
import {addFilter, matchRequiredTokens, searchNames} from './searchNames';

const PROXIMITY_WORDS = new Set('cerca cercano cercana mas de mi near nearby me'.split(' '));
const MAX_PHRASE_LENGTH = 3;
const MIN_PARTIAL_PHRASE_LENGTH = 5;
/** "Hotel Colón" is a better match for "hotel colon" than a hotel named "Colón". */
const IMPLIED_CATEGORY_PENALTY = 3;

/** Above other shops, but below a city that a chain is named after. */
const BRAND_IMPORTANCE = 32;

/** Ignores plural endings. */
function getStemKey(tokens: readonly Token[]): string {
  return getPhraseKey(tokens).replace(/(es|e|s)\b/g, '');
}

let phrases: {text: string; key: string; filter: string; isQualifier: boolean}[] | undefined;

/** Built on first use, to keep it out of the app's start. */
function getPhrases() {
  phrases ??= [CATEGORY_PHRASES, QUALIFIER_PHRASES].flatMap(table =>
    table.flatMap(([facets, texts]) => {
      const filter = matchFacets(facets);
      const isQualifier = table === QUALIFIER_PHRASES;
      return texts
        .split(', ')
        .map(text => ({text, key: getStemKey(tokenizeText(text)), filter, isQualifier}));
    }),
  );
  return phrases;
}

function findPhrase(tokens: readonly Token[]) {
  const key = getStemKey(tokens);
  // A short key is ambiguous: "mal" has the key of "mall", but is on its way to "Malabia".
  return getPhrases().find(
    phrase =>
      phrase.key === key &&
      (key.length >= MIN_PARTIAL_PHRASE_LENGTH ||
        tokens.some(({text}) => text.startsWith(phrase.text))),
  );
}

function searchNearest(
  {index, biasPosition}: SearchScope,
  expression: string,
  baseScore: number,
): ScoredResult[] {
  const ids = findNearestIds(index, expression, {
    position: biasPosition,
    limit: MAX_CATEGORY_RESULTS,
  });
  return index.loadEntries(ids).map(entry => ({
    record: entry,
    score: baseScore - getDistancePenalty(getDistanceM(biasPosition, entry.position)),
  }));
}

/** "farmacia", "nafta cerca", and "farmac" while it is being typed. */
export const searchCategory: Interpretation = (scope, tokens) => {
  const phraseTokens = trimTrailingTokens(tokens, PROXIMITY_WORDS);
  const key = getStemKey(phraseTokens);
  const isPartial = phraseTokens.at(-1)?.isPartial && key.length >= MIN_PARTIAL_PHRASE_LENGTH;
  const phrase =
    findPhrase(phraseTokens) ??
    (isPartial && getPhrases().find(candidate => candidate.key.startsWith(key)));
  if (!phrase || phrase.isQualifier) {
    return [];
  }
  // With an article, as in "El Mirador", or a preposition to come, the words may be a name.
  const isCertain =
    phrase.key === key && tokens[0].role !== 'stopWord' && tokens.at(-1)?.role !== 'stopWord';
  return searchNearest(
    scope,
    matchAll([phrase.filter, ...scope.filters]),
    TIER_SCORES[isCertain ? 'category' : 'prefix'],
  );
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
  const results = [];
  for (let length = 1; length <= MAX_PHRASE_LENGTH && length < tokens.length; length++) {
    for (const [phraseTokens, nameTokens] of [
      [tokens.slice(0, length), tokens.slice(length)],
      [tokens.slice(-length), tokens.slice(0, -length)],
    ]) {
      const phrase = findPhrase(phraseTokens);
      if (phrase && getPhraseKey(nameTokens)) {
        results.push(...searchNames(addFilter(scope, phrase.filter), nameTokens));
      }
    }
  }
  return results.map(({record, score}) => ({record, score: score - IMPLIED_CATEGORY_PENALTY}));
};
