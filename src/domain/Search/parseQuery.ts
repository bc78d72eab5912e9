import type {QueryToken} from '@infra/search/matchName';
import {tokenizeText} from '@infra/search/tokenizer';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
const MAX_TOKEN_COUNT = 16;
/** No name has a longer word, and looking for typos takes time in proportion to the length. */
const OVERLONG_WORD_PATTERN = /([a-z]{30})[a-z]+/gi;

/** Rewrites the notations that the tokenizer would misread. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\be\//gi, ' entre '],
  [/\bs\/n\b/gi, ' '],
  [/\b(?:[a-z]\d{4}[a-z]{3}|[a-mo-z]\d{4})\b/gi, ' '], // "C1043AAZ" is a postcode, "N1043" a number.
  [/ [&/] /g, ' y '],
  [/([a-z]{3})\/(?=[a-z]{3})/gi, '$1 y '],
  [/\bautov[ií]a (?=\d+\s*(?:$|km))/gi, 'ruta '], // The index has the route's number, not this name.
  [/,\s*argentina\s*$/i, ' '],
  [OVERLONG_WORD_PATTERN, '$1'],
];

export function parseQuery(query: string): QueryToken[] {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    query.trimStart().slice(0, MAX_QUERY_LENGTH),
  );
  const tokens: QueryToken[] = text
    .split(',')
    .flatMap((part, partIndex) =>
      tokenizeText(part).map((token, index) => ({
        ...token,
        followsComma: partIndex > 0 && index === 0,
      })),
    )
    .slice(0, MAX_TOKEN_COUNT);

  const lastToken = tokens.at(-1);
  if (lastToken) {
    // A number in digits is never completed: "ruta 3" does not mean Ruta 34.
    lastToken.isPartial = !/[\s.,]$/.test(text) && !/^\d/.test(lastToken.text);
  }
  return tokens;
}

/** Returns `tokens` without the trailing ones whose text is in `words`. */
export function trimTrailingTokens(
  tokens: readonly QueryToken[],
  words: ReadonlySet<string>,
): readonly QueryToken[] {
  return tokens.slice(0, tokens.findLastIndex(({text}) => !words.has(text)) + 1);
}
