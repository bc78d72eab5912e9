import type {LatLon} from '@types';
import {findSegmentIndex} from '@utils/polyline';

/** Row IDs of the `cell_sets` table. */
export enum CellSetId {
  Coverage,
  NearFuel,
}

export const CELL_SIZE_DEG = 0.02;
export const CELLS_PER_ROW = 360 / CELL_SIZE_DEG;

/**
 * A region of a world grid whose cells are numbered row by row: the ascending indexes at which
 * runs of cells start and end, between two sentinels.
 */
export type CellSet = Uint32Array;

export function getCellIndex({lat, lon}: LatLon): number {
  const rowIndex = Math.floor((lat + 90) / CELL_SIZE_DEG);
  return rowIndex * CELLS_PER_ROW + Math.floor((lon + 180) / CELL_SIZE_DEG);
}

/** `runBoundaries` holds the first cell of each run and the cell after its last, in any order. */
export function createCellSet(runBoundaries: readonly number[]): CellSet {
  return Uint32Array.from([0, ...runBoundaries, 2 ** 32 - 1]).sort();
}

export function containsPosition(cellSet: CellSet, position: LatLon): boolean {
  return findSegmentIndex(cellSet, getCellIndex(position)) % 2 === 1;
}
