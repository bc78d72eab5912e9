import {decodeSearchPosition} from '@infra/search/searchFormat';
import type {LatLon} from '@types';
import {findMinimum} from '@utils/findMinimum';
import {getDistanceM, interpolatePosition, projectOntoSegment} from '@utils/geo';
import {clampNumber} from '@utils/number';

import {getDistanceParameters, ORDER_BY_DISTANCE} from './candidates';
import type {Entry, SearchIndex} from './searchIndex';

// Argentine streets have 100 numbers to a block, about one per metre.
const MAX_ADJACENT_GAP = 50;
const MAX_INTERPOLATED_GAP = 300;
const MAX_APPROXIMATE_GAP = 1_000;
const MAX_METERS_PER_NUMBER = 3;
const RANGE_LIMIT = 24;

const SELECT_RANGES_AROUND_NUMBER = `
  SELECT * FROM (SELECT * FROM address_ranges WHERE street_id = ? AND from_number <= ?
    ORDER BY from_number DESC LIMIT ${RANGE_LIMIT})
  UNION ALL
  SELECT * FROM (SELECT * FROM address_ranges WHERE street_id = ? AND from_number > ?
    ORDER BY from_number LIMIT ${RANGE_LIMIT / 4})`;
const SELECT_NEAREST_RANGES = `
  SELECT * FROM address_ranges WHERE street_id = ? ${ORDER_BY_DISTANCE} LIMIT ${RANGE_LIMIT}`;

interface RangeRow {
  from_number: number;
  span: number;
  step: number;
  lat: number;
  lon: number;
  lat_delta: number;
  lon_delta: number;
  region_id: number | null;
}

interface HouseLocation {
  position: LatLon;
  regionId: number | null;
  isApproximate: boolean;
}

function getRangeEnds(range: RangeRow): [LatLon, LatLon] {
  return [
    decodeSearchPosition(range.lat, range.lon),
    decodeSearchPosition(range.lat + range.lat_delta, range.lon + range.lon_delta),
  ];
}

/** Returns the point of `range` that is closest in number to `houseNumber`. */
function locateNearestNumber(range: RangeRow, houseNumber: number) {
  const {span} = range;
  const nearestNumber = clampNumber(houseNumber, range.from_number, range.from_number + span);
  return {
    position: interpolatePosition(
      ...getRangeEnds(range),
      span && (nearestNumber - range.from_number) / span,
    ),
    regionId: range.region_id,
    offset: nearestNumber - houseNumber,
    isSameSide: (houseNumber - range.from_number) % range.step === 0,
    span,
  };
}

/** Returns null when the street has no mapped number anywhere near `houseNumber`. */
export function locateHouseNumber(
  index: SearchIndex,
  street: Entry,
  houseNumber: number,
): HouseLocation | null {
  const points = index
    .selectRows<RangeRow>(SELECT_RANGES_AROUND_NUMBER, [
      street.id,
      houseNumber,
      street.id,
      houseNumber,
    ])
    .map(range => locateNearestNumber(range, houseNumber))
    .sort((first, second) => first.span - second.span);
  const findClosest = (candidates: typeof points) =>
    findMinimum(
      candidates,
      ({offset, isSameSide}) => Math.abs(offset) + (isSameSide ? 0 : MAX_ADJACENT_GAP / 2),
      MAX_APPROXIMATE_GAP,
    );

  const closest = findClosest(points);
  const below = findClosest(points.filter(({offset}) => offset < 0));
  const above = findClosest(points.filter(({offset}) => offset > 0));
  if (!closest) {
    return null;
  }
  const regionId = closest.regionId ?? street.regionId;
  const isAdjacent = Math.abs(closest.offset) <= MAX_ADJACENT_GAP;
  if (closest.offset !== 0 && below && above) {
    const gap = above.offset - below.offset;
    if (getDistanceM(below.position, above.position) <= gap * MAX_METERS_PER_NUMBER) {
      const position = interpolatePosition(below.position, above.position, -below.offset / gap);
      return {position, regionId, isApproximate: !isAdjacent && gap > MAX_INTERPOLATED_GAP};
    }
  }
  return {position: closest.position, regionId, isApproximate: !isAdjacent};
}

export function findNearestHouseNumber(index: SearchIndex, street: Entry, position: LatLon) {
  const candidates = index
    .selectRows<RangeRow>(SELECT_NEAREST_RANGES, [street.id, ...getDistanceParameters(position)])
    .map(range => {
      const {fraction, distanceM} = projectOntoSegment(position, ...getRangeEnds(range));
      const stepCount = Math.round((range.span * fraction) / range.step);
      return {
        houseNumber: range.from_number + stepCount * range.step,
        distanceM,
        regionId: range.region_id ?? street.regionId,
      };
    });
  return findMinimum(candidates, ({distanceM}) => distanceM);
}
