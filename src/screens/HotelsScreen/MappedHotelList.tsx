import {useTranslation} from 'react-i18next';

import {CardListItem, ErrorState, ListSkeleton, SectionLabel} from '@components';
import {useNearbyPlaces} from '@domain/Search/useCases/useNearbyPlaces';
import type {Category, LatLon, Place} from '@types';

import {MappedHotelRow} from './MappedHotelRow';

const HOTEL_CATEGORIES: Category[] = ['hotel', 'hostel', 'guest_house'];
const HOTEL_COUNT = 20;

interface MappedHotelListProps {
  center: LatLon;
  onRoute(hotel: Place): void;
}

/** The nearest hotels in the map pack, for when there are no offers to show. */
export function MappedHotelList({center, onRoute}: MappedHotelListProps) {
  const {t} = useTranslation();
  const {
    data: hotels,
    status,
    refetch,
  } = useNearbyPlaces({position: center, categories: HOTEL_CATEGORIES, limit: HOTEL_COUNT});

  return (
    <>
      {hotels?.length !== 0 && <SectionLabel>{t('hotels.onYourMap')}</SectionLabel>}
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {hotels?.map((hotel, index) => (
        <CardListItem key={index} index={index} itemCount={hotels.length}>
          <MappedHotelRow
            hotel={hotel}
            center={center}
            hasDivider={index > 0}
            onRoute={() => onRoute(hotel)}
          />
        </CardListItem>
      ))}
    </>
  );
}
