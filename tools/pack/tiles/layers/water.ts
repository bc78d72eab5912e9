import {clampNumber} from '@utils/number';
import {getCumulativeDistancesM} from '@utils/polyline';

import {getDisplayName} from '../../classification/places';
import {classifyPoi} from '../../classification/pois';
import {isTunnel} from '../../classification/roads';
import type {OsmReader} from '../../osm/OsmReader';
import {getAreaM2} from '../../osm/polygons';
import type {OsmTags} from '../../osm/types';
import {
  createLineFeature,
  createPointFeature,
  createPolygonFeature,
  type TileFeature,
} from '../tileFeature';
import {getZoomForArea, getZoomForLength} from '../tileMath';
import {collectLabelPoints} from './labelPoints';
import {createOverviewFeatures, hasOverviewLabel, SEA_LABELS} from './overviewLabels';

const WATER_KEYS = ['natural', 'waterway', 'landuse'];
const MIN_WATER_SIDE_PX = 1.5;
const MIN_LABELLED_SIDE_PX = 24;
/** A pond or a dock competes with the labels of a city, so it needs more room than a lake. */
const MIN_LABELLED_POND_SIDE_PX = 80;
const MAX_POND_AREA_M2 = 5e6;
const MIN_WATERWAY_LENGTH_PX = 200;

/** The first zoom of the longest and of the shortest waterways. */
const ZOOMS_BY_WATERWAY = new Map<string | undefined, readonly [number, number]>([
  ['river', [5, 10]],
  ['canal', [10, 12]],
  ['stream', [11, 12]],
]);

/** The first zoom of the largest and of the smallest areas. */
const LABEL_ZOOMS_BY_KIND = {lake: [6, 16], bay: [6, 11], strait: [6, 10]} as const;

function isWaterArea({natural, waterway, landuse}: OsmTags): boolean {
  return (
    natural === 'water' ||
    waterway === 'riverbank' ||
    waterway === 'dock' ||
    landuse === 'reservoir'
  );
}

function classifyWaterLabel(tags: OsmTags): keyof typeof LABEL_ZOOMS_BY_KIND | undefined {
  const name = getDisplayName(tags);
  if (!name || hasOverviewLabel(name)) {
    return undefined;
  }
  if (tags.natural === 'bay' || tags.natural === 'strait') {
    return tags.natural;
  }
  return classifyPoi(tags) === 'lake' ? 'lake' : undefined;
}

function* extractWaterAreas(reader: OsmReader): Generator<TileFeature> {
  for (const {polygons} of reader.iterateAreas(WATER_KEYS, isWaterArea)) {
    for (const polygon of polygons) {
      const minZoom = getZoomForArea(getAreaM2([polygon]), MIN_WATER_SIDE_PX);
      yield createPolygonFeature({layer: 'water', minZoom, properties: {kind: 'water'}}, polygon);
    }
  }
}

function getWaterwayKey({waterway, name}: OsmTags): string {
  return `${waterway} ${name}`;
}

/** A river is many ways, which must all appear at the same zoom. */
function sumNamedWaterwayLengthsM(reader: OsmReader): Map<string, number> {
  const lengthsM = new Map<string, number>();
  for (const {tags, nodeIndexes} of reader.iterateWays(['waterway'])) {
    if (tags.name) {
      const distancesM = getCumulativeDistancesM(reader.getPositions(nodeIndexes));
      const key = getWaterwayKey(tags);
      lengthsM.set(key, (lengthsM.get(key) ?? 0) + distancesM[distancesM.length - 1]);
    }
  }
  return lengthsM;
}

function* extractWaterways(reader: OsmReader): Generator<TileFeature> {
  const lengthsM = sumNamedWaterwayLengthsM(reader);
  for (const {tags, nodeIndexes} of reader.iterateWays(['waterway'])) {
    const zooms = ZOOMS_BY_WATERWAY.get(tags.waterway);
    if (zooms && !isTunnel(tags)) {
      const lengthM = lengthsM.get(getWaterwayKey(tags)) ?? 0;
      const minZoom = clampNumber(getZoomForLength(lengthM, MIN_WATERWAY_LENGTH_PX), ...zooms);
      const properties = {kind: tags.waterway, name: getDisplayName(tags), min_zoom: minZoom};
      yield createLineFeature(
        {layer: 'water', minZoom, properties},
        reader.getCoordinates(nodeIndexes),
      );
    }
  }
}

function* extractWaterLabels(reader: OsmReader): Generator<TileFeature> {
  yield* createOverviewFeatures('water', SEA_LABELS);
  for (const point of collectLabelPoints(reader, WATER_KEYS, classifyWaterLabel)) {
    const [earliestZoom, latestZoom] = LABEL_ZOOMS_BY_KIND[point.category];
    const sidePx =
      point.areaM2 > MAX_POND_AREA_M2 ? MIN_LABELLED_SIDE_PX : MIN_LABELLED_POND_SIDE_PX;
    const areaZoom = getZoomForArea(point.areaM2, sidePx);
    const minZoom = clampNumber(areaZoom, earliestZoom, latestZoom);
    const properties = {kind: point.category, name: point.name, min_zoom: minZoom};
    yield createPointFeature({layer: 'water', minZoom, properties}, point);
  }
}

export function* extractWater(reader: OsmReader): Generator<TileFeature> {
  yield* extractWaterAreas(reader);
  yield* extractWaterways(reader);
  yield* extractWaterLabels(reader);
}
