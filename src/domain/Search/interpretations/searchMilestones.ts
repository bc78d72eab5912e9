import {decodeSearchPosition, NATIONAL_ROUTE_PREFIX} from '@infra/search/searchFormat';
import {parseCardinal} from '@infra/search/tokenizer';

import type {Entry, PlaceRecord, SearchIndex} from '../index/searchIndex';
import type {Interpretation} from '../searchTypes';
import {findStreets, scoreStreetPoint} from './streets';

const KILOMETRE_WORDS = new Set(['km', 'kilometro', 'kilometre', 'kilometer']);
const MAX_EXACT_GAP_M = 500;
/** A post this close is a better estimate than an arbitrary point of the road. */
const MAX_APPROXIMATE_GAP_M = 50_000;
const MAX_ROAD_COUNT = 3;

// National routes are measured from end to end, and other roads within their province.
const SELECT_NEAREST_MILESTONE = `
  SELECT milestones.* FROM milestones JOIN regions ON regions.id = region_id
  WHERE road_name = ?
    AND (road_name LIKE '${NATIONAL_ROUTE_PREFIX}%' OR province IS (SELECT province FROM regions WHERE id = ?))
  ORDER BY abs(distance_m - ?) LIMIT 1`;

interface MilestoneRow {
  distance_m: number;
  lat: number;
  lon: number;
  region_id: number;
}

function locateKilometre(index: SearchIndex, road: Entry, distanceM: number): PlaceRecord {
  const [row] = index.selectRows<MilestoneRow>(SELECT_NEAREST_MILESTONE, [
    road.name,
    road.regionId,
    distanceM,
  ]);
  const gapM = row ? Math.abs(row.distance_m - distanceM) : Infinity;
  if (gapM > MAX_APPROXIMATE_GAP_M) {
    return {...road, isApproximate: true};
  }
  const post = {
    kind: 'address',
    position: decodeSearchPosition(row.lat, row.lon),
    regionId: row.region_id,
  } as const;
  return gapM <= MAX_EXACT_GAP_M
    ? {...post, name: `${road.name} km ${row.distance_m / 1000}`, category: 'milestone'}
    : {...post, name: road.name, category: road.category, isApproximate: true};
}

/** "ruta 3 km 120", "panamericana km 52,5". */
export const searchMilestones: Interpretation = (scope, tokens) => {
  const wordIndex = tokens.findIndex(({text}) => KILOMETRE_WORDS.has(text));
  const numberTokens = tokens.slice(wordIndex + 1);
  if (
    wordIndex < 1 ||
    numberTokens.length > 2 ||
    numberTokens.some(token => parseCardinal(token) === null)
  ) {
    return [];
  }
  const [whole, fraction] = numberTokens;
  return findStreets(scope, tokens.slice(0, wordIndex))
    .filter(
      ({street}, index, roads) =>
        roads.findIndex(road => road.street.name === street.name) === index,
    )
    .slice(0, MAX_ROAD_COUNT)
    .map(({street, nameScore}) => {
      const record = whole
        ? locateKilometre(
            scope.index,
            street,
            1000 * Number(`${whole.terms[0]}.${fraction?.text ?? 0}`),
          )
        : street;
      // The road's distance counts, not the post's: it tells which "ruta 3" is meant.
      const {score} = scoreStreetPoint(scope, {...record, position: street.position}, nameScore);
      return {record, score};
    });
};
