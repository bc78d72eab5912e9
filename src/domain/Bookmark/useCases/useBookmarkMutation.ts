import {useMutation, useQueryClient} from '@tanstack/react-query';

import {useServices} from '@hooks/useServices';

import {type BookmarkService, createBookmarkService} from '../bookmarkService';
import {BOOKMARKS_QUERY_KEY} from './useBookmarks';

/** Runs a change and refreshes every list of bookmarks. */
export function useBookmarkMutation<Input>(
  applyChange: (service: BookmarkService, input: Input) => unknown,
) {
  const {storage} = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (input: Input) => applyChange(createBookmarkService(storage.profile), input),
    onSuccess: () => queryClient.invalidateQueries({queryKey: BOOKMARKS_QUERY_KEY}),
  });
}
