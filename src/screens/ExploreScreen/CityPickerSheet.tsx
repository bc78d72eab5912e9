import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {Box, EmptyState, IconTile, ListRow, ModalSheet, PlaceRow, SearchField} from '@components';
import type {LatLon, Place} from '@types';
import {CAPITAL_POSITION} from '@utils/geo';

import {useCityPicker} from './useCityPicker';

interface CityPickerSheetProps {
  userPosition: LatLon | null;
  /** Null stands for the user's position. */
  onSelect(city: Place | null): void;
  onClose(): void;
}

export function CityPickerSheet({userPosition, onSelect, onClose}: CityPickerSheetProps) {
  const {t} = useTranslation();
  const {query, cities, isSearching, isSearchComplete, setQuery} = useCityPicker(
    userPosition ?? CAPITAL_POSITION,
  );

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
          isSearchComplete ? (
            <EmptyState
              icon="search-off"
              title={t('explore.pois.noCity')}
              message={t('explore.pois.noCityMessage')}
            />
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
