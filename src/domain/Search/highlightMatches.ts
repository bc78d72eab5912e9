import type {QueryToken} from '@infra/search/matchName';
import {tokenizeText} from '@infra/search/tokenizer';

import {parseQuery} from './parseQuery';

interface TextSpan {
  text: string;
  isMatch: boolean;
}

function getMatchedLength(word: string, queryTokens: readonly QueryToken[]): number {
  const tokens = tokenizeText(word);
  const terms = tokens.flatMap(token => token.terms);
  if (queryTokens.some(token => token.terms.some(term => terms.includes(term)))) {
    return word.length;
  }
  const prefix = queryTokens.find(
    ({text, isPartial}) => isPartial && tokens.at(0)?.text.startsWith(text),
  );
  return prefix?.text.length ?? 0;
}

function isStopWord(word: string): boolean {
  return tokenizeText(word).at(0)?.role === 'stopWord';
}

/**
 * Splits `name` into spans, marking the words and word beginnings that `query` matches. A stop
 * word alone, such as the "de" of "farmacia de turno", is not marked.
 */
export function highlightMatches(name: string, query: string): TextSpan[] {
  const queryTokens = parseQuery(query);
  const words = name.split(/([\s\-/(),"]+)/);
  const hasContentMatch = words.some(
    word => !isStopWord(word) && getMatchedLength(word, queryTokens) > 0,
  );
  const spans: TextSpan[] = [];

  function appendText(text: string, isMatch: boolean): void {
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMatch === isMatch) {
      lastSpan.text += text;
    } else if (text) {
      spans.push({text, isMatch});
    }
  }

  for (const word of words) {
    const matchedLength = hasContentMatch ? getMatchedLength(word, queryTokens) : 0;
    appendText(word.slice(0, matchedLength), true);
    appendText(word.slice(matchedLength), false);
  }
  return spans;
}
