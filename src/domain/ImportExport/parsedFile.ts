import type {Activity, LatLon, TrackPoint} from '@types';

import type {BookmarkDraft} from '../Bookmark/bookmarkService';
import {encodeChunk, type PointChunk, POINTS_PER_CHUNK, roundPoint} from '../Track/pointChunk';
import type {TrackDraft} from '../Track/trackService';
import {createSummaryBuilder} from '../Track/trackSummary';
import {ImportError, MAX_IMPORT_ENTRY_COUNT} from './importErrors';

/** Names and notes are as in the file: possibly empty, or over their length limits. */
export interface ParsedFile {
  bookmarks: BookmarkDraft[];
  tracks: TrackDraft[];
  skippedCount: number;
}

/** A GPX waypoint, track or route, or a KML placemark, while it is being read. */
export interface ParsedEntry {
  name: string;
  note: string;
  activity: Activity;
  /** Each becomes a bookmark. Null stands for invalid coordinates. */
  positions: (LatLon | null)[];
  line: ReturnType<typeof createLineBuilder>;
}

/** Encodes points as they arrive: a million point objects would not fit in a phone's memory. */
function createLineBuilder() {
  const summaryBuilder = createSummaryBuilder();
  const chunks: PointChunk[] = [];
  let openChunk: TrackPoint[] = [];
  let isSegmentStart = true;
  let invalidPointCount = 0;

  return {
    startSegment(): void {
      isSegmentStart = true;
    },
    addPoint(position: LatLon | null, timestampMs: number | null): void {
      if (position === null) {
        invalidPointCount++;
        return;
      }
      if (openChunk.length === POINTS_PER_CHUNK) {
        chunks.push(encodeChunk(openChunk));
        openChunk = [];
      }
      const {lat, lon} = position;
      const point = roundPoint({
        lat,
        lon,
        timestampMs,
        speedMps: null,
        accuracyM: null,
        isSegmentStart,
      });
      summaryBuilder.addPoint(point);
      openChunk.push(point);
      isSegmentStart = false;
    },
    /** Returns null for fewer than two points. */
    buildLine() {
      if (chunks.length === 0 && openChunk.length < 2) {
        return null;
      }
      const summary = summaryBuilder.buildSummary();
      return {summary, chunks: [...chunks, encodeChunk(openChunk)], invalidPointCount};
    },
  };
}

export function createEntry(): ParsedEntry {
  return {name: '', note: '', activity: 'other', positions: [], line: createLineBuilder()};
}

/** An entry with nothing to import counts as one skip. In any other, each invalid point does. */
export function addEntry(file: ParsedFile, entry: ParsedEntry): void {
  const {name, note, activity} = entry;
  const positions = entry.positions.filter(position => position !== null);
  const line = entry.line.buildLine();
  const invalidCount = entry.positions.length - positions.length + (line?.invalidPointCount ?? 0);

  positions.forEach(position => file.bookmarks.push({name, note, ...position}));
  if (line) {
    file.tracks.push({name, activity, summary: line.summary, chunks: line.chunks});
  }
  file.skippedCount += line || positions.length > 0 ? invalidCount : 1;

  if (file.bookmarks.length + file.tracks.length > MAX_IMPORT_ENTRY_COUNT) {
    throw new ImportError(
      'too_many_entries',
      `The file exceeds the limit of ${MAX_IMPORT_ENTRY_COUNT} bookmarks and tracks`,
    );
  }
}
