import type {PoiCategory} from '@types';
import {getDistanceM} from '@utils/geo';
import {clampNumber} from '@utils/number';

import {classifyPoi, POI_KEYS} from '../../classification/pois';
import type {OsmReader} from '../../osm/OsmReader';
import type {OsmTags} from '../../osm/types';
import type {TransitMapStation} from '../../transit/transitMapData';
import {createPointFeature, type TileFeature} from '../tileFeature';
import {getZoomForArea, getZoomForLength} from '../tileMath';
import {collectLabelPoints, getNeighbourDistancesM, type LabelPoint} from './labelPoints';

type Poi = LabelPoint<PoiCategory>;
type ZoomLimits = readonly [earliestZoom: number, latestZoom: number];

/** A POI appears once fewer than `NEIGHBOUR_COUNT` of its category are within `SPACING_PX`. */
const NEIGHBOUR_COUNT = 3;
const SPACING_PX = 200;
const MIN_LABELLED_SIDE_PX = 40;
const MIN_TRANSLATION_COUNT = 3;
const MAJOR_PEAK_ELEVATION_M = 6500;
const TRANSIT_STATION_RADIUS_M = 250;

const DEFAULT_ZOOM_LIMITS: ZoomLimits = [15, 17];
const ZOOM_LIMITS_BY_CATEGORY: Partial<Record<PoiCategory, ZoomLimits>> = {
  national_park: [6, 10],
  nature_reserve: [8, 14],
  aerodrome: [12, 13],
  peak: [8, 13],
  glacier: [9, 14],
  waterfall: [9, 14],
  border_control: [9, 12],
  fuel: [9, 15],
  toll_booth: [11, 15],
  ferry_terminal: [11, 14],
  alpine_hut: [11, 14],
  camp_site: [11, 15],
  beach: [11, 15],
  viewpoint: [12, 16],
  attraction: [12, 16],
  station: [12, 14],
  bus_station: [12, 15],
  hospital: [12, 15],
  zoo: [12, 15],
  park: [12, 17],
  museum: [13, 16],
  stadium: [13, 15],
  university: [13, 16],
  cemetery: [13, 16],
  charging_station: [13, 16],
  hotel: [13, 17],
  monument: [13, 16],
  theatre: [13, 16],
  place_of_worship: [14, 17],
  winery: [14, 16],
  mall: [14, 16],
  townhall: [14, 16],
  police: [14, 16],
  supermarket: [14, 16],
  artwork: [16, 18],
  parking: [16, 18],
  toilets: [16, 18],
  drinking_water: [16, 18],
  shop: [17, 18],
};
const AIRPORT_ZOOM_LIMITS: ZoomLimits = [8, 10];

const UNNAMED_CATEGORIES = new Set<PoiCategory | undefined>([
  'fuel',
  'charging_station',
  'toll_booth',
  'border_control',
  'hospital',
  'pharmacy',
  'police',
  'atm',
  'parking',
  'toilets',
  'drinking_water',
  'camp_site',
  'alpine_hut',
  'viewpoint',
  'tyres',
]);

/** Leaves out what the water layer labels, and what is of no use without a name. */
function classifyVisiblePoi(tags: OsmTags): PoiCategory | undefined {
  const category = classifyPoi(tags);
  const isUseful =
    tags.name || tags.brand || (UNNAMED_CATEGORIES.has(category) && tags.access !== 'private');
  return isUseful && category !== 'lake' && category !== 'river' ? category : undefined;
}

function getElevationM({category, tags}: Poi): number | undefined {
  return (category === 'peak' && Math.round(parseFloat(tags.ele ?? ''))) || undefined;
}

/** Counts the signs that a POI is well known. Each makes it appear one zoom earlier. */
function getNotability({category, tags}: Poi): number {
  return [
    // Nearly every station has an encyclopedia entry.
    category !== 'station' && (tags.wikipedia ?? tags.wikidata),
    tags.heritage ?? tags.landmark,
    tags.tourism === 'attraction' && category !== 'attraction',
    Object.keys(tags).filter(key => key.startsWith('name:')).length >= MIN_TRANSLATION_COUNT,
  ].filter(Boolean).length;
}

function getMinZoom(poi: Poi, neighbourDistanceM: number): number {
  const {category, tags, areaM2} = poi;
  const [earliestZoom, latestZoom] =
    category === 'aerodrome' && tags.iata
      ? AIRPORT_ZOOM_LIMITS
      : ZOOM_LIMITS_BY_CATEGORY[category] ?? DEFAULT_ZOOM_LIMITS;
  if ((getElevationM(poi) ?? 0) >= MAJOR_PEAK_ELEVATION_M) {
    return earliestZoom;
  }
  const densityZoom = Math.min(latestZoom, getZoomForLength(neighbourDistanceM, SPACING_PX));
  const areaZoom = getZoomForArea(areaM2, MIN_LABELLED_SIDE_PX);
  const zoom = Math.min(densityZoom - getNotability(poi), areaZoom);
  return clampNumber(zoom, earliestZoom, latestZoom);
}

export function* extractPois(
  reader: OsmReader,
  transitStations: readonly TransitMapStation[],
): Generator<TileFeature> {
  const isTransitStation = (poi: Poi) =>
    poi.category === 'station' &&
    transitStations.some(station => getDistanceM(poi, station) < TRANSIT_STATION_RADIUS_M);

  const allPois = collectLabelPoints(reader, POI_KEYS, classifyVisiblePoi);
  for (const category of new Set(allPois.map(poi => poi.category))) {
    const pois = allPois.filter(poi => poi.category === category);
    const distancesM = getNeighbourDistancesM(
      pois,
      NEIGHBOUR_COUNT,
      (index, otherIndex) => index !== otherIndex,
    );
    yield* pois.map((poi, index) => {
      const minZoom = getMinZoom(poi, distancesM[index]);
      const properties = {
        kind: category,
        name: poi.name ?? poi.tags.brand,
        min_zoom: minZoom,
        elevation: getElevationM(poi),
        is_transit: isTransitStation(poi) || undefined,
      };
      return createPointFeature({layer: 'pois', minZoom, drawOrder: minZoom, properties}, poi);
    });
  }
}
