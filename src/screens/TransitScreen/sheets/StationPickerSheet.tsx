import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {Box, EmptyState, ModalSheet, SearchField} from '@components';
import {listStations, searchStations} from '@domain/Transit/stations';
import type {TransitIndex} from '@infra/transit/TransitIndex';
import type {Station, TransitMode} from '@types';

import {NearestStationRow} from './NearestStationRow';
import {StationRow} from './StationRow';

interface StationPickerSheetProps {
  title: string;
  index: TransitIndex;
  /** Its stations come first. */
  mode: TransitMode;
  onSelect(station: Station): void;
  onClose(): void;
}

export function StationPickerSheet({
  title,
  index,
  mode,
  onSelect,
  onClose,
}: StationPickerSheetProps) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const allStations = useMemo(() => listStations(index, mode), [index, mode]);
  const stations = useMemo(
    () => (query ? searchStations(allStations, query) : allStations),
    [allStations, query],
  );

  return (
    <ModalSheet isFullHeight title={title} onClose={onClose}>
      <Box paddingHorizontal="lg">
        <SearchField
          autoFocus
          placeholder={t('transit.picker.search')}
          value={text}
          onChangeText={setText}
        />
      </Box>
      <FlatList
        data={stations}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={query ? null : <NearestStationRow index={index} onSelect={onSelect} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('transit.picker.noMatchTitle')}
            message={t('transit.picker.noMatchMessage')}
          />
        }
        renderItem={({item: station, index: rowIndex}) => (
          <StationRow
            index={index}
            station={station}
            hasDivider={rowIndex > 0 || !query}
            onPress={() => onSelect(station)}
          />
        )}
      />
    </ModalSheet>
  );
}
