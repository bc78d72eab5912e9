import type {QueryToken} from '@infra/search/matchName';
import {parseCardinal} from '@infra/search/tokenizer';

import {locateHouseNumber} from '../index/houseNumbers';
import type {Entry, PlaceRecord, SearchIndex} from '../index/searchIndex';
import {trimTrailingTokens} from '../parseQuery';
import type {Interpretation} from '../searchTypes';
import {CORNER_WORDS, findStreets, scoreStreetPoint} from './streets';

const MAX_STREET_COUNT = 8;
/** "Corrientes al 300", "Corrientes N° 348". */
export const NUMBER_MARKERS = new Set('al a la altura n no nro num numero'.split(' '));
/** What follows one of these says where in the building or the block the address is. */
const DETAIL_MARKERS = new Set(
  `piso p pb planta dpto depto dto departamento of oficina local torre timbre casa lote unidad uf
   floor apt apartment suite unit entre esq esquina casi`.split(/\s+/),
);

/** True for "piso 2", "3° B" and "2 A". */
function isAddressDetail(tokens: readonly QueryToken[]): boolean {
  const markerIndex = tokens.findIndex(({text}) => DETAIL_MARKERS.has(text));
  return tokens
    .slice(0, markerIndex === -1 ? undefined : markerIndex)
    .every(
      ({text, terms, role, isPartial}) =>
        (role === 'number' && terms[0].length <= 2) ||
        role === 'initial' ||
        (isPartial && [...DETAIL_MARKERS].some(marker => marker.startsWith(text))),
    );
}

/** Returns the tokens of the street, if the one at `numberIndex` can be the house number. */
function getStreetTokens(
  tokens: readonly QueryToken[],
  numberIndex: number,
): readonly QueryToken[] {
  const followingTokens = tokens.slice(numberIndex + 1);
  if (numberIndex === 0) {
    // "348 Corrientes", as visitors write it, but not "25 de Mayo" or "7 y 50".
    const role = followingTokens.at(0)?.role;
    return role === 'stopWord' || role === 'number' || role === 'initial' ? [] : followingTokens;
  }
  const isCrossStreet =
    CORNER_WORDS.has(tokens[numberIndex - 1].text) && tokens[numberIndex - 2]?.role === 'number';
  return isAddressDetail(followingTokens) && !isCrossStreet
    ? trimTrailingTokens(tokens.slice(0, numberIndex), NUMBER_MARKERS)
    : [];
}

/** Returns the street of "7 n° 776", and no tokens when the last one is not a house number. */
export function removeHouseNumber(tokens: readonly QueryToken[]): readonly QueryToken[] {
  const lastIndex = tokens.length - 1;
  return parseCardinal(tokens[lastIndex]) === null ? [] : getStreetTokens(tokens, lastIndex);
}

function locateAddress(index: SearchIndex, street: Entry, houseNumber: number): PlaceRecord {
  const location = locateHouseNumber(index, street, houseNumber);
  if (!location) {
    return {...street, isApproximate: true};
  }
  return location.isApproximate
    ? {...location, name: street.name, kind: 'address', category: street.category}
    : {...location, name: `${street.name} ${houseNumber}`, kind: 'address', category: 'address'};
}

/** Tries each number as the house number, because numbers also occur in street names. */
export const searchAddresses: Interpretation = (scope, tokens) =>
  tokens.flatMap((token, numberIndex) => {
    const houseNumber = parseCardinal(token);
    if (houseNumber === null) {
      return [];
    }
    return findStreets(scope, getStreetTokens(tokens, numberIndex))
      .slice(0, MAX_STREET_COUNT)
      .map(({street, nameScore}) =>
        scoreStreetPoint(scope, locateAddress(scope.index, street, houseNumber), nameScore),
      );
  });
