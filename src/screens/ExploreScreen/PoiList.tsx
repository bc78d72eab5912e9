import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {
  CardListItem,
  Chip,
  ChipRow,
  EmptyState,
  Icon,
  ListFallback,
  PlaceRow,
  PoiGroupIcon,
  PressableBox,
  Row,
  Text,
} from '@components';
import {useScrollProps} from '@hooks/useScrollProps';
import {sizes} from '@theme/metrics';
import type {LatLon, Place, PoiGroup} from '@types';

import {CityPickerSheet} from './CityPickerSheet';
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
      <Row gap="sm" justifyContent="space-between" paddingHorizontal="lg">
        <PressableBox
          aria-label={t('explore.pois.changeCity', {name: list.originName})}
          onPress={() => list.setIsPickingCity(true)}
          flexDirection="row"
          alignItems="center"
          flexShrink={1}
          minHeight={sizes.touchTarget}>
          <Text variant="section" numberOfLines={1} flexShrink={1}>
            {list.originName}
          </Text>
          <Icon name="expand-more" color="primary" />
        </PressableBox>
        {places.length > 0 && (
          <Chip
            label={t('explore.showOnMap')}
            leading={<Icon name="map" color="primary" size={18} />}
            onPress={() => onShowOnMap(t(`category.groups.${list.group}`), places)}
          />
        )}
      </Row>
      <FlatList
        {...scrollProps}
        key={`${list.group} ${list.originName}`}
        testID="poi-list"
        data={places}
        onEndReached={list.loadNextPage}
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
          userPosition={userPosition}
          onSelect={list.selectCity}
          onClose={() => list.setIsPickingCity(false)}
        />
      )}
    </>
  );
}
