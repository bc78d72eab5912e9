import {createTagClassifier} from '../../classification/tagClassifier';
import type {OsmReader} from '../../osm/OsmReader';
import {getAreaM2} from '../../osm/polygons';
import type {OsmTags} from '../../osm/types';
import {createPolygonFeature, type TileFeature} from '../tileFeature';
import {getZoomForArea} from '../tileMath';

const MIN_AREA_SIDE_PX = 3;
const LANDCOVER_MAX_ZOOM = 7;

/** From the top of the drawing order to the bottom: a pitch lies in a park, and a park in a town. */
const TAGS_BY_KIND = {
  pier: {man_made: ['pier', 'breakwater']},
  pitch: {leisure: ['pitch']},
  playground: {leisure: ['playground']},
  garden: {leisure: ['garden']},
  grass: {landuse: ['grass', 'village_green']},
  pedestrian: {highway: ['pedestrian', 'footway'], place: ['square']},
  glacier: {natural: ['glacier']},
  beach: {natural: ['beach']},
  sand: {natural: ['sand', 'dune']},
  wetland: {natural: ['wetland']},
  wood: {natural: ['wood']},
  forest: {landuse: ['forest']},
  zoo: {tourism: ['zoo']},
  golf_course: {leisure: ['golf_course']},
  cemetery: {landuse: ['cemetery'], amenity: ['grave_yard']},
  hospital: {amenity: ['hospital']},
  school: {amenity: ['school']},
  park: {leisure: ['park', 'dog_park', 'stadium'], landuse: ['recreation_ground']},
  university: {amenity: ['university', 'college']},
  aerodrome: {aeroway: ['aerodrome']},
  industrial: {landuse: ['industrial', 'railway', 'port', 'quarry']},
  commercial: {landuse: ['commercial', 'retail']},
  bare_rock: {natural: ['bare_rock', 'scree']},
  scrub: {natural: ['scrub', 'heath']},
  grassland: {natural: ['grassland']},
  meadow: {landuse: ['meadow']},
  vineyard: {landuse: ['vineyard']},
  orchard: {landuse: ['orchard']},
  military: {landuse: ['military']},
  nature_reserve: {leisure: ['nature_reserve']},
  residential: {landuse: ['residential']},
  farmland: {landuse: ['farmland']},
  national_park: {boundary: ['national_park'], protect_class: ['2']},
  protected_area: {boundary: ['protected_area']},
};

type LanduseKind = keyof typeof TAGS_BY_KIND;

const LANDCOVER_BY_KIND: Partial<Record<LanduseKind, string>> = {
  glacier: 'glacier',
  sand: 'barren',
  bare_rock: 'barren',
  wood: 'forest',
  forest: 'forest',
  scrub: 'scrub',
  grassland: 'grassland',
  residential: 'urban_area',
  farmland: 'farmland',
};

const KINDS = Object.keys(TAGS_BY_KIND);
const classifier = createTagClassifier<LanduseKind>(TAGS_BY_KIND);

function classifyLanduse(tags: OsmTags): LanduseKind | undefined {
  const isLoopPath = tags.highway && tags.area !== 'yes' && tags.type !== 'multipolygon';
  // A reserve at sea would look like land.
  const isMarine = tags.maritime === 'yes' || tags.marine === 'yes';
  return isLoopPath || isMarine ? undefined : classifier.classifyTags(tags);
}

export function* extractLanduse(reader: OsmReader): Generator<TileFeature> {
  const isLanduse = (tags: OsmTags) => classifyLanduse(tags) !== undefined;
  for (const {tags, polygons} of reader.iterateAreas(classifier.keys, isLanduse)) {
    const kind = classifyLanduse(tags) as LanduseKind;
    const landcoverKind = LANDCOVER_BY_KIND[kind];
    const drawOrder = KINDS.length - KINDS.indexOf(kind);
    for (const polygon of polygons) {
      const minZoom = getZoomForArea(getAreaM2([polygon]), MIN_AREA_SIDE_PX);
      yield createPolygonFeature(
        {layer: 'landuse', minZoom, drawOrder, properties: {kind}},
        polygon,
      );
      if (landcoverKind && minZoom <= LANDCOVER_MAX_ZOOM) {
        const properties = {kind: landcoverKind};
        yield createPolygonFeature(
          {layer: 'landcover', minZoom, maxZoom: LANDCOVER_MAX_ZOOM, drawOrder, properties},
          polygon,
        );
      }
    }
  }
}
