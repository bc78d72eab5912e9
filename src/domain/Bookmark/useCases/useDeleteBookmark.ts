import {useTranslation} from 'react-i18next';

import {useToast} from '@hooks/useToast';
import type {Bookmark} from '@types';

import {useBookmarkMutation} from './useBookmarkMutation';

/** Deletes a bookmark and offers Undo in a toast. */
export function useDeleteBookmark() {
  const {t} = useTranslation();
  const showToast = useToast();
  const restoration = useBookmarkMutation((service, bookmark: Bookmark) =>
    service.restoreBookmark(bookmark),
  );

  return useBookmarkMutation((service, bookmark: Bookmark) => {
    service.deleteBookmark(bookmark);
    showToast({
      message: t('bookmarks.deleted'),
      action: {label: t('common.undo'), onPress: () => restoration.mutate(bookmark)},
    });
  });
}
