import type {LatLon} from '@types';

import type {GridPoint} from './position';
import {HOUSE_NUMBERS_PER_BLOCK, locateGridPoint, parseGridPoint, parsePosition} from './position';

export interface PathVertex extends LatLon {
  houseNumber?: number;
}

interface Waypoint {
  vertex: PathVertex;
  gridPoint: GridPoint | null;
}

/**
 * Parses positions separated by spaces. Between two points of one grid, the path follows the grid.
 * The suffix "=348" sets a position's house number, and "=" alone leaves it without one. By
 * default, a grid point's house number is its coordinate along the path's first segment.
 */
export function parsePath(text: string): PathVertex[] {
  const tokens = text.split(' ').map(token => token.split('='));
  const gridPoints = tokens.map(([position]) => parseGridPoint(position));
  const [first, second = first] = gridPoints.filter(point => point !== null);
  const waypoints = tokens.map(([position, suffix], index): Waypoint => {
    const gridPoint = gridPoints[index];
    const number = suffix ?? gridPoint?.[getMainAxis(first, second)] ?? '';
    const houseNumber = number === '' ? undefined : Math.abs(Number(number));
    return {gridPoint, vertex: {...parsePosition(position), houseNumber}};
  });
  return waypoints.flatMap((waypoint, index) =>
    index === 0
      ? [waypoint.vertex]
      : [...listCorners(waypoints[index - 1], waypoint), waypoint.vertex],
  );
}

/** Parses a closed path, or the two opposite corners of a rectangle in a grid. */
export function parseOutline(text: string): LatLon[] {
  let tokens = text.split(' ');
  const [start, end] = tokens.map(parseGridPoint);
  if (tokens.length === 2 && start && end) {
    const {gridName} = start;
    tokens = [
      tokens[0],
      `${gridName}:${end.x}/${start.y}`,
      tokens[1],
      `${gridName}:${start.x}/${end.y}`,
    ];
  }
  return parsePath([...tokens, tokens[0]].join(' ')).slice(0, -1);
}

function getMainAxis(start: GridPoint, end: GridPoint): 'x' | 'y' {
  return Math.abs(end.x - start.x) >= Math.abs(end.y - start.y) ? 'x' : 'y';
}

/** Returns a vertex at each block boundary strictly between two waypoints of one grid. */
function listCorners(from: Waypoint, to: Waypoint): PathVertex[] {
  const [start, end] = [from.gridPoint, to.gridPoint];
  if (!start || !end || start.gridName !== end.gridName) {
    return [];
  }
  const axis = getMainAxis(start, end);
  const [startNumber, endNumber] = [from.vertex.houseNumber, to.vertex.houseNumber];
  return listBlockBoundaries(start[axis], end[axis]).map(coordinate => {
    const fraction = (coordinate - start[axis]) / (end[axis] - start[axis]);
    const interpolateValue = (low: number, high: number) => low + (high - low) * fraction;
    const isNumbered = startNumber !== undefined && endNumber !== undefined;
    return {
      ...locateGridPoint({
        ...start,
        x: interpolateValue(start.x, end.x),
        y: interpolateValue(start.y, end.y),
      }),
      houseNumber: isNumbered ? interpolateValue(startNumber, endNumber) : undefined,
    };
  });
}

/** Returns the multiples of `HOUSE_NUMBERS_PER_BLOCK` strictly between `start` and `end`, in order. */
export function listBlockBoundaries(start: number, end: number): number[] {
  const firstIndex = Math.floor(Math.min(start, end) / HOUSE_NUMBERS_PER_BLOCK) + 1;
  const length = Math.ceil(Math.max(start, end) / HOUSE_NUMBERS_PER_BLOCK) - firstIndex;
  const boundaries = Array.from(
    {length},
    (_, index) => (firstIndex + index) * HOUSE_NUMBERS_PER_BLOCK,
  );
  return start < end ? boundaries : boundaries.reverse();
}
