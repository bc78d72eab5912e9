import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {Box, EmptyState, IconTile, ListRow, ModalSheet, PlaceRow, SearchField} from '@components';
import {useArticles} from '@domain/Article/useCases/useArticles';
import {usePlaceSearch} from '@domain/Search/useCases/usePlaceSearch';
import type {LatLon, Place} from '@types';
import {CAPITAL_POSITION} from '@utils/geo';

const MIN_QUERY_LENGTH = 2;

interface CityPickerSheetProps {
  userPosition: LatLon | null;
  /** Null stands for the user's position. */
  onSelect(city: Place | null): void;
  onClose(): void;
}

/** Lists the guide's destinations, or the towns that match the typed text. */
export function CityPickerSheet({userPosition, onSelect, onClose}: CityPickerSheetProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const {data: guides} = useArticles('guide');
  const {data: results} = usePlaceSearch(query, userPosition ?? CAPITAL_POSITION);

  const isSearching = query.trim().length >= MIN_QUERY_LENGTH;
  const cities = isSearching
    ? results?.places.filter(({kind, category}) => kind === 'place' && category !== 'province')
    : guides?.flatMap(({destination}) => destination?.place ?? []);

  return (
    <ModalSheet isFullHeight title={t('explore.pois.chooseCity')} onClose={onClose}>
      <Box paddingHorizontal="lg">
        <SearchField
          placeholder={t('explore.pois.searchCity')}
          value={query}
          onChangeText={setQuery}
        />
      </Box>
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={cities}
        ListHeaderComponent={
          userPosition && !isSearching ? (
            <ListRow
              title={t('explore.pois.nearMe')}
              leading={<IconTile icon="near-me" tone="success" isRound />}
              paddingHorizontal="lg"
              onPress={() => onSelect(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          isSearching && results?.query === query ? (
            <EmptyState icon="search-off" title={t('explore.pois.noCity')} />
          ) : null
        }
        renderItem={({item: city, index}) => (
          <PlaceRow
            place={city}
            origin={userPosition}
            hasDivider={index > 0}
            paddingHorizontal="lg"
            onPress={() => onSelect(city)}
          />
        )}
      />
    </ModalSheet>
  );
}
