import {readFileSync} from 'node:fs';

import type {Feature, MultiPolygon} from 'geojson';
import {feature, merge, mesh} from 'topojson-client';

import type {Polygon} from '../osm/types';

type Topology = Parameters<typeof merge>[0];
type Country = Extract<Parameters<typeof merge>[1], unknown[]>[number];
type Line = number[][];

/** ISO 3166-1 numeric codes. */
const ARGENTINA_ID = '032';
const SOUTH_AMERICA_IDS = new Set([
  ARGENTINA_ID,
  ...'068 076 152 170 218 328 600 604 740 858 862'.split(' '),
]);

/** The map scale: 1:10 million is the more detailed. */
type Scale = '10m' | '50m';

function readAtlas(objectName: 'land' | 'countries', scale: Scale) {
  const filePath = require.resolve(`world-atlas/${objectName}-${scale}.json`);
  const topology: Topology = JSON.parse(readFileSync(filePath, 'utf8'));
  const {geometries} = topology.objects[objectName] as {geometries: Country[]};
  return {topology, geometries};
}

/**
 * The atlas is spherical, and tiles are planar. This makes longitudes continuous across the
 * antimeridian, and closes a ring that circles the South Pole through the pole.
 */
function flattenRing(ring: number[][]): number[][] {
  let previousLon = ring[0][0];
  const points = ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
  const [firstPoint] = points;
  if (previousLon !== firstPoint[0]) {
    return [...points, [previousLon, -90], [firstPoint[0], -90], firstPoint];
  }
  return points.some(([lon]) => lon < -180) ? points.map(([lon, lat]) => [lon + 360, lat]) : points;
}

export function readNaturalEarthLand(scale: Scale): Polygon[] {
  const {topology, geometries} = readAtlas('land', scale);
  const land = feature(topology, geometries[0]) as Feature<MultiPolygon>;
  return land.geometry.coordinates.map(polygon => polygon.map(flattenRing));
}

export function readArgentinaOutline(): Polygon[] {
  const {topology, geometries} = readAtlas('countries', '50m');
  const argentina = geometries.filter(({id}) => id === ARGENTINA_ID);
  return merge(topology, argentina).coordinates;
}

export interface NaturalEarthBorders {
  argentinaLandBorder: Line[];
  argentinaCoast: Line[];
  /** Between the other countries of South America. */
  foreignBorders: Line[];
  /** The other countries of South America, dissolved. */
  foreignLand: Polygon[];
}

export function readNaturalEarthBorders(): NaturalEarthBorders {
  const {topology, geometries} = readAtlas('countries', '10m');
  const countries = geometries.filter(({id}) => SOUTH_AMERICA_IDS.has(String(id)));
  // The two IDs are those on each side of a line. They are equal along a coast.
  const selectLines = (isIncluded: (ids: unknown[]) => boolean) =>
    mesh(topology, {type: 'GeometryCollection', geometries: countries}, (first, second) =>
      isIncluded([first.id, second.id]),
    ).coordinates;

  return {
    argentinaLandBorder: selectLines(ids => ids[0] !== ids[1] && ids.includes(ARGENTINA_ID)),
    argentinaCoast: selectLines(ids => ids.every(id => id === ARGENTINA_ID)),
    foreignBorders: selectLines(ids => ids[0] !== ids[1] && !ids.includes(ARGENTINA_ID)),
    foreignLand: merge(
      topology,
      countries.filter(({id}) => id !== ARGENTINA_ID),
    ).coordinates,
  };
}
