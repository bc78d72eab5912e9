import {CELL_RADII_M, getCoveringCellTags} from '@infra/search/indexTags';
import {decodeSearchPosition, encodeSearchPosition} from '@infra/search/searchFormat';
import type {LatLon} from '@types';
import {getDistanceM, RADIANS_PER_DEGREE} from '@utils/geo';

import {matchAll, matchAny} from './matchExpression';
import type {SearchIndex} from './searchIndex';

/** Indexes in `CELL_RADII_M`. */
export const GRID_LEVELS = {block: 0, district: 1, town: 2, city: 3, region: 4};

export const CANDIDATES_PER_SOURCE = 16;
const MAX_SCANNED_CANDIDATES = 1_000;
/** Reached only far outside the pack, where the most important matches stand in for all. */
const MAX_SCANNED_ROWS = 20_000;

/** Orders rows that have `lat` and `lon` by distance. Takes `getDistanceParameters`. */
export const ORDER_BY_DISTANCE = 'ORDER BY (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ?';
export const SELECT_MATCHING_IDS =
  'SELECT rowid AS id FROM entry_index WHERE entry_index MATCH ? LIMIT ?';
const SELECT_NEAREST = `
  SELECT id, lat, lon FROM (${SELECT_MATCHING_IDS}) CROSS JOIN entries USING (id)
  ${ORDER_BY_DISTANCE}, id LIMIT ?`;

interface NearestOptions {
  position: LatLon;
  limit: number;
  maxDistanceM?: number;
}

export function getDistanceParameters(position: LatLon): number[] {
  const [lat, lon] = encodeSearchPosition(position);
  return [lat, lat, lon, lon, Math.cos(position.lat * RADIANS_PER_DEGREE) ** 2];
}

/** Restricts `expression` to the cells around `position`. Above the top level, it is unchanged. */
export function matchNearbyCells(expression: string, position: LatLon, level: number): string {
  return level < CELL_RADII_M.length
    ? matchAll([expression, matchAny(getCoveringCellTags(position, level))])
    : expression;
}

export function findImportantIds(
  index: SearchIndex,
  expression: string,
  limit = CANDIDATES_PER_SOURCE,
): number[] {
  return index.selectRows<{id: number}>(SELECT_MATCHING_IDS, [expression, limit]).map(({id}) => id);
}

function selectNearestRows(
  index: SearchIndex,
  expression: string,
  {position, limit}: NearestOptions,
  scanLimit: number,
) {
  const parameters = [expression, scanLimit, ...getDistanceParameters(position), limit];
  return index.selectRows<{id: number; lat: number; lon: number}>(SELECT_NEAREST, parameters);
}

/** Widens the circle until it holds `limit` matches, so the cost follows the local density. */
export function findNearestIds(
  index: SearchIndex,
  expression: string,
  options: NearestOptions,
): number[] {
  const {position, limit, maxDistanceM = Infinity} = options;
  for (let level = 0; ; level++) {
    const radiusM = Math.min(CELL_RADII_M[level] ?? Infinity, maxDistanceM);
    const matches = selectNearestRows(
      index,
      matchNearbyCells(expression, position, level),
      options,
      MAX_SCANNED_ROWS,
    )
      .map(({id, lat, lon}) => ({
        id,
        distanceM: getDistanceM(position, decodeSearchPosition(lat, lon)),
      }))
      .filter(({distanceM}) => distanceM <= radiusM);
    if (matches.length >= limit || radiusM === maxDistanceM) {
      return matches.sort((first, second) => first.distanceM - second.distanceM).map(({id}) => id);
    }
  }
}

/** For an expression with many matches: the important ones of the region and town, and the nearest. */
export function findLocalIds(index: SearchIndex, expression: string, position: LatLon): number[] {
  const ids = [];
  let crowdedExpression = expression;
  for (const level of [
    GRID_LEVELS.region,
    GRID_LEVELS.city,
    GRID_LEVELS.town,
    GRID_LEVELS.district,
  ]) {
    const localExpression = matchNearbyCells(expression, position, level);
    const importantIds = findImportantIds(index, localExpression);
    ids.push(...importantIds);
    if (importantIds.length < CANDIDATES_PER_SOURCE) {
      break;
    }
    crowdedExpression = localExpression;
  }
  // The smallest area that overflowed the limit may hold nearer matches of less importance.
  const options = {position, limit: CANDIDATES_PER_SOURCE};
  const nearestRows = selectNearestRows(index, crowdedExpression, options, MAX_SCANNED_CANDIDATES);
  return [...ids, ...nearestRows.map(({id}) => id)];
}
