import {getCell} from '@infra/search/indexTags';
import type {LatLon} from '@types';
import {getOrCreate} from '@utils/collections';
import {getDistanceM, interpolatePosition} from '@utils/geo';

import type {Street} from './types';

/** Well under the size of the finest cell, so that a street skips no cell that it runs through. */
const SAMPLE_SPACING_M = 150;
const COLUMNS_PER_ROW = 100_000;

export function getCellKey(position: LatLon): number {
  const {row, column} = getCell(position, 0);
  return row * COLUMNS_PER_ROW + column;
}

/** Returns one position in each of the finest cells that `lines` pass through, by cell key. */
export function sampleCells(lines: readonly LatLon[][]): Map<number, LatLon> {
  const positionsByCell = new Map<number, LatLon>();
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const stepCount =
        Math.ceil(getDistanceM(line[index - 1], line[index]) / SAMPLE_SPACING_M) || 1;
      for (let step = 0; step <= stepCount; step++) {
        const position = interpolatePosition(line[index - 1], line[index], step / stepCount);
        positionsByCell.set(getCellKey(position), position);
      }
    }
  }
  return positionsByCell;
}

export class StreetGrid {
  private readonly streetsByCell = new Map<number, Street[]>();

  constructor(streets: readonly Street[]) {
    for (const street of streets) {
      for (const cellKey of sampleCells(street.lines).keys()) {
        getOrCreate(this.streetsByCell, cellKey, () => []).push(street);
      }
    }
  }

  /** Returns the streets in the cell of `position` and the eight around it. */
  findNearbyStreets(position: LatLon): Street[] {
    const centerKey = getCellKey(position);
    const cellKeys = [-COLUMNS_PER_ROW, 0, COLUMNS_PER_ROW].flatMap(rowOffset =>
      [-1, 0, 1].map(columnOffset => centerKey + rowOffset + columnOffset),
    );
    return [...new Set(cellKeys.flatMap(cellKey => this.streetsByCell.get(cellKey) ?? []))];
  }
}
