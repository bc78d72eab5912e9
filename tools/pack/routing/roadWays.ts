import {classifyRoad, type Road, ROAD_KEYS, type RoadClass} from '../classification/roads';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags} from '../osm/types';
import {type Access, getAccess} from './access';

/** Cars use these only where a tag for motor vehicles says so. */
const CAR_FREE_CLASSES = new Set<RoadClass>([
  'pedestrian',
  'cycleway',
  'footway',
  'path',
  'steps',
  'ferry',
]);

const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];

/** A way that a car or a walker can use. */
export interface RoadWay extends Road {
  id: number;
  tags: OsmTags;
  /** No node follows itself. */
  nodeIndexes: Uint32Array;
  carAccess: Access;
  walkAccess: Access;
}

function getCarAccess(tags: OsmTags, roadClass: RoadClass): Access {
  if (tags.area === 'yes' || tags.oneway === 'reversible' || tags.smoothness === 'impassable') {
    return 'forbidden';
  }
  // The `ferry` tag holds the class of the road that the ferry continues.
  const {roadClass: carriedClass = roadClass} = classifyRoad({highway: tags.ferry}) ?? {};
  if (CAR_FREE_CLASSES.has(carriedClass) || tags.service === 'emergency_access') {
    return getAccess({...tags, access: undefined}, 'car') ?? 'forbidden';
  }
  return getAccess(tags, 'car') ?? 'allowed';
}

function hasSidewalk(tags: OsmTags): boolean {
  return SIDEWALK_KEYS.some(key => /^(yes|both|left|right)$/.test(tags[key] ?? ''));
}

function getWalkAccess(tags: OsmTags, roadClass: RoadClass): Access {
  if (roadClass === 'motorway' || (tags.motorroad === 'yes' && !tags.foot)) {
    return 'forbidden';
  }
  // Beside a sidewalk, `foot=no` describes only the carriageway.
  const walkTags = tags.foot === 'no' && hasSidewalk(tags) ? {...tags, foot: undefined} : tags;
  return getAccess(walkTags, 'walk') ?? 'allowed';
}

function isNewNode(nodeIndex: number, index: number, nodeIndexes: Uint32Array): boolean {
  return index === 0 || nodeIndex !== nodeIndexes[index - 1];
}

export function* iterateRoadWays(reader: OsmReader): Generator<RoadWay> {
  for (const {id, tags, nodeIndexes: allNodes} of reader.iterateWays(ROAD_KEYS)) {
    const road = classifyRoad(tags);
    if (!road) {
      continue;
    }
    const {roadClass, isLink, surface} = road;
    const carAccess = getCarAccess(tags, roadClass);
    const walkAccess = getWalkAccess(tags, roadClass);
    const nodeIndexes = allNodes.every(isNewNode) ? allNodes : allNodes.filter(isNewNode);
    if (nodeIndexes.length > 1 && (carAccess !== 'forbidden' || walkAccess !== 'forbidden')) {
      yield {id, tags, nodeIndexes, roadClass, isLink, surface, carAccess, walkAccess};
    }
  }
}
