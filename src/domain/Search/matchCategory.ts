import type {QueryToken} from '@infra/search/matchName';
import {getPhraseKey, type Token, tokenizeText} from '@infra/search/tokenizer';

import {CATEGORY_PHRASES, QUALIFIER_PHRASES} from './categoryPhrases';
import {matchFacets} from './index/matchExpression';
import {parseQuery} from './parseQuery';
import {trimModifiers} from './queryModifiers';

const MIN_PARTIAL_PHRASE_LENGTH = 5;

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

export function findCategoryPhrase(tokens: readonly Token[]) {
  const key = getStemKey(tokens);
  // A short key is ambiguous: "mal" has the key of "mall", but is on its way to "Malabia".
  return getPhrases().find(
    phrase =>
      phrase.key === key &&
      (key.length >= MIN_PARTIAL_PHRASE_LENGTH ||
        tokens.some(({text}) => text.startsWith(phrase.text))),
  );
}

/** Returns the match expression of the category that the whole query names, or begins to. */
export function matchCategory(tokens: readonly QueryToken[]) {
  const subject = trimModifiers(tokens);
  const key = getStemKey(subject);
  const isPartial = subject.at(-1)?.isPartial && key.length >= MIN_PARTIAL_PHRASE_LENGTH;
  const phrase =
    findCategoryPhrase(subject) ??
    (isPartial && getPhrases().find(candidate => candidate.key.startsWith(key)));
  if (!phrase || phrase.isQualifier) {
    return null;
  }
  // With an article, as in "El Mirador", or a preposition to come, the words may be a name.
  const isCertain =
    phrase.key === key && subject[0].role !== 'stopWord' && subject.at(-1)?.role !== 'stopWord';
  return {filter: phrase.filter, isCertain};
}

export function isCategoryQuery(query: string): boolean {
  return matchCategory(parseQuery(query))?.isCertain ?? false;
}
