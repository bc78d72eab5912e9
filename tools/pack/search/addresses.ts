import {encodeSearchPosition} from '@infra/search/searchFormat';
import type {LatLon} from '@types';
import {interpolatePosition} from '@utils/geo';
import {getCumulativeDistancesM} from '@utils/polyline';

import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags, OsmWay} from '../osm/types';
import {iterateFeatures} from './features';
import type {RegionLocator} from './RegionLocator';
import type {StreetResolver} from './StreetResolver';
import {getOwnRegionId, simplifyLine} from './streets';
import type {AddressRange} from './types';

/** A straight stretch of house numbers. */
interface NumberedSegment {
  streetName: string;
  step: number;
  start: NumberedPosition;
  end: NumberedPosition;
}

interface NumberedPosition extends LatLon {
  houseNumber: number;
}

/** Reads "348", "1.250", "348 bis" and the first of "348;350". Returns NaN for "S/N" or "km 12". */
function parseHouseNumber(tags: OsmTags): number {
  const [digits] =
    /^\d{1,5}(?!\d)/.exec(tags['addr:housenumber']?.replace(/\.(?=\d{3})/, '') ?? '') ?? [];
  return Number(digits);
}

/** Splits a curved line into segments, with numbers in proportion to the distance along it. */
function numberLine(
  line: LatLon[],
  fromNumber: number,
  toNumber: number,
  step: number,
): NumberedPosition[] {
  const distancesM = getCumulativeDistancesM(line);
  const lengthM = distancesM[line.length - 1] || 1;
  return line.map((position, index) => {
    const offset = ((toNumber - fromNumber) * distancesM[index]) / lengthM;
    return {...position, houseNumber: fromNumber + Math.round(offset / step) * step};
  });
}

function* iterateInterpolatedSegments(
  reader: OsmReader,
  {tags, nodeIndexes}: OsmWay,
): Generator<NumberedSegment> {
  const step = tags['addr:interpolation'] === 'all' ? 1 : 2;
  const nodeTags = Array.from(
    nodeIndexes,
    nodeIndex => reader.getNode(reader.data.nodes.ids[nodeIndex])?.tags ?? {},
  );
  const anchors = nodeTags
    .map((anchorTags, index) => ({
      index,
      houseNumber: parseHouseNumber(anchorTags),
      streetName: anchorTags['addr:street'],
    }))
    .filter(({houseNumber}) => !Number.isNaN(houseNumber));

  for (let anchorIndex = 1; anchorIndex < anchors.length; anchorIndex++) {
    const [from, to] = [anchors[anchorIndex - 1], anchors[anchorIndex]];
    const streetName = from.streetName ?? to.streetName ?? tags['addr:street'];
    const line = simplifyLine(reader.getPositions(nodeIndexes.subarray(from.index, to.index + 1)));
    const positions = numberLine(line, from.houseNumber, to.houseNumber, step);
    for (let index = 1; streetName && index < positions.length; index++) {
      yield {streetName, step, start: positions[index - 1], end: positions[index]};
    }
  }
}

function* iterateSegments(reader: OsmReader): Generator<NumberedSegment> {
  for (const way of reader.iterateWays(['addr:interpolation'])) {
    yield* iterateInterpolatedSegments(reader, way);
  }
  const features = iterateFeatures(
    reader,
    ['addr:housenumber'],
    tags => !Number.isNaN(parseHouseNumber(tags)),
  );
  for (const {tags, position} of features) {
    const streetName = tags['addr:street'];
    if (streetName) {
      const point = {...position, houseNumber: parseHouseNumber(tags)};
      yield {streetName, step: 2, start: point, end: point};
    }
  }
}

/** Adds every interpolation range and address point to the `addressRanges` of its street. */
export function assignAddresses(
  reader: OsmReader,
  resolver: StreetResolver,
  locator: RegionLocator,
): void {
  for (const {streetName, step, start, end} of iterateSegments(reader)) {
    const [low, high] = start.houseNumber <= end.houseNumber ? [start, end] : [end, start];
    const midpoint = interpolatePosition(low, high, 0.5);
    const region = locator.locatePosition(midpoint);
    const [lat, lon] = encodeSearchPosition(low);
    const [highLat, highLon] = encodeSearchPosition(high);
    const street = resolver.resolveStreet(streetName, midpoint, region);
    street.addressRanges.push([
      low.houseNumber,
      high.houseNumber - low.houseNumber,
      step,
      lat,
      lon,
      highLat - lat,
      highLon - lon,
      getOwnRegionId(region, street),
    ]);
  }
}

/** Drops the points that only repeat an end of a range. */
export function removeRangeEnds(ranges: readonly AddressRange[]): AddressRange[] {
  const getKey = (houseNumber: number, lat: number, lon: number) => `${houseNumber} ${lat} ${lon}`;
  const endKeys = new Set(
    ranges.flatMap(([fromNumber, span, , lat, lon, latDelta, lonDelta]) =>
      span === 0
        ? []
        : [getKey(fromNumber, lat, lon), getKey(fromNumber + span, lat + latDelta, lon + lonDelta)],
    ),
  );
  return ranges.filter(
    ([fromNumber, span, , lat, lon]) => span > 0 || !endKeys.has(getKey(fromNumber, lat, lon)),
  );
}
