import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {
  CardListItem,
  Chip,
  ChipRow,
  EmptyState,
  ListFallback,
  PlaceRow,
  PoiGroupIcon,
} from '@components';
import {useScrollProps} from '@hooks/useScrollProps';
import type {LatLon, Place, PoiGroup} from '@types';

import {CityPickerSheet} from './CityPickerSheet';
import {PoiOriginRow} from './PoiOriginRow';
import {usePoiList} from './usePoiList';

const GROUPS: PoiGroup[] = [
  'sights',
  'food',
  'nature',
  'lodging',
  'fuel',
  'health',
  'shopping',
  'transport',
  'motoring',
  'civic',
];

interface PoiListProps {
  userPosition: LatLon | null;
  onOpenPlace(place: Place): void;
  onShowOnMap(title: string, places: Place[]): void;
}

export function PoiList({userPosition, onOpenPlace, onShowOnMap}: PoiListProps) {
  const {t} = useTranslation();
  const scrollProps = useScrollProps();
  const {places, ...list} = usePoiList(userPosition);
  const showOnMap = () => onShowOnMap(t(`category.groups.${list.group}`), places);

  const emptyContent = (
    <ListFallback status={list.status} onRetry={list.reloadPlaces}>
      <EmptyState
        icon="explore-off"
        title={t('explore.pois.emptyTitle')}
        message={t('explore.pois.emptyMessage')}
      />
    </ListFallback>
  );

  return (
    <>
      <ChipRow>
        {GROUPS.map(group => (
          <Chip
            key={group}
            label={t(`category.groups.${group}`)}
            leading={<PoiGroupIcon group={group} />}
            isSelected={group === list.group}
            onPress={() => list.setGroup(group)}
          />
        ))}
      </ChipRow>
      <FlatList
        {...scrollProps}
        key={`${list.group} ${list.originName}`}
        testID="poi-list"
        data={places}
        onEndReached={list.loadNextPage}
        ListHeaderComponent={
          <PoiOriginRow
            originName={list.originName}
            onChangeCity={() => list.setIsPickingCity(true)}
            onShowOnMap={places.length > 0 ? showOnMap : undefined}
          />
        }
        ListEmptyComponent={emptyContent}
        renderItem={({item: place, index}) => (
          <CardListItem index={index} itemCount={places.length}>
            <PlaceRow
              place={place}
              origin={list.origin}
              hasDivider={index > 0}
              onPress={() => onOpenPlace(place)}
            />
          </CardListItem>
        )}
      />
      {list.isPickingCity && (
        <CityPickerSheet
          userPosition={list.anchoredPosition}
          onSelect={list.selectCity}
          onClose={() => list.setIsPickingCity(false)}
        />
      )}
    </>
  );
}
