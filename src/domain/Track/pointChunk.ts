import {z} from 'zod';

import type {TrackPoint} from '@types';

export const POINTS_PER_CHUNK = 250;

// Stored units per degree (about 1 cm), per m/s and per metre.
const COORDINATE_SCALE = 1e7;
const SPEED_SCALE = 100;
const ACCURACY_SCALE = 10;

// `z.array(z.number())` would take most of the time of opening a long track.
const columnSchema = z.custom<number[]>(
  value => Array.isArray(value) && value.every(Number.isInteger),
);
const nullableColumnSchema = z.custom<(number | null)[]>(
  value => Array.isArray(value) && value.every(item => item === null || typeof item === 'number'),
);

/**
 * Each column holds integer differences from its previous value that is not null. A column whose
 * values are all null is empty.
 */
export const pointChunkSchema = z
  .object({
    lat: columnSchema,
    lon: columnSchema,
    timestamp: nullableColumnSchema,
    speed: nullableColumnSchema,
    accuracy: nullableColumnSchema,
    segmentStartIndexes: columnSchema,
  })
  .refine(({lat, lon}) => lat.length === lon.length);

export type PointChunk = z.infer<typeof pointChunkSchema>;

function roundToScale(value: number, scale: number): number {
  return Math.round(value * scale) / scale;
}

/** Rounds to the stored precision, so that statistics are the same before and after saving. */
export function roundPoint(point: TrackPoint): TrackPoint {
  return {
    lat: roundToScale(point.lat, COORDINATE_SCALE),
    lon: roundToScale(point.lon, COORDINATE_SCALE),
    timestampMs: point.timestampMs && Math.round(point.timestampMs),
    speedMps: point.speedMps && roundToScale(point.speedMps, SPEED_SCALE),
    accuracyM: point.accuracyM && roundToScale(point.accuracyM, ACCURACY_SCALE),
    isSegmentStart: point.isSegmentStart,
  };
}

function createDeltaEncoder(scale: number): (value: number) => number {
  let previous = 0;
  return value => {
    const delta = Math.round(value * scale) - previous;
    previous += delta;
    return delta;
  };
}

function createDeltaDecoder(scale: number): (delta: number) => number {
  let sum = 0;
  return delta => {
    sum += delta;
    return sum / scale;
  };
}

function mapNullable(column: (number | null)[], convert: (value: number) => number) {
  return column.every(value => value === null)
    ? []
    : column.map(value => (value === null ? null : convert(value)));
}

export function encodeChunk(points: TrackPoint[]): PointChunk {
  const encodeColumn = (field: 'timestampMs' | 'speedMps' | 'accuracyM', scale: number) =>
    mapNullable(
      points.map(point => point[field]),
      createDeltaEncoder(scale),
    );
  return {
    lat: points.map(point => point.lat).map(createDeltaEncoder(COORDINATE_SCALE)),
    lon: points.map(point => point.lon).map(createDeltaEncoder(COORDINATE_SCALE)),
    timestamp: encodeColumn('timestampMs', 1),
    speed: encodeColumn('speedMps', SPEED_SCALE),
    accuracy: encodeColumn('accuracyM', ACCURACY_SCALE),
    segmentStartIndexes: [...points.keys()].filter(index => points[index].isSegmentStart),
  };
}

export function decodeChunk(chunk: PointChunk): TrackPoint[] {
  const lats = chunk.lat.map(createDeltaDecoder(COORDINATE_SCALE));
  const lons = chunk.lon.map(createDeltaDecoder(COORDINATE_SCALE));
  const timestamps = mapNullable(chunk.timestamp, createDeltaDecoder(1));
  const speeds = mapNullable(chunk.speed, createDeltaDecoder(SPEED_SCALE));
  const accuracies = mapNullable(chunk.accuracy, createDeltaDecoder(ACCURACY_SCALE));
  return lats.map((lat, index) => ({
    lat,
    lon: lons[index],
    timestampMs: timestamps[index] ?? null,
    speedMps: speeds[index] ?? null,
    accuracyM: accuracies[index] ?? null,
    isSegmentStart: chunk.segmentStartIndexes.includes(index),
  }));
}
