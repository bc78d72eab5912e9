import {z} from 'zod';

import {importLocalFile} from '../../common/importLocalFile';
import type {QueryHandler} from '../queryHandler';

const requestSchema = z.object({path: z.string()});

export const handleImportQuery: QueryHandler = async request => {
  const {bookmarks, tracks, skippedCount} = await importLocalFile(
    requestSchema.parse(request).path,
  );
  return {
    bookmarks: bookmarks.map(({name, note, lat, lon}) => ({name, note, lat, lon})),
    tracks: tracks.map(({name, distanceM, pointCount}) => ({name, distanceM, pointCount})),
    skippedCount,
  };
};
