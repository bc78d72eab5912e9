import type {QueryToken} from '@infra/search/matchName';
import {parseCardinal, tokenizeText} from '@infra/search/tokenizer';

import {findCorrections, isIndexedTerm} from './index/matchExpression';
import type {SearchIndex} from './index/searchIndex';

// Each function returns looser forms of a query, or an empty array when it has none to offer.

type Tokens = readonly QueryToken[];

const MIN_WORD_PART_LENGTH = 2;
const MAX_RESPACINGS = 3;
/** The "JB" of "JB Justo". */
const INITIALS_PATTERN = /^[^aeiou]{2}$/;

/** Makes first names, years and a final street type optional, and allows one typo in each word. */
export function relaxTokens(index: SearchIndex, tokens: Tokens): Tokens {
  const hasSurname = tokens.some(
    ({role, text}) => role === 'word' && text !== 'san' && text.length > 2,
  );
  const relaxedTokens = tokens.map((token, tokenIndex): QueryToken => {
    const isYear = tokens[tokenIndex - 1]?.text === 'de' && /^1[89]\d\d$/.test(token.text);
    if (hasSurname && (token.role === 'firstName' || isYear)) {
      return {...token, role: 'title'};
    }
    if (hasSurname && token.role === 'streetType' && token.isPartial) {
      return {...token, isPartial: false};
    }
    const corrections = findCorrections(index, token);
    return corrections.length > 0 ? {...token, corrections} : token;
  });
  return relaxedTokens.some((token, tokenIndex) => token !== tokens[tokenIndex])
    ? relaxedTokens
    : [];
}

function listSplits(word: string): string[] {
  if (INITIALS_PATTERN.test(word)) {
    return [[...word].join(' ')];
  }
  const offsets = Array.from(word, (_, offset) => offset).slice(
    MIN_WORD_PART_LENGTH,
    -MIN_WORD_PART_LENGTH,
  );
  return offsets.map(offset => `${word.slice(0, offset)} ${word.slice(offset)}`);
}

/** Removes or adds one space: "mc donalds" to "mcdonalds", "sanmartin" to "san martin". */
export function listRespacings(index: SearchIndex, tokens: Tokens): Tokens[] {
  const replaceTokens = (start: number, count: number, text: string): Tokens[] => {
    const replacement = tokenizeText(text);
    return replacement.every(token => token.role === 'initial' || isIndexedTerm(index, token))
      ? [tokens.toSpliced(start, count, ...replacement)]
      : [];
  };
  return tokens
    .flatMap(({text, role}, tokenIndex) => {
      const nextToken = tokens.at(tokenIndex + 1);
      const isJoinable = role !== 'number' && nextToken?.role === 'word';
      return [
        ...(isJoinable ? replaceTokens(tokenIndex, 2, text + nextToken.text) : []),
        ...(role === 'word' ? listSplits(text) : []).flatMap(split =>
          replaceTokens(tokenIndex, 1, split),
        ),
      ];
    })
    .slice(0, MAX_RESPACINGS);
}

/** Drops what follows the last comma or number, or else a leading descriptor such as "hotel". */
export function shortenTokens(tokens: Tokens): Tokens {
  const suffixIndex = tokens.findLastIndex(
    (token, index) =>
      index > 0 && (token.followsComma || (index > 1 && parseCardinal(tokens[index - 1]) !== null)),
  );
  if (suffixIndex !== -1) {
    return tokens.slice(0, suffixIndex);
  }
  return tokens[0].role === 'descriptor' ? tokens.slice(1) : [];
}
