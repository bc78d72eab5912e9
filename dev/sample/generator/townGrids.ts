import type {LatLon} from '@types';
import {offsetPosition} from '@utils/geo';

import type {Area} from './features';
import type {Road} from './junctions';
import {readTable} from './table';
import type {Town} from './towns';
import {findTowns} from './towns';

export interface TownGrid {
  town: Town;
  streets: Road[];
  /** The ends of the avenues, where the roads from other towns arrive. */
  entrances: LatLon[];
  plazas: Area[];
}

type GridColumn = 'town' | 'bearing' | 'blockM' | 'plaza' | 'columns' | 'rows';

const AVENUE_PATTERN = /^(Avenida|Bulevar) /;
const AVENUE_TAGS = {highway: 'secondary', surface: 'asphalt', maxspeed: '60'};
const STREET_TAGS = {highway: 'residential', surface: 'asphalt', maxspeed: '40'};
/** Distance from the centre of a plaza to its corners, in blocks. */
const PLAZA_RADIUS_RATIO = 0.64;

export function readTownGrids(towns: Town[]): TownGrid[] {
  return readTable<GridColumn>('townGrids').map(row =>
    createGrid(findTowns(towns, row.town)[0], row),
  );
}

function createGrid(town: Town, row: Record<GridColumn, string>): TownGrid {
  const [bearingDeg, blockM] = [Number(row.bearing), Number(row.blockM)];
  const [columnNames, rowNames] = [row.columns.split(', '), row.rows.split(', ')];
  const locateCorner = (columnIndex: number, rowIndex: number) => {
    const rightM = (columnIndex - (columnNames.length - 1) / 2) * blockM;
    const downM = (rowIndex - (rowNames.length - 1) / 2) * blockM;
    return offsetPosition(offsetPosition(town, bearingDeg + 90, rightM), bearingDeg + 180, downM);
  };
  const streets = [
    ...createStreets(columnNames, index => [
      locateCorner(index, 0),
      locateCorner(index, rowNames.length - 1),
    ]),
    ...createStreets(rowNames, index => [
      locateCorner(0, index),
      locateCorner(columnNames.length - 1, index),
    ]),
  ];
  const outline = [45, 135, 225, 315].map(angleDeg =>
    offsetPosition(town, bearingDeg + angleDeg, blockM * PLAZA_RADIUS_RATIO),
  );
  return {
    town,
    streets,
    entrances: streets.flatMap(({tags, path}) =>
      AVENUE_PATTERN.test(tags.name ?? '') ? path : [],
    ),
    plazas: row.plaza ? [{outline, tags: {leisure: 'park', name: row.plaza}}] : [],
  };
}

/** Avenues and the outermost streets are two-way. The others alternate in direction. */
function createStreets(names: string[], getPath: (index: number) => LatLon[]): Road[] {
  return names.map((name, index): Road => {
    const path = index % 2 === 0 ? getPath(index) : getPath(index).reverse();
    if (AVENUE_PATTERN.test(name)) {
      return {path, tags: {...AVENUE_TAGS, name}};
    }
    const isOutermost = index === 0 || index === names.length - 1;
    return {path, tags: {...STREET_TAGS, name, oneway: isOutermost ? 'no' : 'yes'}};
  });
}
