import {
  CELL_SIZE_DEG,
  CELLS_PER_ROW,
  type CellSet,
  createCellSet,
  getCellIndex,
} from '@infra/routing/cellSet';
import type {Bounds} from '@types';
import {clampNumber} from '@utils/number';

import {classifyPoi} from '../classification/pois';
import {readArgentinaOutline} from '../land/naturalEarth';
import type {OsmReader} from '../osm/OsmReader';
import {getLabelPosition} from '../osm/polygons';
import type {OsmTags, Ring} from '../osm/types';

/** Returns the cell at which each side of `ring` crosses the centre line of each row. */
function* iterateRowCrossings(ring: Ring, {south, west, north, east}: Bounds): Generator<number> {
  for (let index = 1; index < ring.length; index++) {
    const [[lowLon, lowLat], [highLon, highLat]] = ring
      .slice(index - 1, index + 1)
      .sort((first, second) => first[1] - second[1]);
    const firstRow = Math.round(Math.max(lowLat, south) / CELL_SIZE_DEG);
    const endRow = Math.round(Math.min(highLat, north) / CELL_SIZE_DEG);
    for (let row = firstRow; row < endRow; row++) {
      const lat = (row + 0.5) * CELL_SIZE_DEG;
      const lon = lowLon + ((highLon - lowLon) * (lat - lowLat)) / (highLat - lowLat);
      yield getCellIndex({lat, lon: clampNumber(lon, west, east)});
    }
  }
}

/** The part of Argentina within `roadBounds`. */
export function createCoverageCells(roadBounds: Bounds): CellSet {
  return createCellSet(
    readArgentinaOutline()
      .flat()
      .flatMap(ring => [...iterateRowCrossings(ring, roadBounds)]),
  );
}

/** The cell of each fuel station, and the eight cells around it. */
export function createFuelCells(reader: OsmReader): CellSet {
  const isFuel = (tags: OsmTags) => classifyPoi(tags) === 'fuel';
  const stations = [
    ...[...reader.iterateNodes(['amenity'])].filter(({tags}) => isFuel(tags)),
    ...[...reader.iterateAreas(['amenity'], isFuel)].map(({polygons}) =>
      getLabelPosition(polygons),
    ),
  ];
  const cells = new Set(
    stations
      .map(getCellIndex)
      .flatMap(cell => [cell - CELLS_PER_ROW, cell, cell + CELLS_PER_ROW])
      .flatMap(cell => [cell - 1, cell, cell + 1]),
  );
  return createCellSet([
    ...[...cells].filter(cell => !cells.has(cell - 1)),
    ...[...cells].map(cell => cell + 1).filter(cell => !cells.has(cell)),
  ]);
}
