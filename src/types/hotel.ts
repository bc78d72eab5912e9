import type {LatLon} from './geo';

export interface HotelOffer extends LatLon {
  id: string;
  name: string;
  stars: number;
  priceFrom: number;
  currency: string;
  bookingUrl: string;
}
