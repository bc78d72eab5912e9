import {createNameMatcher, type QueryToken} from '@infra/search/matchName';
import {type Token, tokenizeText} from '@infra/search/tokenizer';
import type {Bookmark} from '@types';

import {scoreEntry} from './ranking';
import {findRegionId} from './reverseGeocode';
import type {ScoredResult, SearchScope} from './searchTypes';
import {MAX_COUNTS_BY_KIND} from './selectResults';

/** Above any street or shop, and below a city. */
const BOOKMARK_IMPORTANCE = 45;

const tokensByBookmark = new WeakMap<Bookmark, Token[]>();

function getBookmarkTokens(bookmark: Bookmark): Token[] {
  const tokens = tokensByBookmark.get(bookmark) ?? tokenizeText(bookmark.name);
  tokensByBookmark.set(bookmark, tokens);
  return tokens;
}

export function searchBookmarks(
  {index, biasPosition}: SearchScope,
  tokens: readonly QueryToken[],
  bookmarks: readonly Bookmark[],
): ScoredResult[] {
  const matchName = createNameMatcher(tokens);
  return bookmarks
    .filter(bookmark => matchName(getBookmarkTokens(bookmark)))
    .map(bookmark => {
      const record = {
        name: bookmark.name,
        kind: 'bookmark',
        category: 'bookmark',
        position: {lat: bookmark.lat, lon: bookmark.lon},
      } as const;
      const entry = {
        ...record,
        names: [getBookmarkTokens(bookmark)],
        importance: BOOKMARK_IMPORTANCE,
        radiusM: 0,
      };
      return {record, score: scoreEntry(entry, matchName, biasPosition)};
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_COUNTS_BY_KIND.bookmark)
    .map(({record, score}) => ({
      record: {...record, regionId: findRegionId(index, record.position)},
      score,
    }));
}
