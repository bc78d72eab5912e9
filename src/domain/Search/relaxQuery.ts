import type {QueryToken} from '@infra/search/matchName';
import {parseCardinal, tokenizeText} from '@infra/search/tokenizer';

import {findCorrections, isIndexedTerm} from './index/matchExpression';
import type {SearchIndex} from './index/searchIndex';

// Each function returns a looser form of a query, or no tokens when it has none to offer.

type Tokens = readonly QueryToken[];

const MIN_WORD_PART_LENGTH = 2;

/** Makes first names and years optional, like titles, and allows one typo in each word. */
export function relaxTokens(index: SearchIndex, tokens: Tokens): Tokens {
  const hasSurname = tokens.some(
    ({role, text}) => role === 'word' && text !== 'san' && text.length > 2,
  );
  const relaxedTokens = tokens.map((token, tokenIndex): QueryToken => {
    const isYear = tokens[tokenIndex - 1]?.text === 'de' && /^1[89]\d\d$/.test(token.text);
    if (hasSurname && (token.role === 'firstName' || isYear)) {
      return {...token, role: 'title'};
    }
    const corrections = findCorrections(index, token);
    return corrections.length > 0 ? {...token, corrections} : token;
  });
  return relaxedTokens.some((token, tokenIndex) => token !== tokens[tokenIndex])
    ? relaxedTokens
    : [];
}

/** Moves one space: "mc donalds" to "mcdonalds", "sanmartin" to "san martin". */
export function respaceTokens(index: SearchIndex, tokens: Tokens): Tokens {
  for (const [tokenIndex, token] of tokens.entries()) {
    const {text, role} = token;
    const nextToken = tokens.at(tokenIndex + 1);
    const spellings =
      nextToken?.role === 'word' && role !== 'number'
        ? [{text: text + nextToken.text, tokenCount: 2}]
        : [];
    if (role === 'word' && !isIndexedTerm(index, token)) {
      for (
        let offset = MIN_WORD_PART_LENGTH;
        offset <= text.length - MIN_WORD_PART_LENGTH;
        offset++
      ) {
        spellings.push({text: `${text.slice(0, offset)} ${text.slice(offset)}`, tokenCount: 1});
      }
    }
    const spelling = spellings.find(candidate =>
      tokenizeText(candidate.text).every(part => isIndexedTerm(index, part)),
    );
    if (spelling) {
      return tokens.toSpliced(tokenIndex, spelling.tokenCount, ...tokenizeText(spelling.text));
    }
  }
  return [];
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
