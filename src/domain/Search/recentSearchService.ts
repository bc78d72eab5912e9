import {z} from 'zod';

import {placeSchema} from '@infra/placeSchema';
import {createRecordCollection} from '@infra/recordCollection';
import type {KeyValueStorage} from '@services';
import {formatCoordinates} from '@utils/geo';
import {foldText} from '@utils/text';

const MAX_RECENT_SEARCHES = 12;

const recentSearchSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('place'), place: placeSchema}),
  z.object({type: z.literal('query'), query: z.string()}),
]);

/** A result that the user opened, or a text that they submitted. */
export type RecentSearch = z.infer<typeof recentSearchSchema>;

// A sequence number keeps the order when the phone's clock changes.
const recordSchema = z.object({sequence: z.int(), search: recentSearchSchema});

export function getRecentSearchId(search: RecentSearch): string {
  if (search.type === 'query') {
    return `query/${foldText(search.query)}`;
  }
  const {kind, name, locality} = search.place;
  // The position of a street depends on where it was searched from.
  return `${kind}/${name}/${kind === 'address' ? locality : formatCoordinates(search.place)}`;
}

export function createRecentSearchService(storage: KeyValueStorage) {
  const collection = createRecordCollection(storage, {name: 'recentSearch', schema: recordSchema});
  const listRecords = () =>
    collection.listRecords().sort((first, second) => second.sequence - first.sequence);

  return {
    /** Newest first. */
    listSearches: () => listRecords().map(({search}) => search),
    addSearch(search: RecentSearch): void {
      const sequence = (listRecords().at(0)?.sequence ?? 0) + 1;
      collection.saveRecord(getRecentSearchId(search), {sequence, search});
      for (const record of listRecords().slice(MAX_RECENT_SEARCHES)) {
        collection.removeRecord(getRecentSearchId(record.search));
      }
    },
    clearSearches: () => collection.listIds().forEach(collection.removeRecord),
  };
}
