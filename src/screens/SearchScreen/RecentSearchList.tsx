import {useTranslation} from 'react-i18next';

import {Card, IconTile, ListRow, PlaceRow} from '@components';
import {getRecentSearchId, type RecentSearch} from '@domain/Search/recentSearchService';

import type {PlaceListProps} from './placeListProps';
import {SectionHeader} from './SectionHeader';

interface RecentSearchListProps extends PlaceListProps {
  searches: RecentSearch[];
  onSearch(query: string): void;
  onClear(): void;
}

export function RecentSearchList({
  searches,
  origin,
  onOpenPlace,
  onSearch,
  onClear,
}: RecentSearchListProps) {
  const {t} = useTranslation();

  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={{
          label: t('search.clear'),
          accessibilityLabel: t('search.clearRecent'),
          onPress: onClear,
        }}
      />
      <Card>
        {searches.map((search, index) =>
          search.type === 'place' ? (
            <PlaceRow
              key={getRecentSearchId(search)}
              place={search.place}
              origin={origin}
              hasDivider={index > 0}
              onPress={() => onOpenPlace(search.place)}
            />
          ) : (
            <ListRow
              key={getRecentSearchId(search)}
              title={search.query}
              numberOfLines={2}
              leading={<IconTile icon="history" tone="neutral" isRound />}
              hasDivider={index > 0}
              onPress={() => onSearch(search.query)}
            />
          ),
        )}
      </Card>
    </>
  );
}
