import {z} from 'zod';

import {positionSchema} from '@infra/positionSchema';
import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage} from '@services';
import {ACTIVITIES, type Track} from '@types';

import {pointChunkSchema} from './pointChunk';
import type {RecordingHeader} from './recording';

const trackSchema: z.ZodType<Track> = z.object({
  id: z.string(),
  name: z.string(),
  activity: z.enum(ACTIVITIES),
  createdAtMs: z.number(),
  startedAtMs: z.number().nullable(),
  endedAtMs: z.number().nullable(),
  startPosition: positionSchema,
  distanceM: z.number(),
  movingTimeS: z.number(),
  pointCount: z.number(),
  chunkCount: z.number(),
  outlinePath: z.string(),
});

const recordingHeaderSchema: z.ZodType<RecordingHeader> = z.object({
  id: z.string(),
  activity: z.enum(ACTIVITIES),
  state: z.enum(['recording', 'paused']),
  stateChangedAtMs: z.number(),
  previousElapsedMs: z.number(),
});

export function getChunkId(trackId: string, chunkIndex: number): string {
  return `${trackId}/${chunkIndex}`;
}

export function parseChunkId(chunkId: string): {trackId: string; chunkIndex: number} {
  const [trackId, chunkIndex] = chunkId.split('/');
  return {trackId, chunkIndex: Number(chunkIndex)};
}

/** A recording and the track that it becomes have the same ID, and share their chunks. */
export function openTrackRecords(storage: KeyValueStorage) {
  return {
    tracks: createRecordCollection(storage, {name: 'track', schema: trackSchema}),
    chunks: createRecordCollection(storage, {name: 'trackChunk', schema: pointChunkSchema}),
    recordings: createRecordCollection(storage, {name: 'recording', schema: recordingHeaderSchema}),
  };
}
