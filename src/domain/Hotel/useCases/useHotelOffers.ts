import {useQuery} from '@tanstack/react-query';

import {useServices} from '@hooks/useServices';
import type {LatLon} from '@types';

import {searchHotelOffers} from '../hotelService';
import type {Stay} from '../stay';

/** Waits while the phone is offline, and searches when the connection returns. */
export function useHotelOffers({lat, lon}: LatLon, stay: Stay) {
  const {hotelSource} = useServices();

  return useQuery({
    queryKey: ['hotel-offers', lat, lon, stay],
    queryFn: () => searchHotelOffers(hotelSource, {lat, lon}, stay),
    networkMode: 'online',
    // Prices change, so no result is reused.
    staleTime: 0,
    gcTime: 0,
  });
}
