import {zodResolver} from '@hookform/resolvers/zod';
import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  BOOKMARK_NAME_MAX_LENGTH,
  type BookmarkDraft,
  bookmarkTextSchema,
} from '@domain/Bookmark/bookmarkService';
import {useDeleteBookmark} from '@domain/Bookmark/useCases/useDeleteBookmark';
import {useSaveBookmark} from '@domain/Bookmark/useCases/useSaveBookmark';
import {useToast} from '@hooks/useToast';
import {getPlaceTitle} from '@i18n/placeText';
import type {Place} from '@types';

import type {StackScreenProps} from '../screenParams';

function createDraft({lat, lon}: Place, title: string): BookmarkDraft {
  return {name: title.slice(0, BOOKMARK_NAME_MAX_LENGTH), note: '', lat, lon};
}

export function useBookmarkEditorScreen({
  navigation,
  route: {params},
}: StackScreenProps<'BookmarkEditor'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const saving = useSaveBookmark();
  const deletion = useDeleteBookmark();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const original =
    'bookmark' in params
      ? params.bookmark
      : createDraft(params.place, getPlaceTitle(params.place, t));
  const form = useForm({
    resolver: zodResolver(bookmarkTextSchema),
    defaultValues: {name: original.name, note: original.note},
    mode: 'onChange',
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;

  usePreventRemove(form.formState.isDirty && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return {
    control: form.control,
    position: original,
    isSaving: saving.isPending || isFinished,
    isConfirmingDiscard: blockedAction !== null,
    saveBookmark: form.handleSubmit(text =>
      saving.mutate(
        {...original, ...text},
        {onSuccess: () => showToast({message: t('bookmarks.saved'), tone: 'success'})},
      ),
    ),
    deleteBookmark: 'bookmark' in params ? () => deletion.mutate(params.bookmark) : null,
    discardChanges: () => blockedAction && navigation.dispatch(blockedAction),
    continueEditing: () => setBlockedAction(null),
    goBack: navigation.goBack,
  };
}
