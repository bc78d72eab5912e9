import type {Category, LatLon} from '@types';
import {offsetPosition} from '@utils/geo';

// A tag is a full-text term that filters entries by something other than their name. No word
// collides with one, because the tokenizer separates digits from letters. All tags share their
// first four characters, so that they add one list to each prefix index.
const TAG_PREFIX = '0tag';

const FINEST_CELL_SIZE_DEG = 0.005;
const LEVEL_RATIO = 4;

/** For each grid level, the radius that about three by three of its cells cover. */
export const CELL_RADII_M = [0, 1, 2, 3, 4, 5].map(level => 400 * LEVEL_RATIO ** level);

export const STREET_TAG = `${TAG_PREFIX}street`;

/** A category, or a property of some of its places: compressed natural gas, a transit mode. */
export type Facet = Category | 'cng' | 'subway' | 'rail';

export function getFacetTag(facet: Facet): string {
  return `${TAG_PREFIX}f${facet.replace(/_/g, '')}`;
}

export function getAreaTag(areaId: number): string {
  return `${TAG_PREFIX}a${areaId}`;
}

export interface Cell {
  row: number;
  column: number;
}

export function getCell({lat, lon}: LatLon, level: number): Cell {
  const cellsPerSide = LEVEL_RATIO ** level;
  return {
    row: Math.floor((lat + 90) / FINEST_CELL_SIZE_DEG / cellsPerSide),
    column: Math.floor((lon + 180) / FINEST_CELL_SIZE_DEG / cellsPerSide),
  };
}

function getCellTag({row, column}: Cell, level: number): string {
  return `${TAG_PREFIX}${level}r${row}c${column}`;
}

export function getContainingCellTag(position: LatLon, level: number): string {
  return getCellTag(getCell(position, level), level);
}

/** The tags of the cells that cover the circle of `CELL_RADII_M[level]` around `center`. */
export function getCoveringCellTags(center: LatLon, level: number): string[] {
  const diagonalM = CELL_RADII_M[level] * Math.SQRT2;
  const first = getCell(offsetPosition(center, 225, diagonalM), level);
  const last = getCell(offsetPosition(center, 45, diagonalM), level);
  // Meridians converge, so a circle near a pole spans an unbounded number of columns.
  const {column: centerColumn} = getCell(center, level);
  const lastColumn = Math.min(last.column, centerColumn + LEVEL_RATIO);
  const tags = [];
  for (let row = first.row; row <= last.row; row++) {
    for (
      let column = Math.max(first.column, centerColumn - LEVEL_RATIO);
      column <= lastColumn;
      column++
    ) {
      tags.push(getCellTag({row: Math.max(0, row), column: Math.max(0, column)}, level));
    }
  }
  return tags;
}
