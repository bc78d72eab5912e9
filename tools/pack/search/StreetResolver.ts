import {createNameMatcher} from '@infra/search/matchName';
import {tokenizeText} from '@infra/search/tokenizer';
import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {findMinimum} from '@utils/findMinimum';

import {getStreetImportance} from './importance';
import {getCellKey, type StreetGrid} from './StreetGrid';
import {classifyStreetName, getStreetKey} from './streets';
import type {Region, Street} from './types';

/** Admits a missing title or first name, but not two missing words. */
const MAX_NAME_PENALTY = 14;

function getNameDifference(name: string, street: Street): number {
  const tokens = tokenizeText(name);
  const penalties = [street.name, ...street.altNames]
    .map(tokenizeText)
    .flatMap(streetTokens => [
      createNameMatcher(tokens)(streetTokens)?.penalty ?? Infinity,
      createNameMatcher(streetTokens)(tokens)?.penalty ?? Infinity,
    ]);
  return Math.min(...penalties);
}

/** Finds the street that an `addr:street` value refers to, however it is spelt. */
export class StreetResolver {
  private readonly streetsByKey: Map<string, Street>;
  private readonly unmappedStreetsByKey = new Map<string, Street>();
  private readonly streetsByCellAndName = new Map<string, Street>();
  private readonly grid: StreetGrid;

  constructor(streets: readonly Street[], grid: StreetGrid) {
    this.streetsByKey = new Map(
      streets.map(street => [getStreetKey(street.name, street.region), street]),
    );
    this.grid = grid;
  }

  /** The streets that are known only from the addresses resolved so far. */
  getUnmappedStreets(): Street[] {
    return [...this.unmappedStreetsByKey.values()];
  }

  resolveStreet(name: string, position: LatLon, region: Region): Street {
    const streetKey = getStreetKey(name, region);
    return getOrCreate(
      this.streetsByCellAndName,
      `${getCellKey(position)}/${streetKey}`,
      () =>
        this.findMappedStreet(name, streetKey, position) ??
        this.extendUnmappedStreet(name, position, region),
    );
  }

  /** "San Martín" beside Avenida San Martín is that avenue, not the street across town. */
  private findMappedStreet(name: string, streetKey: string, position: LatLon): Street | undefined {
    const exactStreet = this.streetsByKey.get(streetKey);
    const nearbyStreets = this.grid.findNearbyStreets(position);
    if (exactStreet && nearbyStreets.includes(exactStreet)) {
      return exactStreet;
    }
    return (
      findMinimum(nearbyStreets, street => getNameDifference(name, street), MAX_NAME_PENALTY) ??
      exactStreet
    );
  }

  private extendUnmappedStreet(name: string, position: LatLon, region: Region): Street {
    const street = getOrCreate(this.unmappedStreetsByKey, getStreetKey(name, region), () => ({
      id: 0,
      name,
      altNames: [],
      category: classifyStreetName(name),
      importance: getStreetImportance(name, 'service', 0),
      position,
      radiusM: 0,
      region,
      nodeIndexes: new Uint32Array(),
      lines: [],
      regions: new Set<Region>(),
      addressRanges: [],
    }));
    street.lines.push([position, position]);
    street.regions.add(region);
    return street;
  }
}
