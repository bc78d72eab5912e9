import {useMemo} from 'react';

import type {Bookmark, LatLon} from '@types';

import {findBookmarkAt} from '../bookmarkService';
import {useBookmarks} from './useBookmarks';

export function useBookmarkAt({lat, lon}: LatLon): Bookmark | undefined {
  const {data: bookmarks} = useBookmarks();
  return useMemo(() => bookmarks && findBookmarkAt(bookmarks, {lat, lon}), [bookmarks, lat, lon]);
}
