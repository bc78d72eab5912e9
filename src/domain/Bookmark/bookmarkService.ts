import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage} from '@services';
import type {Bookmark, LatLon, Place} from '@types';
import {getDistanceM} from '@utils/geo';

export const BOOKMARK_NAME_MAX_LENGTH = 60;
export const BOOKMARK_NOTE_MAX_LENGTH = 500;
const SAME_POSITION_RADIUS_M = 2;

/** The fields that the user edits. */
export const bookmarkTextSchema = z.object({
  name: z.string().trim().min(1).max(BOOKMARK_NAME_MAX_LENGTH),
  note: z.string().trim().max(BOOKMARK_NOTE_MAX_LENGTH),
});

export type BookmarkText = z.infer<typeof bookmarkTextSchema>;
export type BookmarkDraft = BookmarkText & LatLon;

const bookmarkSchema: z.ZodType<Bookmark> = z.object({
  id: z.string(),
  name: z.string(),
  note: z.string(),
  lat: z.number(),
  lon: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export function convertBookmarkToPlace({name, lat, lon}: Bookmark): Place {
  return {name, lat, lon, kind: 'bookmark', category: 'bookmark'};
}

export function findBookmarkAt(bookmarks: Bookmark[], position: LatLon): Bookmark | undefined {
  return bookmarks.find(bookmark => getDistanceM(bookmark, position) <= SAME_POSITION_RADIUS_M);
}

function compareNewestFirst(first: Bookmark, second: Bookmark): number {
  if (first.createdAt === second.createdAt) {
    // An import creates many at once, and the storage's key order is arbitrary.
    return first.name < second.name ? -1 : Number(first.name > second.name);
  }
  return first.createdAt > second.createdAt ? -1 : 1;
}

export type BookmarkService = ReturnType<typeof createBookmarkService>;

export function createBookmarkService(storage: KeyValueStorage) {
  const records = createRecordCollection(storage, {name: 'bookmark', schema: bookmarkSchema});

  function saveBookmark(bookmark: Bookmark): Bookmark {
    const validated = {...bookmark, ...bookmarkTextSchema.parse(bookmark)};
    records.saveRecord(validated.id, validated);
    return validated;
  }

  return {
    listBookmarks: () => records.listRecords().sort(compareNewestFirst),
    createBookmark({name, note, lat, lon}: BookmarkDraft): Bookmark {
      const createdAt = new Date().toISOString();
      return saveBookmark({
        id: createUuid(),
        name,
        note,
        lat,
        lon,
        createdAt,
        updatedAt: createdAt,
      });
    },
    updateBookmark: (bookmark: Bookmark) =>
      saveBookmark({...bookmark, updatedAt: new Date().toISOString()}),
    deleteBookmark: (bookmark: Bookmark) => records.removeRecord(bookmark.id),
    restoreBookmark: saveBookmark,
  };
}
