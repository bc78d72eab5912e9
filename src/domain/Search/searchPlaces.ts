import {createNameMatcher, type QueryToken} from '@infra/search/matchName';
import {type Token, tokenizeText} from '@infra/search/tokenizer';
import type {Bookmark, LatLon, Place} from '@types';

import type {SearchIndex} from './index/searchIndex';
import {parseCoordinates} from './parseCoordinates';
import {type LocationLink, parseLocationLink} from './parseLocationLink';
import {parseQuery} from './parseQuery';
import {scoreEntry} from './ranking';
import {describeCoordinates, findRegionId} from './reverseGeocode';
import {searchTokens} from './searchTokens';
import type {ScoredResult, SearchScope} from './searchTypes';
import {MAX_COUNTS_BY_KIND, selectResults} from './selectResults';

/** Above any street or shop, and below a city. */
const BOOKMARK_IMPORTANCE = 45;

export interface SearchRequest {
  query: string;
  biasPosition: LatLon;
  bookmarks?: readonly Bookmark[];
}

const tokensByBookmark = new WeakMap<Bookmark, Token[]>();

function getBookmarkTokens(bookmark: Bookmark): Token[] {
  const tokens = tokensByBookmark.get(bookmark) ?? tokenizeText(bookmark.name);
  tokensByBookmark.set(bookmark, tokens);
  return tokens;
}

function searchBookmarks(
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

function parseInput(text: string): LocationLink {
  const position = parseCoordinates(text);
  return position
    ? {type: 'position', position}
    : parseLocationLink(text) ?? {type: 'query', query: text};
}

export function searchPlaces(
  index: SearchIndex,
  {query, biasPosition, bookmarks = []}: SearchRequest,
): Place[] {
  const input = parseInput(query);
  if (input.type === 'position') {
    return [index.loadPlace(describeCoordinates(index, input.position, input.label))];
  }
  const tokens = parseQuery(input.query);
  if (tokens.length === 0) {
    return [];
  }
  const scope = {index, biasPosition: input.biasPosition ?? biasPosition, filters: []};
  return selectResults(scope, [
    ...searchBookmarks(scope, tokens, bookmarks),
    ...searchTokens(scope, tokens),
  ]);
}
