import {useTranslation} from 'react-i18next';

import {
  Button,
  Dialog,
  IconButton,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
} from '@components';
import {BOOKMARK_NAME_MAX_LENGTH, BOOKMARK_NOTE_MAX_LENGTH} from '@domain/Bookmark/bookmarkService';
import {formatCoordinates} from '@utils/geo';

import type {StackScreenProps} from '../screenParams';
import {BookmarkField} from './BookmarkField';
import {useBookmarkEditorScreen} from './useBookmarkEditorScreen';

export function BookmarkEditorScreen(props: StackScreenProps<'BookmarkEditor'>) {
  const {t} = useTranslation();
  const screen = useBookmarkEditorScreen(props);
  const {control, deleteBookmark} = screen;

  return (
    <Screen
      title={t(deleteBookmark ? 'bookmarks.editTitle' : 'bookmarks.newTitle')}
      onBack={screen.goBack}
      headerAccessory={
        deleteBookmark && (
          <IconButton
            icon="delete-outline"
            color="danger"
            label={t('bookmarks.delete')}
            onPress={deleteBookmark}
          />
        )
      }>
      <ScreenScrollView>
        <BookmarkField
          control={control}
          name="name"
          lengthLimit={BOOKMARK_NAME_MAX_LENGTH}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <BookmarkField
          control={control}
          name="note"
          lengthLimit={BOOKMARK_NOTE_MAX_LENGTH}
          placeholder={t('bookmarks.notePlaceholder')}
          multiline
        />
        <ListRow
          title={formatCoordinates(screen.position)}
          subtitle={t('map.place.coordinates')}
          tile={{icon: 'location-searching', isRound: true, tone: 'neutral'}}
          paddingHorizontal="none"
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          icon="bookmark"
          isLoading={screen.isSaving}
          onPress={() => screen.saveBookmark()}
        />
      </ScreenFooter>
      {screen.isConfirmingDiscard && (
        <Dialog
          icon="edit-off"
          tone="accent"
          title={t('bookmarks.discardTitle')}
          message={t('bookmarks.discardMessage')}
          onDismiss={screen.continueEditing}
          actions={[
            {label: t('bookmarks.keepEditing'), onPress: screen.continueEditing},
            {label: t('bookmarks.discard'), variant: 'danger', onPress: screen.discardChanges},
          ]}
        />
      )}
    </Screen>
  );
}
