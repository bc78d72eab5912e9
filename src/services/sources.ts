import type {HotelOffer, LatLon} from '@types';

export interface HotelSource {
  /** Rejects with a `CodedError` of code `offers_unavailable` when the build has no vendor. */
  search(center: LatLon, checkIn: Date, checkOut: Date, guests: number): Promise<HotelOffer[]>;
}

/** Returns parsed JSON, which the Transit service validates before caching it. */
export interface TransitSource {
  /** False when the build has no `PACK_BASE_URL`. */
  isConfigured: boolean;
  /** Resolves to an array of `{id, name}`. */
  fetchCityList(): Promise<unknown>;
  fetchCity(cityId: string): Promise<unknown>;
}
