import {E7_PER_DEGREE} from '../osm/osmData';
import type {TileGeometry} from './tileFeature';

// Small integers are several times faster to print and to parse than fractional degrees, so each
// list of points is stored as differences in units of 1e-7 degree.

function encodePoints(points: readonly number[][]): number[] {
  const deltas: number[] = [];
  let previousLonE7 = 0;
  let previousLatE7 = 0;
  for (const point of points) {
    const lonE7 = Math.round(point[0] * E7_PER_DEGREE);
    const latE7 = Math.round(point[1] * E7_PER_DEGREE);
    deltas.push(lonE7 - previousLonE7, latE7 - previousLatE7);
    previousLonE7 = lonE7;
    previousLatE7 = latE7;
  }
  return deltas;
}

function decodePoints(deltas: readonly number[]): number[][] {
  const points: number[][] = [];
  let lonE7 = 0;
  let latE7 = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lonE7 += deltas[index];
    latE7 += deltas[index + 1];
    points.push([lonE7 / E7_PER_DEGREE, latE7 / E7_PER_DEGREE]);
  }
  return points;
}

export function encodeGeometry({type, coordinates}: TileGeometry): string {
  if (type === 'Polygon') {
    return JSON.stringify([type, coordinates.map(encodePoints)]);
  }
  return JSON.stringify([type, encodePoints(type === 'Point' ? [coordinates] : coordinates)]);
}

export function decodeGeometry(text: string): TileGeometry {
  const [type, values] = JSON.parse(text);
  if (type === 'Polygon') {
    return {type, coordinates: values.map(decodePoints)};
  }
  const points = decodePoints(values);
  return type === 'Point' ? {type, coordinates: points[0]} : {type, coordinates: points};
}
