import type {KeyValueStorage} from '@services';
import type {Track, TrackPoint} from '@types';

import {decodeChunk, encodeChunk} from './pointChunk';
import {getRecordingChunks, type Recording, restoreRecording} from './recording';
import {getChunkId, openTrackRecords, parseChunkId} from './trackRecords';
import {createSummaryBuilder} from './trackSummary';

/** Stores the unfinished track. The stored state is consistent after every single write. */
export function createRecordingService(storage: KeyValueStorage) {
  const {tracks, chunks, recordings} = openTrackRecords(storage);

  /** An unreadable chunk is empty, so that the later ones keep their indexes. */
  function readChunks(recordingId: string): TrackPoint[][] {
    const chunkCount = chunks
      .listIds()
      .map(parseChunkId)
      .filter(({trackId}) => trackId === recordingId)
      .reduce((count, {chunkIndex}) => Math.max(count, chunkIndex + 1), 0);
    return Array.from({length: chunkCount}, (_, chunkIndex) => {
      const chunk = chunks.getRecord(getChunkId(recordingId, chunkIndex));
      return chunk ? decodeChunk(chunk) : [];
    });
  }

  return {
    loadRecording(): Recording | null {
      // A header remains beside its track when the process ends inside `finishRecording`.
      recordings.listIds().filter(tracks.getRecord).forEach(recordings.removeRecord);
      const [header] = recordings.listRecords();
      return header ? restoreRecording(header, readChunks(header.id)) : null;
    },
    /** Writes what has changed since `saved`, the last state that was stored completely. */
    saveRecording({header, closedChunks, openChunk}: Recording, saved: Recording | null): void {
      if (header !== saved?.header) {
        recordings.saveRecord(header.id, header);
      }
      if (openChunk.length === 0 || openChunk === saved?.openChunk) {
        return;
      }
      const firstIndex = saved?.closedChunks.length ?? 0;
      [...closedChunks.slice(firstIndex), openChunk].forEach((points, offset) =>
        chunks.saveRecord(getChunkId(header.id, firstIndex + offset), encodeChunk(points)),
      );
    },
    /** Turns a completely stored recording with at least one point into a track. */
    finishRecording(recording: Recording, name: string): Track {
      const {id, activity} = recording.header;
      const pointChunks = getRecordingChunks(recording);
      const builder = createSummaryBuilder();
      pointChunks.flat().forEach(builder.addPoint);
      const chunkCount = pointChunks.length;
      const track = {
        ...builder.buildSummary(),
        id,
        name,
        activity,
        chunkCount,
        createdAtMs: Date.now(),
      };
      tracks.saveRecord(id, track);
      recordings.removeRecord(id);
      return track;
    },
    deleteRecording: ({header}: Recording) => recordings.removeRecord(header.id),
  };
}
