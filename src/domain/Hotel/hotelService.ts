import type {HotelSource} from '@services';
import type {HotelOffer, LatLon} from '@types';
import {CodedError, hasErrorCode} from '@utils/CodedError';
import {getDistanceM} from '@utils/geo';

import type {Stay} from './stay';

const SEARCH_TIMEOUT_MS = 8000;

export const HOTEL_SORT_ORDERS = ['nearest', 'price', 'stars'] as const;
export type HotelSortOrder = (typeof HOTEL_SORT_ORDERS)[number];

/** Rejects with the code `timeout` when the source has not answered within 8 seconds. */
export function searchHotelOffers(
  source: HotelSource,
  center: LatLon,
  {checkIn, checkOut, guestCount}: Stay,
): Promise<HotelOffer[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new CodedError('timeout', `HotelSource.search exceeded ${SEARCH_TIMEOUT_MS} ms`)),
      SEARCH_TIMEOUT_MS,
    );
    source
      .search(center, checkIn, checkOut, guestCount)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function isOffersUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'offers_unavailable');
}

/** Distance from `center` breaks ties. */
export function sortHotelOffers(
  offers: HotelOffer[],
  order: HotelSortOrder,
  center: LatLon,
): HotelOffer[] {
  const getSortKey = (offer: HotelOffer) =>
    ({nearest: 0, price: offer.priceFrom, stars: -offer.stars}[order]);

  return [...offers].sort(
    (first, second) =>
      getSortKey(first) - getSortKey(second) ||
      getDistanceM(center, first) - getDistanceM(center, second),
  );
}
