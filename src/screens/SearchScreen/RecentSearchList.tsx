import {useTranslation} from 'react-i18next';

import {
  Box,
  Card,
  IconTile,
  ListRow,
  PlaceRow,
  PressableBox,
  Row,
  SectionLabel,
  Text,
} from '@components';
import {getRecentSearchId, type RecentSearch} from '@domain/Search/recentSearchService';
import {sizes} from '@theme/metrics';

import type {PlaceListProps} from './placeListProps';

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
      <Row alignItems="flex-end">
        <Box flex={1}>
          <SectionLabel>{t('search.recent')}</SectionLabel>
        </Box>
        <PressableBox
          aria-label={t('search.clearRecent')}
          minHeight={sizes.touchTarget}
          justifyContent="flex-end"
          padding="sm"
          onPress={() => onClear()}>
          <Text variant="label" color="primary">
            {t('search.clear')}
          </Text>
        </PressableBox>
      </Row>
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
