import type {HotelSource} from '@services';
import type {HotelOffer, LatLon} from '@types';
import {CodedError} from '@utils/CodedError';
import {offsetPosition} from '@utils/geo';

const HOTELS = [
  {id: 'h1', name: 'Hotel Centro', stars: 4, priceFrom: 85, bearingDeg: 20, distanceM: 320},
  {
    id: 'h2',
    name: 'Gran Hotel del Plata',
    stars: 5,
    priceFrom: 210,
    bearingDeg: 140,
    distanceM: 450,
  },
  {id: 'h3', name: 'Posada del Sol', stars: 3, priceFrom: 54, bearingDeg: 230, distanceM: 600},
  {id: 'h4', name: 'Casa Jacarandá', stars: 4, priceFrom: 98, bearingDeg: 310, distanceM: 900},
];

export const HOTEL_OUTCOMES = ['offers', 'insecure', 'empty', 'timeout', 'unavailable'] as const;
export type HotelOutcome = (typeof HOTEL_OUTCOMES)[number];

function createOffers(center: LatLon, protocol: 'http' | 'https'): HotelOffer[] {
  return HOTELS.map(({bearingDeg, distanceM, ...hotel}) => ({
    ...hotel,
    ...offsetPosition(center, bearingDeg, distanceM),
    currency: 'USD',
    bookingUrl: `${protocol}://example.test/b/${hotel.id}`,
  }));
}

const SEARCHES: Record<HotelOutcome, HotelSource['search']> = {
  offers: async center => createOffers(center, 'https'),
  insecure: async center => createOffers(center, 'http'),
  empty: async () => [],
  timeout: () => new Promise(() => {}),
  unavailable: () =>
    Promise.reject(new CodedError('offers_unavailable', 'hotelOutcome is "unavailable"')),
};

/** By default, returns the same invented offers around any centre. */
export function createFakeHotelSource(
  getOutcome: () => HotelOutcome = () => 'offers',
): HotelSource {
  return {search: (...request) => SEARCHES[getOutcome()](...request)};
}
