import type {OpenPack} from '@infra/openPack';
import type {Facet} from '@infra/search/indexTags';
import {createNameMatcher} from '@infra/search/matchName';
import {tokenizeText} from '@infra/search/tokenizer';
import type {Category, LatLon, Place} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM} from '@utils/geo';

import {findNearestIds} from './index/candidates';
import {matchFacets} from './index/matchExpression';
import {createSearchIndex, type Entry, getPlaceKind, type SearchIndex} from './index/searchIndex';
import {findCandidates} from './interpretations/searchNames';
import {getBestNamePenalty, getDistancePenalty} from './ranking';
import {reverseGeocode} from './reverseGeocode';
import {searchPlaces, type SearchRequest} from './searchPlaces';

const MAX_STATION_DISTANCE_M = 1_200;
const OTHER_CATEGORY_PENALTY = 10;
const OTHER_KIND_PENALTY = 40;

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

function getCategoryPenalty(entry: Entry, category = entry.category): number {
  if (entry.kind !== getPlaceKind(category)) {
    return OTHER_KIND_PENALTY;
  }
  return entry.category === category ? 0 : OTHER_CATEGORY_PENALTY;
}

function findNamedEntry(index: SearchIndex, request: NamedPlaceRequest): Entry | undefined {
  const {name, position, maxDistanceM, category} = request;
  const tokens = tokenizeText(name);
  if (tokens.length === 0) {
    return undefined;
  }
  const matchName = createNameMatcher(tokens);
  return findMinimum(
    findCandidates({index, biasPosition: position, filters: []}, tokens),
    entry => {
      const distanceM = getDistanceM(position, entry.position);
      return distanceM > maxDistanceM + entry.radiusM
        ? Infinity
        : getBestNamePenalty(entry, matchName) +
            getCategoryPenalty(entry, category) +
            getDistancePenalty(distanceM);
    },
  );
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
