import {useTranslation} from 'react-i18next';

import {Box, Screen, ScreenScrollView, SearchField} from '@components';
import {useIsLargeText} from '@hooks/useIsLargeText';

import type {StackScreenProps} from '../screenParams';
import {CategoryShortcuts} from './CategoryShortcuts';
import {RecentSearchList} from './RecentSearchList';
import {SearchExamples} from './SearchExamples';
import {SearchResults} from './SearchResults';
import {useSearchScreen} from './useSearchScreen';
import {WaypointBookmarks, WaypointOptions} from './WaypointOptions';

export function SearchScreen(props: StackScreenProps<'Search'>) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const screen = useSearchScreen(props);
  const {recentSearches, waypointActions} = screen;
  const listProps = {origin: screen.userPosition, onOpenPlace: screen.openPlace};

  return (
    <Screen>
      <Box paddingHorizontal="lg" paddingTop="sm" paddingBottom="xs">
        <SearchField
          autoFocus
          aria-label={t('search.placeholder')}
          placeholder={t(isLargeText ? 'search.shortPlaceholder' : 'search.placeholder')}
          value={screen.text}
          onChangeText={screen.setText}
          onSubmitEditing={screen.submitText}
          onBack={screen.goBack}
        />
      </Box>
      {screen.hasQuery ? (
        <SearchResults
          query={screen.text}
          biasPosition={screen.biasPosition}
          onShowOnMap={waypointActions ? undefined : screen.showOnMap}
          {...listProps}
        />
      ) : (
        <ScreenScrollView>
          {waypointActions ? (
            <WaypointOptions {...waypointActions} />
          ) : (
            <CategoryShortcuts onSearch={screen.applySuggestion} />
          )}
          {recentSearches.length > 0 && (
            <RecentSearchList
              searches={recentSearches}
              onSearch={screen.applySuggestion}
              onClear={screen.clearRecentSearches}
              {...listProps}
            />
          )}
          {waypointActions && <WaypointBookmarks {...listProps} />}
          {!waypointActions && recentSearches.length === 0 && (
            <SearchExamples onSearch={screen.applySuggestion} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
