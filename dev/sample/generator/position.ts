import type {LatLon} from '@types';
import {groupBy} from '@utils/collections';
import {interpolatePosition} from '@utils/geo';
import {findSegmentIndex} from '@utils/polyline';

import {readTable} from './table';

/** A location in a street grid, whose coordinates are house numbers. */
export interface GridPoint {
  gridName: string;
  x: number;
  y: number;
}

export const HOUSE_NUMBERS_PER_BLOCK = 100;

const DEFAULT_GRID_NAME = 'centro';
const LAT_LON_PATTERN = /^(-\d+\.\d+),(-\d+\.\d+)$/;
const GRID_POINT_PATTERN = /^(?:(\w+):)?(-?\d+)\/(-?\d+)$/;

const controlRowsByGrid = groupBy(
  readTable<'grid' | 'y' | 'points'>('grids').map(({grid, y, points}) => {
    const pairs = points.split(' ').map(point => point.split('='));
    const xs = pairs.map(([x]) => Number(x));
    return {grid, y: Number(y), xs, positions: pairs.map(([, text]) => parsePosition(text))};
  }),
  row => row.grid,
);

export function isPosition(text: string): boolean {
  return LAT_LON_PATTERN.test(text) || GRID_POINT_PATTERN.test(text);
}

/** Parses "lat,lon", "x/y" or "grid:x/y". */
export function parsePosition(text: string): LatLon {
  const gridPoint = parseGridPoint(text);
  if (gridPoint) {
    return locateGridPoint(gridPoint);
  }
  const match = LAT_LON_PATTERN.exec(text);
  if (!match) {
    throw new Error(`position "${text}" is not "lat,lon", "x/y" or "grid:x/y"`);
  }
  return {lat: Number(match[1]), lon: Number(match[2])};
}

export function parseGridPoint(text: string): GridPoint | null {
  const match = GRID_POINT_PATTERN.exec(text);
  return (
    match && {gridName: match[1] ?? DEFAULT_GRID_NAME, x: Number(match[2]), y: Number(match[3])}
  );
}

/** Interpolates bilinearly between the grid's control points, and extrapolates beyond them. */
export function locateGridPoint({gridName, x, y}: GridPoint): LatLon {
  const rows = controlRowsByGrid.get(gridName);
  if (!rows) {
    throw new Error(`grid "${gridName}" is not in grids.psv`);
  }
  const ys = rows.map(row => row.y);
  const positions = rows.map(row => interpolateByKey(row.xs, row.positions, x));
  return interpolateByKey(ys, positions, y);
}

function interpolateByKey(keys: number[], positions: LatLon[], key: number): LatLon {
  const index = findSegmentIndex(keys, key);
  const fraction = (key - keys[index]) / (keys[index + 1] - keys[index]);
  return interpolatePosition(positions[index], positions[index + 1], fraction);
}
