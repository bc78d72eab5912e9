import type {Bookmark} from '@types';

import type {BookmarkDraft} from '../bookmarkService';
import {useBookmarkMutation} from './useBookmarkMutation';

export function useSaveBookmark() {
  return useBookmarkMutation((service, bookmark: Bookmark | BookmarkDraft) =>
    'id' in bookmark ? service.updateBookmark(bookmark) : service.createBookmark(bookmark),
  );
}
