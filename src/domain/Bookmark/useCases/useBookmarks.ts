import {useQuery} from '@tanstack/react-query';

import {useServices} from '@hooks/useServices';

import {createBookmarkService} from '../bookmarkService';

export const BOOKMARKS_QUERY_KEY = ['bookmarks'];

/** All bookmarks, newest first. */
export function useBookmarks() {
  const {storage} = useServices();

  return useQuery({
    queryKey: BOOKMARKS_QUERY_KEY,
    queryFn: () => createBookmarkService(storage.profile).listBookmarks(),
  });
}
