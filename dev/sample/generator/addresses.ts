import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';
import {offsetPosition} from '@utils/geo';
import {findSegmentIndex, getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import type {Road} from './junctions';
import type {OsmExtract} from './OsmExtract';
import {listBlockBoundaries} from './path';
import {HOUSE_NUMBERS_PER_BLOCK} from './position';

/** A street with its path in the direction of ascending house numbers. */
export interface NumberedStreet {
  name: string;
  path: LatLon[];
  distancesM: Float64Array;
  /** The known house numbers, ascending, and the distance of each along `path`. */
  houseNumbers: number[];
  offsetsM: number[];
}

const ADDRESS_SETBACK_M = 12;
const POI_SETBACK_M = 22;
/** The fraction of a block, at each end, that the cross street occupies. */
const CORNER_FRACTION = 0.1;

export function listNumberedStreets(streets: Road[]): NumberedStreet[] {
  return streets.flatMap(street => {
    const numbers = street.path.flatMap(vertex => vertex.houseNumber ?? []);
    if (!street.tags.name || numbers.length < 2) {
      return [];
    }
    const path = numbers[0] < numbers[1] ? street.path : street.path.toReversed();
    const distancesM = getCumulativeDistancesM(path);
    const houseNumbers = path.flatMap(vertex => vertex.houseNumber ?? []);
    const offsetsM = [...distancesM].filter((_, index) => path[index].houseNumber !== undefined);
    return {name: street.tags.name, path, distancesM, houseNumbers, offsetsM};
  });
}

/** Adds an interpolation way for each side of each block. */
export function addAddressRanges(extract: OsmExtract, street: NumberedStreet): void {
  const [first, last] = getNumberRange(street);
  const addAddress = (houseNumber: number) =>
    extract.addNode(
      locateHouseNumber(street, houseNumber, ADDRESS_SETBACK_M),
      createAddressTags(street, houseNumber),
    );
  for (const [start, end] of getConsecutivePairs([
    first,
    ...listBlockBoundaries(first, last),
    last,
  ])) {
    const firstEven = start + (start % 2);
    extract.addWay([firstEven || 2, end - 2].map(addAddress), {'addr:interpolation': 'even'});
    extract.addWay([firstEven + 1, end - 1].map(addAddress), {'addr:interpolation': 'odd'});
  }
}

/** Returns the position and address tags of the building at `address`: "Avenida de Mayo 825". */
export function locateAddress(streets: NumberedStreet[], address: string) {
  const houseNumber = Number(address.split(' ').at(-1));
  const street = streets.find(candidate => {
    const [first, last] = getNumberRange(candidate);
    return (
      address === `${candidate.name} ${houseNumber}` && houseNumber >= first && houseNumber < last
    );
  });
  if (!street) {
    throw new Error(`address "${address}" is on no street of avenues.psv or streets.psv`);
  }
  return {
    position: locateHouseNumber(street, houseNumber, POI_SETBACK_M),
    tags: createAddressTags(street, houseNumber),
  };
}

function getNumberRange({houseNumbers}: NumberedStreet): [first: number, last: number] {
  return [houseNumbers[0], houseNumbers[houseNumbers.length - 1]];
}

function createAddressTags({name}: NumberedStreet, houseNumber: number) {
  return {'addr:street': name, 'addr:housenumber': String(houseNumber)};
}

/** Facing the ascending numbers, even ones are on the left. */
function locateHouseNumber(street: NumberedStreet, houseNumber: number, setbackM: number): LatLon {
  const {path, distancesM, houseNumbers, offsetsM} = street;
  const numberInBlock = houseNumber % HOUSE_NUMBERS_PER_BLOCK;
  const insetNumber = houseNumber + CORNER_FRACTION * (HOUSE_NUMBERS_PER_BLOCK - 2 * numberInBlock);
  const index = findSegmentIndex(houseNumbers, insetNumber);
  const fraction =
    (insetNumber - houseNumbers[index]) / (houseNumbers[index + 1] - houseNumbers[index]);
  const offsetM = offsetsM[index] + fraction * (offsetsM[index + 1] - offsetsM[index]);
  const {position, bearingDeg} = locateAlongPolyline(path, distancesM, offsetM);
  return offsetPosition(position, bearingDeg + (houseNumber % 2 === 0 ? -90 : 90), setbackM);
}
