import {type BoundingBox, containsBox, padBox} from '../boundingBox';
import {classifyPlace} from '../classification/places';
import {DETAILED_REGION} from '../coverage';
import {OsmReader} from '../osm/OsmReader';
import type {OsmData} from '../osm/types';
import {defineTask} from '../tasks/task';
import type {TransitMapData} from '../transit/transitMapData';
import {type BucketChunk, writeBucketChunks} from './featureBuckets';
import {extractBoundaries} from './layers/boundaries';
import {extractBuildings} from './layers/buildings';
import {extractEarth} from './layers/earth';
import {extractLanduse} from './layers/landuse';
import {extractPlaces} from './layers/places';
import {extractPois} from './layers/pois';
import {extractRoads} from './layers/roads';
import {extractTransit} from './layers/transit';
import {extractWater} from './layers/water';
import type {TileFeature} from './tileFeature';
import {createBucketGrids} from './zoomBands';

const OUTLYING_PLACE_MARGIN_DEG = 0.25;

export interface TileSources {
  osm: OsmData;
  transit: TransitMapData;
  /** A JSON list of the world's land polygons. */
  landFilePath: string;
}

type Extractor = (reader: OsmReader, sources: TileSources) => Iterable<TileFeature>;

/** The slowest come first, so that they start first. */
const EXTRACTORS: Record<string, Extractor> = {
  roads: extractRoads,
  buildings: extractBuildings,
  landuse: extractLanduse,
  water: extractWater,
  earth: (reader, {landFilePath}) => extractEarth(reader, landFilePath),
  pois: (reader, {transit}) => extractPois(reader, transit.stations),
  places: extractPlaces,
  boundaries: extractBoundaries,
  transit: (reader, {transit}) => extractTransit(reader, transit),
};

export const EXTRACTOR_NAMES = Object.keys(EXTRACTORS);

/** Places outside the detailed region, such as Antarctic bases, get a small region of their own. */
function getDetailedBoxes(reader: OsmReader): BoundingBox[] {
  const outlyingBoxes = [...reader.iterateNodes(['place'])]
    .filter(({tags}) => classifyPlace(tags))
    .map(({lat, lon}): BoundingBox => [lon, lat, lon, lat])
    .filter(box => !containsBox(DETAILED_REGION, box));
  return [DETAILED_REGION, ...outlyingBoxes.map(box => padBox(box, OUTLYING_PLACE_MARGIN_DEG))];
}

function extractFeatures(input: {
  sources: TileSources;
  extractorName: string;
  filePath: string;
}): BucketChunk[] {
  const reader = new OsmReader(input.sources.osm);
  const features = EXTRACTORS[input.extractorName](reader, input.sources);
  const grids = createBucketGrids(getDetailedBoxes(reader), reader.data.nodes.ids.length);
  return writeBucketChunks(features, input.filePath, grids);
}

export const extractFeaturesTask = defineTask(__filename, extractFeatures);
