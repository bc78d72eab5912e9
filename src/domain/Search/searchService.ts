import type {OpenPack} from '@infra/openPack';
import type {Bookmark, Category, LatLon, Place} from '@types';

export interface SearchRequest {
  query: string;
  biasPosition: LatLon;
  bookmarks?: readonly Bookmark[];
}

export interface NearbyRequest {
  position: LatLon;
  categories: readonly Category[];
  limit: number;
  offset?: number;
  /** Defaults to the whole country. */
  maxDistanceM?: number;
}

export interface NamedPlaceRequest {
  name: string;
  position: LatLon;
  maxDistanceM: number;
  /** Decides between places of the same name. */
  category?: Category;
}

/** Every method is synchronous and reads a bounded number of rows. */
export interface SearchService {
  /** Best first. */
  searchPlaces(request: SearchRequest): Place[];
  /** Nearest first. An unnamed POI has an empty `name`. */
  findNearbyPlaces(request: NearbyRequest): Place[];
  /** Returns a Place at `position`, named after the nearest address, road or its coordinates. */
  reverseGeocode(position: LatLon): Place;
  findNamedPlace(request: NamedPlaceRequest): Place | null;
  /** Returns null when no station is within walking distance. */
  findNearestStation(position: LatLon): Place | null;
}

// PLACEHOLDER: the engine follows.
export function createSearchService(_pack: Pick<OpenPack, 'searchDatabase'>): SearchService {
  return {
    searchPlaces: () => [],
    findNearbyPlaces: () => [],
    reverseGeocode: ({lat, lon}) => ({
      name: `${lat}, ${lon}`,
      kind: 'address',
      category: 'coordinates',
      lat,
      lon,
    }),
    findNamedPlace: () => null,
    findNearestStation: () => null,
  };
}
