import type {Bookmark, Track} from '@types';
import {formatCoordinates} from '@utils/geo';

import {
  BOOKMARK_NAME_MAX_LENGTH,
  BOOKMARK_NOTE_MAX_LENGTH,
  type BookmarkDraft,
} from '../Bookmark/bookmarkService';
import {TRACK_NAME_MAX_LENGTH, type TrackDraft} from '../Track/trackService';
import type {TrackSummary} from '../Track/trackSummary';

/** A draft that is valid and not stored yet. */
export interface PlannedEntry<Draft> {
  draft: Draft;
  isShortened: boolean;
}

function cleanName(name: string): string {
  return name.normalize().replace(/\s+/g, ' ').trim();
}

function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  // The cut must not leave the first half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function getBookmarkKey({name, lat, lon}: BookmarkDraft): string {
  return [cleanName(name), Number(lat.toFixed(7)), Number(lon.toFixed(7))].join('|');
}

/** Ignores the name, so that a renamed track is still recognized. */
function getTrackKey(summary: TrackSummary): string {
  const {startPosition, pointCount, startedAtMs, distanceM, outlinePath} = summary;
  return [
    startPosition.lat,
    startPosition.lon,
    pointCount,
    startedAtMs,
    distanceM.toFixed(3),
    outlinePath,
  ].join('|');
}

/** A bookmark without a name is named after its coordinates. */
export function planBookmarks(
  parsedBookmarks: BookmarkDraft[],
  storedBookmarks: Bookmark[],
): PlannedEntry<BookmarkDraft>[] {
  const storedKeys = new Set(storedBookmarks.map(getBookmarkKey));
  return parsedBookmarks
    .map(bookmark => {
      const fullName = cleanName(bookmark.name) || formatCoordinates(bookmark);
      const fullNote = bookmark.note.normalize().replace(/\r\n?/g, '\n').trim();
      const name = shortenText(fullName, BOOKMARK_NAME_MAX_LENGTH);
      const note = shortenText(fullNote, BOOKMARK_NOTE_MAX_LENGTH);
      return {
        draft: {...bookmark, name, note},
        isShortened: name !== fullName || note !== fullNote,
      };
    })
    .filter(({draft}) => !storedKeys.has(getBookmarkKey(draft)));
}

/** A track without a name is named after its file. */
export function planTracks(
  parsedTracks: TrackDraft[],
  storedTracks: Track[],
  fileName: string,
): PlannedEntry<TrackDraft>[] {
  const storedKeys = new Set(storedTracks.map(getTrackKey));
  const fileTitle = cleanName(fileName.replace(/\.\w+$/, ''));
  return parsedTracks
    .filter(track => !storedKeys.has(getTrackKey(track.summary)))
    .map(track => {
      const fullName =
        cleanName(track.name) || fileTitle || formatCoordinates(track.summary.startPosition);
      const name = shortenText(fullName, TRACK_NAME_MAX_LENGTH);
      return {draft: {...track, name}, isShortened: name !== fullName};
    });
}
