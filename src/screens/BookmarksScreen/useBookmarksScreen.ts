import {useDeferredValue, useMemo, useState} from 'react';

import {convertBookmarkToPlace} from '@domain/Bookmark/bookmarkService';
import {useBookmarks} from '@domain/Bookmark/useCases/useBookmarks';
import {useDeleteBookmark} from '@domain/Bookmark/useCases/useDeleteBookmark';
import {useUserPosition} from '@hooks/useLocation';
import type {Bookmark} from '@types';
import {foldText} from '@utils/text';

import type {TabScreenProps} from '../screenParams';

export function useBookmarksScreen({navigation}: TabScreenProps<'Bookmarks'>) {
  const {data: bookmarks, status, refetch} = useBookmarks();
  const {mutate: deleteBookmark} = useDeleteBookmark();
  const [filterText, setFilterText] = useState('');
  const foldedFilter = foldText(useDeferredValue(filterText).trim());

  const matchingBookmarks = useMemo(
    () =>
      foldedFilter
        ? bookmarks?.filter(({name, note}) => foldText(`${name}\n${note}`).includes(foldedFilter))
        : bookmarks,
    [bookmarks, foldedFilter],
  );

  return {
    status,
    hasBookmarks: Boolean(bookmarks?.length),
    matchingBookmarks,
    filterText,
    userPosition: useUserPosition(),
    setFilterText,
    deleteBookmark,
    reloadBookmarks: refetch,
    editBookmark: (bookmark: Bookmark) => navigation.navigate('BookmarkEditor', {bookmark}),
    showOnMap: (bookmark: Bookmark) =>
      navigation.navigate('Map', {place: convertBookmarkToPlace(bookmark)}),
    openMap: () => navigation.navigate('Map'),
    openImportExport: () => navigation.navigate('ImportExport'),
  };
}
