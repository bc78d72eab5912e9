import {randomLcg} from 'd3-random';

import type {LatLon} from '@types';
import {getConsecutivePairs} from '@utils/collections';
import {getDistanceM, interpolatePosition, METERS_PER_DEGREE, RADIANS_PER_DEGREE} from '@utils/geo';

import {getRingAreaM2, isInsideRing} from '../../../tools/pack/osm/polygons';
import type {BlockSide} from './blocks';
import type {Area} from './features';
import {createSpatialIndex, toRing} from './geometry';
import type {OsmExtract} from './OsmExtract';

/** Measures a position's signed distance in metres along some direction. */
type Axis = (position: LatLon) => number;

const RANDOM_SEED = 1580;
const MAX_BLOCK_AREA_M2 = 60_000;
const MIN_BUILDING_AREA_M2 = 150;
const LOT_WIDTH_M = 36;
const LOT_WIDTH_VARIATION_M = 18;
const SIDE_YARD_M = 1.2;
const DEFAULT_SETBACK_M = 8;
const SETBACK_M_BY_HIGHWAY: Record<string, number> = {trunk: 45, primary: 16, secondary: 13};

/** Lines each city block with buildings, except where they would overlap one of `reservedAreas`. */
export function addBuildings(
  extract: OsmExtract,
  blocks: BlockSide[][],
  reservedAreas: Area[],
): void {
  const random = randomLcg(RANDOM_SEED);
  const findAreas = createSpatialIndex(reservedAreas, area => area.outline);
  const isReserved = (position: LatLon) =>
    findAreas([position]).some(area => isInsideRing(toRing(area.outline), position));
  const footprints = blocks
    .filter(block => getRingAreaM2(toRing(block.map(side => side.start))) < MAX_BLOCK_AREA_M2)
    .flatMap(block => divideBlock(block, random))
    .filter(lot => lot.length > 2 && getRingAreaM2(toRing(lot)) > MIN_BUILDING_AREA_M2)
    .filter(lot => ![...lot, interpolatePosition(lot[0], lot[2], 0.5)].some(isReserved));
  for (const footprint of footprints) {
    extract.addArea(footprint, {building: 'yes'});
  }
}

/** Cuts a block into a grid of lots and leaves out the inner ones, which are its courtyard. */
function divideBlock(block: BlockSide[], random: () => number): LatLon[][] {
  let outline: LatLon[] = block.map(side => side.start);
  for (const {start, bearingDeg, highway} of block) {
    const setbackM = SETBACK_M_BY_HIGHWAY[highway] ?? DEFAULT_SETBACK_M;
    outline = clipOutline(outline, createAxis(start, bearingDeg + 90), setbackM);
  }
  const getLengthM = (side: BlockSide) => getDistanceM(side.start, side.end);
  const [{start, bearingDeg}] = block.toSorted((a, b) => getLengthM(b) - getLengthM(a));
  const isOuter = (index: number, items: unknown[]) => index === 0 || index === items.length - 1;
  return sliceOutline(outline, createAxis(start, bearingDeg), random).flatMap(
    (strip, stripIndex, strips) =>
      sliceOutline(strip, createAxis(start, bearingDeg + 90), random).filter(
        (_, lotIndex, lots) => isOuter(stripIndex, strips) || isOuter(lotIndex, lots),
      ),
  );
}

function createAxis(origin: LatLon, bearingDeg: number): Axis {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const metersPerLat = METERS_PER_DEGREE * Math.cos(bearing);
  const metersPerLon =
    METERS_PER_DEGREE * Math.sin(bearing) * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({lat, lon}) => (lat - origin.lat) * metersPerLat + (lon - origin.lon) * metersPerLon;
}

/** Cuts `outline` across `axis` into strips that are about `LOT_WIDTH_M` wide. */
function sliceOutline(outline: LatLon[], axis: Axis, random: () => number): LatLon[][] {
  if (outline.length === 0) {
    return [];
  }
  const minimumM = Math.min(...outline.map(axis));
  const maximumM = Math.max(...outline.map(axis));
  const stripCount = Math.max(1, Math.round((maximumM - minimumM) / LOT_WIDTH_M));
  const cutsM = Array.from({length: stripCount - 1}, (_, index) => {
    const evenCutM = minimumM + ((index + 1) / stripCount) * (maximumM - minimumM);
    return evenCutM + (random() - 0.5) * LOT_WIDTH_VARIATION_M;
  });
  return getConsecutivePairs([minimumM, ...cutsM, maximumM]).map(([startM, endM]) => {
    const remainder =
      startM === minimumM ? outline : clipOutline(outline, axis, startM + SIDE_YARD_M);
    return endM === maximumM
      ? remainder
      : clipOutline(remainder, position => -axis(position), SIDE_YARD_M - endM);
  });
}

/** Returns the part of `outline` that is at least `minimumM` along `axis` (Sutherland-Hodgman). */
function clipOutline(outline: LatLon[], axis: Axis, minimumM: number): LatLon[] {
  const marginsM = outline.map(position => axis(position) - minimumM);
  return outline.flatMap((start, index) => {
    const endIndex = (index + 1) % outline.length;
    const [startM, endM] = [marginsM[index], marginsM[endIndex]];
    const kept = startM >= 0 ? [start] : [];
    return startM * endM < 0
      ? [...kept, interpolatePosition(start, outline[endIndex], startM / (startM - endM))]
      : kept;
  });
}
