import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import type {KeyValueStorage} from '@services';
import type {Activity, Track, TrackPoint} from '@types';

import {decodeChunk, type PointChunk} from './pointChunk';
import {getTrackDateMs} from './trackCalendar';
import {getChunkId, openTrackRecords, parseChunkId} from './trackRecords';
import type {TrackSummary} from './trackSummary';

export const TRACKS_QUERY_KEY = ['tracks'];
export const TRACK_NAME_MAX_LENGTH = 60;

export const trackTextSchema = z.object({
  name: z.string().trim().min(1).max(TRACK_NAME_MAX_LENGTH),
});

export interface TrackDraft {
  name: string;
  activity: Activity;
  summary: TrackSummary;
  chunks: PointChunk[];
}

export type TrackService = ReturnType<typeof createTrackService>;

export function createTrackService(storage: KeyValueStorage) {
  const {tracks, chunks, recordings} = openTrackRecords(storage);

  function saveTrack(track: Track): Track {
    const validated = {...track, ...trackTextSchema.parse(track)};
    tracks.saveRecord(track.id, validated);
    return validated;
  }

  function listChunkIds({id, chunkCount}: Track): string[] {
    return Array.from({length: chunkCount}, (_, chunkIndex) => getChunkId(id, chunkIndex));
  }

  function deletePoints(track: Track): void {
    listChunkIds(track).forEach(chunks.removeRecord);
  }

  return {
    saveTrack,
    deletePoints,
    getTrack: tracks.getRecord,
    /** Newest first. Reads no points. */
    listTracks: () =>
      tracks.listRecords().sort((first, second) => getTrackDateMs(second) - getTrackDateMs(first)),
    /** Decodes one chunk at a time, so that a track of any length fits in memory. */
    *readPoints(track: Track): Generator<TrackPoint> {
      for (const chunkId of listChunkIds(track)) {
        const chunk = chunks.getRecord(chunkId);
        yield* chunk ? decodeChunk(chunk) : [];
      }
    },
    /** Writes the summary last, so that an interrupted write leaves no partial track. */
    createTrack({name, activity, summary, chunks: pointChunks}: TrackDraft): Track {
      const id = createUuid();
      const chunkCount = pointChunks.length;
      const track = {...summary, id, name, activity, chunkCount, createdAtMs: Date.now()};
      try {
        pointChunks.forEach((chunk, index) => chunks.saveRecord(getChunkId(id, index), chunk));
        return saveTrack(track);
      } catch (error) {
        deletePoints(track);
        throw error;
      }
    },
    /** Until `deletePoints` is called, `saveTrack` undoes this. */
    deleteTrack: (track: Track) => tracks.removeRecord(track.id),
    /** Removes what an interrupted deletion or import left. An unreadable track keeps its points. */
    deleteOrphanedPoints(): void {
      const trackIds = new Set([...tracks.listIds(), ...recordings.listIds()]);
      chunks
        .listIds()
        .filter(chunkId => !trackIds.has(parseChunkId(chunkId).trackId))
        .forEach(chunks.removeRecord);
    },
  };
}
