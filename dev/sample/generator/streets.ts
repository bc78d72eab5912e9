import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';
import {getAngleDifferenceDeg, getBearingDeg, projectOntoSegment} from '@utils/geo';

import type {OsmTags} from '../../../tools/pack/osm/types';
import {findNearest, intersectLines} from './geometry';
import type {Road} from './junctions';
import type {PathVertex} from './path';
import {parsePath} from './path';
import {parseTags, readTable} from './table';

type StreetColumn = 'name' | 'highway' | 'flow' | 'path' | 'tags';

const BEARING_DEG_BY_FLOW: Record<string, number> = {north: 0, east: 90, south: 180, west: 270};

const DEFAULT_TAGS_BY_HIGHWAY: Record<string, OsmTags> = {
  motorway: {maxspeed: '100', oneway: 'no'},
  motorway_link: {maxspeed: '60', oneway: 'no'},
  trunk: {maxspeed: '60'},
  primary: {maxspeed: '60'},
  secondary: {maxspeed: '60'},
  tertiary: {maxspeed: '40'},
  residential: {maxspeed: '40'},
  living_street: {maxspeed: '10'},
  pedestrian: {surface: 'paving_stones'},
};

/** A path may start or end with "[Street name]", which extends it straight to that street. */
const EXTENDED_PATH_PATTERN = /^(?:\[(.+?)\] )?(.*?)(?: \[(.+)\])?$/;

/** Returns the streets, avenues and motorways of Buenos Aires. */
export function readStreets(): Road[] {
  const streets: Road[] = [];
  for (const row of ['avenues', 'streets'].flatMap(readTable<StreetColumn>)) {
    const {highway, flow} = row;
    const path = parseExtendedPath(row.path, streets);
    const tags = {
      highway,
      surface: 'asphalt',
      ...DEFAULT_TAGS_BY_HIGHWAY[highway],
      ...parseTags(row),
    };
    streets.push(
      flow ? {tags: {...tags, oneway: 'yes'}, path: orientPath(path, flow)} : {tags, path},
    );
  }
  return streets;
}

function parseExtendedPath(text: string, streets: Road[]): PathVertex[] {
  const [, startName, positions, endName] = EXTENDED_PATH_PATTERN.exec(text) ?? [];
  const path = parsePath(positions);
  return [
    ...(startName ? [extendToStreet(path, startName, streets)] : []),
    ...path,
    ...(endName ? [extendToStreet(path.toReversed(), endName, streets)] : []),
  ];
}

/** Returns the point where the line through the first segment of a path meets a street. */
function extendToStreet([start, next]: LatLon[], streetName: string, streets: Road[]): LatLon {
  const crossings = streets
    .filter(street => street.tags.name === streetName)
    .flatMap(street => getConsecutivePairs(street.path))
    .flatMap(segment => {
      const crossing = intersectLines(segment, [start, next]);
      return crossing && projectOntoSegment(crossing, ...segment).distanceM < 1 ? [crossing] : [];
    });
  if (crossings.length === 0) {
    throw new Error(
      `the path from ${start.lat},${start.lon} meets no earlier street "${streetName}"`,
    );
  }
  return findNearest(crossings, start);
}

function orientPath(path: PathVertex[], flow: string): PathVertex[] {
  if (!(flow in BEARING_DEG_BY_FLOW)) {
    throw new Error(`flow "${flow}" is not north, east, south or west`);
  }
  const bearingDeg = getBearingDeg(path[0], path[path.length - 1]);
  const isAligned = Math.abs(getAngleDifferenceDeg(bearingDeg, BEARING_DEG_BY_FLOW[flow])) < 90;
  return isAligned ? path : path.toReversed();
}
