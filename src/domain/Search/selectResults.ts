import {NATIONAL_ROUTE_PREFIX} from '@infra/search/searchFormat';
import type {LatLon, Place, PlaceKind} from '@types';
import {getDistanceM} from '@utils/geo';

import type {PlaceRecord} from './index/searchIndex';
import {projectOntoStreets} from './index/streetLines';
import {CONVINCING_SCORE, TIER_SCORES} from './ranking';
import type {ScoredResult, SearchScope} from './searchTypes';

export const MAX_CATEGORY_RESULTS = 20;
/** Keeps one kind, such as the many streets named San Martín, from crowding out the others. */
export const MAX_COUNTS_BY_KIND: Record<PlaceKind, number> = {
  address: 6,
  place: 5,
  station: 5,
  poi: 10,
  bookmark: 5,
};
const MIN_CATEGORY_SCORE = (TIER_SCORES.category + TIER_SCORES.prefix) / 2;
const MAX_TYPO_SCORE = (TIER_SCORES.otherWord + TIER_SCORES.typo) / 2;
const NEARBY_STREET_DISTANCE_M = 3_000;
const SAME_ADDRESS_DISTANCE_M = 140;

function isSamePlace(first: Place, second: Place): boolean {
  if (first.category !== second.category) {
    return false;
  }
  if (first.category === 'intersection') {
    // One corner has several names where a street changes its name or carries a route.
    return (
      getDistanceM(first, second) < SAME_ADDRESS_DISTANCE_M / (first.name === second.name ? 1 : 4)
    );
  }
  if (first.name !== second.name) {
    return false;
  }
  switch (first.category) {
    case 'road':
      return first.name.startsWith(NATIONAL_ROUTE_PREFIX) || first.province === second.province;
    case 'street':
    case 'avenue':
      return first.locality === second.locality && first.province === second.province;
    case 'address':
      return getDistanceM(first, second) < SAME_ADDRESS_DISTANCE_M;
    default:
      return first.lat === second.lat && first.lon === second.lon;
  }
}

/** A road, or a street that passes near the user, is shown at its nearest point. */
function getDisplayPosition({index, biasPosition}: SearchScope, record: PlaceRecord): LatLon {
  const [nearest] = record.streetId
    ? projectOntoStreets(index, [record.streetId], biasPosition)
    : [];
  const isNear =
    nearest && (record.category === 'road' || nearest.distanceM < NEARBY_STREET_DISTANCE_M);
  return isNear ? nearest.position : record.position;
}

/** Returns the best results, each place once. Typo matches appear only when needed. */
export function selectResults(scope: SearchScope, results: readonly ScoredResult[]): Place[] {
  const places: Place[] = [];
  const countsByKind = {address: 0, place: 0, station: 0, poi: 0, bookmark: 0};
  let hasExactAddress = false;

  const isConvincing = results.some(({score}) => score >= CONVINCING_SCORE);
  const rankedResults = results
    .filter(({score}) => !isConvincing || score > MAX_TYPO_SCORE)
    .sort((first, second) => second.score - first.score);
  for (const {record, score} of rankedResults) {
    const maxCount =
      score > MIN_CATEGORY_SCORE ? MAX_CATEGORY_RESULTS : MAX_COUNTS_BY_KIND[record.kind];
    if (countsByKind[record.kind] >= maxCount || (record.isApproximate && hasExactAddress)) {
      continue;
    }
    const place = scope.index.loadPlace(record);
    if (!places.some(other => isSamePlace(other, place))) {
      places.push({...place, ...getDisplayPosition(scope, record)});
      countsByKind[record.kind]++;
      hasExactAddress ||= record.category === 'address' || record.category === 'milestone';
    }
  }
  return places;
}
