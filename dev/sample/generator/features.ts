import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';

import type {OsmTags} from '../../../tools/pack/osm/types';
import type {NumberedStreet} from './addresses';
import {locateAddress} from './addresses';
import {findNearest, traceCurveSpan} from './geometry';
import type {OsmExtract} from './OsmExtract';
import {toMember} from './OsmExtract';
import {parseOutline, parsePath} from './path';
import {isPosition, parsePosition} from './position';
import {parseTags, readTable} from './table';
import type {Town} from './towns';

export interface Area {
  tags: OsmTags;
  outline: LatLon[];
}

type AreaColumn = 'name' | 'tags' | 'outline';
type PointColumn = 'name' | 'location' | 'tags';

const CURVE_STEP_COUNT = 8;

export function readAreas(): Area[] {
  const readOutlines = (tableName: string) =>
    readTable<AreaColumn>(tableName).map(row => ({
      tags: parseTags(row),
      outline: parseOutline(row.outline),
    }));
  return [
    ...readOutlines('areas'),
    ...readOutlines('roundedAreas').map(({tags, outline}) => ({
      tags,
      outline: smoothOutline(outline),
    })),
  ];
}

function smoothOutline(outline: LatLon[]): LatLon[] {
  const wrapped = [...outline, ...outline.slice(0, 3)];
  return outline.flatMap((_, index) =>
    traceCurveSpan(wrapped, index + 1, CURVE_STEP_COUNT).slice(1),
  );
}

export function addBoundaries(extract: OsmExtract): void {
  for (const row of readTable<AreaColumn>('boundaries')) {
    const way = extract.addArea(parseOutline(row.outline), {});
    extract.addRelation([toMember(way, 'outer')], {
      type: 'boundary',
      boundary: 'administrative',
      ...parseTags(row),
    });
  }
}

export function addLines(extract: OsmExtract): void {
  for (const row of readTable<'name' | 'tags' | 'path'>('lines')) {
    const points = parsePath(row.path);
    const curve = getConsecutivePairs(points).flatMap((_, index) =>
      traceCurveSpan(points, index, CURVE_STEP_COUNT).slice(1),
    );
    const nodes = [points[0], ...curve].map(position => extract.addNode(position));
    extract.addWay(nodes, parseTags(row));
  }
}

export function addCityPoints(extract: OsmExtract, streets: NumberedStreet[]): void {
  for (const row of readTable<PointColumn>('cityPoints')) {
    const {position, tags} = isPosition(row.location)
      ? {position: parsePosition(row.location), tags: {}}
      : locateAddress(streets, row.location);
    extract.addNode(position, {...tags, ...parseTags(row)});
  }
}

export function addCountryPoints(extract: OsmExtract, towns: Town[]): void {
  for (const row of readTable<PointColumn>('countryPoints')) {
    const position = parsePosition(row.location);
    extract.addNode(position, {
      'is_in:state': findNearest(towns, position).province,
      ...parseTags(row),
    });
  }
}
