import {CELL_RADII_M, STREET_TAG} from '@infra/search/indexTags';
import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {formatCoordinates} from '@utils/geo';

import {findImportantIds, findNearestIds, GRID_LEVELS, matchNearbyCells} from './index/candidates';
import {findNearestHouseNumber} from './index/houseNumbers';
import {matchAny, matchFacets} from './index/matchExpression';
import type {PlaceRecord, SearchIndex} from './index/searchIndex';
import {projectOntoStreets} from './index/streetLines';

const MAX_SCANNED_STREETS = 300;
/** The two streets of a corner, and one more for a square or a divided avenue. */
const NUMBERED_STREET_COUNT = 3;
const MAX_ADDRESS_DISTANCE_M = 60;
/** An address on another street is preferred to an unnumbered street only if about as near. */
const ADDRESS_PREFERENCE_M = 25;
const MAX_REGION_DISTANCE_M = 100_000;

const REGION_SOURCES = matchAny([STREET_TAG, matchFacets(['city', 'town', 'village', 'hamlet'])]);

/** The pack has no boundaries, so a position takes the region of the nearest street or town. */
export function findRegionId(index: SearchIndex, position: LatLon): number | null {
  const ids = findNearestIds(index, REGION_SOURCES, {
    position,
    limit: 1,
    maxDistanceM: MAX_REGION_DISTANCE_M,
  });
  return index.loadEntries(ids).at(0)?.regionId ?? null;
}

export function describeCoordinates(
  index: SearchIndex,
  position: LatLon,
  name = formatCoordinates(position),
): PlaceRecord {
  return {
    name,
    kind: 'address',
    category: 'coordinates',
    position,
    regionId: findRegionId(index, position),
  };
}

export function reverseGeocode(index: SearchIndex, position: LatLon): PlaceRecord {
  const streetIds = findImportantIds(
    index,
    matchNearbyCells(STREET_TAG, position, GRID_LEVELS.block),
    MAX_SCANNED_STREETS,
  );
  const projections = projectOntoStreets(index, streetIds, position)
    .filter(({distanceM}) => distanceM < CELL_RADII_M[GRID_LEVELS.block])
    .slice(0, NUMBERED_STREET_COUNT);
  if (projections.length === 0) {
    return describeCoordinates(index, position);
  }

  const streets = index.loadEntries(projections.map(({streetId}) => streetId));
  const address = findMinimum(
    streets.flatMap(street => {
      const nearest = findNearestHouseNumber(index, street, position);
      return nearest ? {...nearest, name: `${street.name} ${nearest.houseNumber}`} : [];
    }),
    ({distanceM}) => distanceM,
    Math.min(MAX_ADDRESS_DISTANCE_M, projections[0].distanceM + ADDRESS_PREFERENCE_M),
  );
  return address
    ? {
        name: address.name,
        kind: 'address',
        category: 'address',
        position,
        regionId: address.regionId,
      }
    : {...streets[0], position};
}
