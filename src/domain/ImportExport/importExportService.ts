import {lightFormat} from 'date-fns/lightFormat';

import type {PickedFile, SharedFile, StorageService} from '@services';
import type {Bookmark, Track} from '@types';
import {type Computation, runInSlices} from '@utils/computation';
import {foldText} from '@utils/text';

import {type BookmarkDraft, createBookmarkService} from '../Bookmark/bookmarkService';
import {createTrackService, type TrackDraft} from '../Track/trackService';
import {ImportError, MAX_IMPORT_BYTES} from './importErrors';
import {planBookmarks, type PlannedEntry, planTracks} from './importPlan';
import {parseFile} from './parseFile';
import {writeGpx} from './writeGpx';

export interface ImportResult {
  bookmarks: Bookmark[];
  tracks: Track[];
  /** Entries and points without valid coordinates, and shapes that are neither points nor lines. */
  skippedCount: number;
  duplicateCount: number;
  shortenedCount: number;
}

async function readFile(file: PickedFile): Promise<Uint8Array> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'file_too_large',
      `The file size of ${file.sizeBytes} bytes exceeds the limit of ${MAX_IMPORT_BYTES} bytes`,
    );
  }
  return file.readBytes().catch(cause => {
    throw new ImportError('unreadable_file', `Cannot read file "${file.name}": ${cause}`, {cause});
  });
}

function createFileName(title: string): string {
  const words = foldText(title).match(/[a-z\d]+/g) ?? ['track'];
  return `${words.join('-')}.gpx`;
}

export function createImportExportService(storage: StorageService) {
  const bookmarkService = createBookmarkService(storage.profile);
  const trackService = createTrackService(storage.history);

  /** Stores everything or, when a write fails, nothing. */
  function* saveEntries(
    plannedBookmarks: PlannedEntry<BookmarkDraft>[],
    plannedTracks: PlannedEntry<TrackDraft>[],
  ): Computation<Pick<ImportResult, 'bookmarks' | 'tracks'>> {
    const bookmarks: Bookmark[] = [];
    const tracks: Track[] = [];
    try {
      for (const {draft} of plannedBookmarks) {
        bookmarks.push(bookmarkService.createBookmark(draft));
        yield;
      }
      for (const {draft} of plannedTracks) {
        tracks.push(trackService.createTrack(draft));
        yield;
      }
    } catch (error) {
      bookmarks.forEach(bookmarkService.deleteBookmark);
      tracks.forEach(trackService.deleteTrack);
      tracks.forEach(trackService.deletePoints);
      throw error;
    }
    return {bookmarks, tracks};
  }

  function createGpxFile(title: string, bookmarks: Bookmark[], tracks: Track[]): SharedFile {
    return {
      name: createFileName(title),
      mimeType: 'application/gpx+xml',
      textChunks: writeGpx({bookmarks, tracks, readPoints: trackService.readPoints}),
    };
  }

  return {
    /** Writes nothing until the whole file is parsed. */
    async importFile(
      file: PickedFile,
      onProgress?: (fraction: number) => void,
    ): Promise<ImportResult> {
      const parsed = await runInSlices(parseFile(await readFile(file), onProgress));
      const bookmarks = planBookmarks(parsed.bookmarks, bookmarkService.listBookmarks());
      const tracks = planTracks(parsed.tracks, trackService.listTracks(), file.name);
      const entries = [...bookmarks, ...tracks];
      return {
        ...(await runInSlices(saveEntries(bookmarks, tracks))),
        skippedCount: parsed.skippedCount,
        duplicateCount: parsed.bookmarks.length + parsed.tracks.length - entries.length,
        shortenedCount: entries.filter(entry => entry.isShortened).length,
      };
    },
    exportTrack: (track: Track) => createGpxFile(track.name, [], [track]),
    exportLibrary: () =>
      createGpxFile(
        `baqueano ${lightFormat(Date.now(), 'yyyy-MM-dd')}`,
        bookmarkService.listBookmarks(),
        trackService.listTracks(),
      ),
  };
}
