import type {QueryToken} from '@infra/search/matchName';
import {parseCardinal} from '@infra/search/tokenizer';

import {matchCategory} from '../matchCategory';
import {findBestResult} from '../scoredResults';
import type {Interpretation, ScoredResult, SearchScope} from '../searchTypes';

// Queries of two parts, where the second says where the first is. `interpret` reads each part.

const PROXIMITY_WORDS = new Set(['cerca', 'near']);
/** These also occur in names, so they count only after a category. */
const LOCATIVE_WORDS = new Set(['en', 'por', 'in', 'on']);
const MIN_LANDMARK_WORD_LENGTH = 3;

function centerScope(scope: SearchScope, {record}: ScoredResult): SearchScope {
  return {...scope, biasPosition: record.position};
}

/** "café cerca del Obelisco", "farmacia en Corrientes y Callao". */
export function searchNearLandmark(
  scope: SearchScope,
  tokens: readonly QueryToken[],
  interpret: Interpretation,
): ScoredResult[] {
  const wordIndex = tokens.findIndex(
    ({text}, index) =>
      PROXIMITY_WORDS.has(text) ||
      (LOCATIVE_WORDS.has(text) && matchCategory(tokens.slice(0, index))?.isCertain),
  );
  if (wordIndex < 1) {
    return [];
  }
  const subjectTokens = tokens.slice(0, wordIndex);
  const landmarkTokens = tokens.slice(wordIndex + 1);
  const isLandmarkTyped = landmarkTokens.some(
    ({text, role}) =>
      role === 'number' || (role !== 'stopWord' && text.length >= MIN_LANDMARK_WORD_LENGTH),
  );
  if (!isLandmarkTyped) {
    return interpret(scope, subjectTokens);
  }
  const landmark = findBestResult(interpret(scope, landmarkTokens));
  return landmark ? interpret(centerScope(scope, landmark), subjectTokens) : [];
}

/** "Hotel Alvear, Av. Alvear 1891" gives the address, and the hotel if it is mapped. */
export function searchNameWithAddress(
  scope: SearchScope,
  tokens: readonly QueryToken[],
  interpret: Interpretation,
): ScoredResult[] {
  const addressIndex = tokens.findIndex(
    ({followsComma, role}, index) => index > 0 && (followsComma || role === 'streetType'),
  );
  const numberIndex = tokens.findIndex(token => parseCardinal(token) !== null);
  if (addressIndex === -1 || numberIndex < addressIndex) {
    return [];
  }
  const addresses = interpret(scope, tokens.slice(addressIndex));
  const address = findBestResult(addresses);
  return address?.record.kind === 'address'
    ? [...addresses, ...interpret(centerScope(scope, address), tokens.slice(0, addressIndex))]
    : [];
}
