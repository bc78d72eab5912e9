import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {Box, EmptyState, IconButton, ListFallback, Screen, SearchField} from '@components';
import {useScrollProps} from '@hooks/useScrollProps';

import type {TabScreenProps} from '../screenParams';
import {BookmarkCard} from './BookmarkCard';
import {BookmarksIllustration} from './BookmarksIllustration';
import {useBookmarksScreen} from './useBookmarksScreen';

export function BookmarksScreen(props: TabScreenProps<'Bookmarks'>) {
  const {t} = useTranslation();
  const screen = useBookmarksScreen(props);
  const scrollProps = useScrollProps();

  function renderEmptyState() {
    if (screen.hasBookmarks) {
      return (
        <EmptyState
          icon="search-off"
          title={t('bookmarks.noMatchTitle')}
          message={t('bookmarks.noMatchMessage')}
        />
      );
    }
    return (
      <EmptyState
        illustration={<BookmarksIllustration />}
        title={t('bookmarks.emptyTitle')}
        message={t('bookmarks.emptyMessage')}
        action={{label: t('bookmarks.openMap'), icon: 'map', onPress: screen.openMap}}
      />
    );
  }

  return (
    <Screen
      title={t('bookmarks.title')}
      headerAccessory={
        <IconButton
          icon="drive-folder-upload"
          color="primary"
          label={t('settings.importExport')}
          onPress={screen.openImportExport}
        />
      }>
      {screen.hasBookmarks && (
        <Box paddingHorizontal="lg" paddingBottom="sm">
          <SearchField
            placeholder={t('bookmarks.filter')}
            value={screen.filterText}
            onChangeText={screen.setFilterText}
          />
        </Box>
      )}
      <FlatList
        {...scrollProps}
        data={screen.matchingBookmarks}
        ListEmptyComponent={
          <ListFallback status={screen.status} onRetry={screen.reloadBookmarks}>
            {renderEmptyState()}
          </ListFallback>
        }
        renderItem={({item: bookmark}) => (
          <BookmarkCard
            bookmark={bookmark}
            userPosition={screen.userPosition}
            onPress={() => screen.showOnMap(bookmark)}
            onEdit={() => screen.editBookmark(bookmark)}
            onDelete={() => screen.deleteBookmark(bookmark)}
          />
        )}
      />
    </Screen>
  );
}
