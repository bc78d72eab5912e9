import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type HotelSortOrder,
  isOffersUnavailableError,
  sortHotelOffers,
} from '@domain/Hotel/hotelService';
import {createDefaultStay} from '@domain/Hotel/stay';
import {useHotelOffers} from '@domain/Hotel/useCases/useHotelOffers';
import {useIsOnline} from '@hooks/useIsOnline';
import {useToast} from '@hooks/useToast';
import type {HotelOffer, Place} from '@types';

import type {StackScreenProps} from '../screenParams';

function getSearchState({data, error}: ReturnType<typeof useHotelOffers>, isOnline: boolean) {
  if (isOnline && isOffersUnavailableError(error)) {
    return 'unavailable';
  }
  if (!isOnline || error) {
    return 'needs_connection';
  }
  if (!data) {
    return 'loading';
  }
  return data.length === 0 ? 'empty' : 'loaded';
}

export function useHotelsScreen({navigation, route}: StackScreenProps<'Hotels'>) {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {place} = route.params;
  const [stay, setStay] = useState(() => createDefaultStay(new Date()));
  const [sortOrder, setSortOrder] = useState<HotelSortOrder>('nearest');
  const query = useHotelOffers(place, stay);

  return {
    place,
    stay,
    sortOrder,
    state: getSearchState(query, isOnline),
    offers: sortHotelOffers(query.data ?? [], sortOrder, place),
    setStay,
    setSortOrder,
    retrySearch: () =>
      isOnline ? query.refetch() : showToast({message: t('hotels.stillOffline')}),
    bookOffer: ({name, bookingUrl}: HotelOffer) =>
      navigation.navigate('Booking', {hotelName: name, url: bookingUrl}),
    planRoute: (destination: Place) => navigation.navigate('RoutePlanner', {destination}),
    goBack: navigation.goBack,
  } as const;
}
