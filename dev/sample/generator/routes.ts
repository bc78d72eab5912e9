import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';
import {getDistanceM} from '@utils/geo';

import type {OsmTags} from '../../../tools/pack/osm/types';
import {findNearest, traceCurveSpan} from './geometry';
import type {Road} from './junctions';
import {isPosition, parsePosition} from './position';
import {parseTags, readTable} from './table';
import type {TownGrid} from './townGrids';
import type {Town} from './towns';
import {findTowns} from './towns';

/** The road between two consecutive stops. */
export interface RouteLeg extends Road {
  stops: [start: LatLon | Town, end: LatLon | Town];
}

export interface Route {
  legs: RouteLeg[];
  /** Undefined for a route with no kilometre posts. */
  startKm?: number;
}

type RouteRow = Record<'ref' | 'highway' | 'startKm' | 'stops' | 'tags', string>;

const VERTEX_SPACING_M = 2000;

export function readRoutes(towns: Town[], grids: TownGrid[]): Route[] {
  const findEntrance = (stop: LatLon, neighbor: LatLon) =>
    findNearest(grids.find(grid => grid.town === stop)?.entrances ?? [stop], neighbor);

  return readTable<keyof RouteRow>('routes').map(row => {
    const stops = parseStops(row.stops, towns);
    const tags = createRouteTags(row);
    const legs = getConsecutivePairs(stops).map(([start, end], index): RouteLeg => {
      const points = stops.toSpliced(index, 2, findEntrance(start, end), findEntrance(end, start));
      const stepCount = Math.ceil(getDistanceM(start, end) / VERTEX_SPACING_M);
      return {tags, stops: [start, end], path: traceCurveSpan(points, index, stepCount)};
    });
    return {legs, startKm: row.startKm ? Number(row.startKm) : undefined};
  });
}

function parseStops(text: string, towns: Town[]): LatLon[] {
  const stops: LatLon[] = [];
  for (const stop of text.split(' > ')) {
    const candidates = isPosition(stop) ? [parsePosition(stop)] : findTowns(towns, stop);
    stops.push(findNearest(candidates, stops.at(-1) ?? candidates[0]));
  }
  return stops;
}

function createRouteTags(row: RouteRow): OsmTags {
  const {ref, highway} = row;
  const tags = parseTags(row);
  if (tags.route === 'ferry') {
    return tags;
  }
  const name = ref.replace('RN', 'Ruta Nacional').replace('RP', 'Ruta Provincial');
  const pavedTags = {surface: 'asphalt', maxspeed: highway === 'motorway' ? '130' : '110'};
  return {highway, ref, name, oneway: 'no', ...(!tags.surface && pavedTags), ...tags};
}
