import {useTranslation} from 'react-i18next';

import {
  Card,
  Chip,
  ErrorState,
  Icon,
  type IconName,
  ListSkeleton,
  PlaceRow,
  Row,
  SectionLabel,
} from '@components';
import {getPhoneUrl, getWebsiteUrl} from '@domain/Place/placeLinks';
import {useNearbyPlaces} from '@domain/Search/useCases/useNearbyPlaces';
import {useOpenUrl} from '@hooks/useOpenUrl';
import type {Category, LatLon, Place} from '@types';

const HOTEL_CATEGORIES: Category[] = ['hotel', 'hostel', 'guest_house'];
const HOTEL_COUNT = 20;

interface MappedHotelListProps {
  center: LatLon;
  onRoute(hotel: Place): void;
}

/** The nearest hotels in the map pack, for when there are no offers to show. */
export function MappedHotelList({center, onRoute}: MappedHotelListProps) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {
    data: hotels,
    status,
    refetch,
  } = useNearbyPlaces({position: center, categories: HOTEL_CATEGORIES, limit: HOTEL_COUNT});

  function renderAction(icon: IconName, label: string, onPress: () => void) {
    return (
      <Chip
        label={label}
        leading={<Icon name={icon} color="primary" size={18} />}
        onPress={onPress}
      />
    );
  }

  function renderHotel(hotel: Place, index: number) {
    const {phone, website} = hotel;
    return (
      <Card key={index} marginBottom="sm" paddingVertical="xs">
        <PlaceRow place={hotel} origin={center} />
        <Row flexWrap="wrap" columnGap="sm" paddingHorizontal="md">
          {renderAction('directions', t('hotels.route'), () => onRoute(hotel))}
          {phone && renderAction('call', t('hotels.call'), () => openUrl(getPhoneUrl(phone)))}
          {website &&
            renderAction('language', t('hotels.website'), () => openUrl(getWebsiteUrl(website)))}
        </Row>
      </Card>
    );
  }

  return (
    <>
      {hotels?.length !== 0 && <SectionLabel>{t('hotels.onYourMap')}</SectionLabel>}
      {status === 'pending' && <ListSkeleton />}
      {status === 'error' && <ErrorState onRetry={refetch} />}
      {hotels?.map(renderHotel)}
    </>
  );
}
