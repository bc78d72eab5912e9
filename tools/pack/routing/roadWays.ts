import {
  classifyRoad,
  getOnewayDirection,
  type Road,
  ROAD_KEYS,
  type RoadClass,
} from '../classification/roads';
import type {OsmReader} from '../osm/OsmReader';
import type {OsmTags} from '../osm/types';
import {type Access, type Direction, getAccess, resolveDirection} from './access';

const CAR_FREE_CLASSES = new Set<RoadClass>(['cycleway', 'footway', 'steps']);
/** Cars use these only where a tag for motor vehicles says so. */
const CAR_OPT_IN_CLASSES = new Set<RoadClass>(['pedestrian', 'path', 'ferry']);

const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];

/** A way that a car or a walker can use. */
export interface RoadWay extends Road {
  id: number;
  tags: OsmTags;
  /** No node follows itself. */
  nodeIndexes: Uint32Array;
  carAccess: Record<Direction, Access>;
  walkAccess: Access;
}

export function needsFourWheelDrive(tags: OsmTags): boolean {
  return tags['4wd_only'] === 'yes' || /^(very_)?horrible$/.test(tags.smoothness ?? '');
}

function isClosedToCars(tags: OsmTags, direction: Direction): boolean {
  const oneway = tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway;
  const {highway, junction} = tags;
  return (
    getOnewayDirection({oneway, highway, junction}) === (direction === 'forward' ? -1 : 1) ||
    oneway === 'reversible' ||
    tags.area === 'yes' ||
    tags.smoothness === 'impassable'
  );
}

function getCarAccess(wayTags: OsmTags, roadClass: RoadClass, direction: Direction): Access {
  if (CAR_FREE_CLASSES.has(roadClass) || isClosedToCars(wayTags, direction)) {
    return 'forbidden';
  }
  const tags = resolveDirection(wayTags, direction);
  // The `ferry` tag holds the class of the road that the ferry continues.
  const {roadClass: carriedClass = roadClass} = classifyRoad({highway: tags.ferry}) ?? {};
  const isCarClass = !CAR_OPT_IN_CLASSES.has(carriedClass) && !CAR_FREE_CLASSES.has(carriedClass);
  if (!isCarClass || tags.service === 'emergency_access') {
    return getAccess({...tags, access: undefined}, 'car') ?? 'forbidden';
  }
  const access = getAccess(tags, 'car') ?? 'allowed';
  return access === 'allowed' && needsFourWheelDrive(tags) ? 'restricted' : access;
}

export function countCarDirections({forward, backward}: RoadWay['carAccess']): number {
  return Number(forward !== 'forbidden') + Number(backward !== 'forbidden');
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
    const carAccess = {
      forward: getCarAccess(tags, roadClass, 'forward'),
      backward: getCarAccess(tags, roadClass, 'backward'),
    };
    const walkAccess = getWalkAccess(tags, roadClass);
    const nodeIndexes = allNodes.every(isNewNode) ? allNodes : allNodes.filter(isNewNode);
    if (
      nodeIndexes.length > 1 &&
      (countCarDirections(carAccess) > 0 || walkAccess !== 'forbidden')
    ) {
      yield {id, tags, nodeIndexes, roadClass, isLink, surface, carAccess, walkAccess};
    }
  }
}
