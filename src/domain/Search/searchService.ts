import type {OpenPack} from '@infra/openPack';
import type {Facet} from '@infra/search/indexTags';
import type {Category, LatLon, Place} from '@types';

import {findNamedEntry, type NamedPlaceRequest} from './findNamedEntry';
import {findNearestIds} from './index/candidates';
import {matchFacets} from './index/matchExpression';
import {createSearchIndex} from './index/searchIndex';
import {reverseGeocode} from './reverseGeocode';
import {searchPlaces, type SearchRequest} from './searchPlaces';

const MAX_STATION_DISTANCE_M = 1_200;

export interface NearbyRequest {
  position: LatLon;
  categories: readonly Category[];
  limit: number;
  offset?: number;
  /** Defaults to the whole country. */
  maxDistanceM?: number;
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

export function createSearchService({
  searchDatabase,
}: Pick<OpenPack, 'searchDatabase'>): SearchService {
  const index = createSearchIndex(searchDatabase);

  function findNearbyFacets(
    facets: readonly Facet[],
    {offset = 0, ...options}: Omit<NearbyRequest, 'categories'>,
  ): Place[] {
    if (facets.length === 0) {
      return [];
    }
    const ids = findNearestIds(index, matchFacets(facets), {
      ...options,
      limit: offset + options.limit,
    });
    return index.loadEntries(ids.slice(offset)).map(index.loadPlace);
  }

  return {
    searchPlaces: request => searchPlaces(index, request),
    findNearbyPlaces: request => findNearbyFacets(request.categories, request),
    reverseGeocode: position => index.loadPlace(reverseGeocode(index, position)),
    findNamedPlace(request) {
      const entry = findNamedEntry(index, request);
      return entry ? index.loadPlace(entry) : null;
    },
    // Hundreds of closed stations are still mapped, so only those that a line serves count.
    findNearestStation: position =>
      findNearbyFacets(['subway', 'rail'], {
        position,
        limit: 1,
        maxDistanceM: MAX_STATION_DISTANCE_M,
      }).at(0) ?? null,
  };
}
