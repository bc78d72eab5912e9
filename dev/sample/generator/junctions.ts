import type {LatLon} from '@types';
import {getConsecutivePairs, groupBy} from '@utils/collections';
import {getDistanceM, projectOntoSegment} from '@utils/geo';

import type {NodeElement, OsmTags} from '../../../tools/pack/osm/types';
import type {Segment} from './geometry';
import {createSpatialIndex, intersectLines} from './geometry';
import type {OsmExtract} from './OsmExtract';
import type {PathVertex} from './path';

export interface Road {
  tags: OsmTags;
  path: PathVertex[];
}

/** A road that shares a node with every road that it meets. */
export interface JoinedRoad {
  tags: OsmTags;
  nodes: NodeElement[];
}

interface RoadSegment {
  road: Road;
  ends: Segment;
}

/** Positions closer than this are one node. */
const SNAP_DISTANCE_M = 4;

export function isGradeSeparated({highway}: OsmTags): boolean {
  return highway === 'motorway' || highway === 'motorway_link';
}

/** Adds the nodes of `roads` to `extract`, with a shared node wherever two of them meet. */
export function joinRoads(extract: OsmExtract, roads: Road[]): JoinedRoad[] {
  const segments = roads.flatMap(road =>
    getConsecutivePairs(road.path).map(ends => ({road, ends})),
  );
  const findSegments = createSpatialIndex(segments, segment => segment.ends);
  const vertices = segments.flatMap(segment => {
    const [start, end] = segment.ends;
    const junctions = findSegments(segment.ends, SNAP_DISTANCE_M)
      .flatMap(other => findJunction(segment, other) ?? [])
      .sort((a, b) => getDistanceM(start, a) - getDistanceM(start, b));
    return [start, ...junctions, end].map(position => ({road: segment.road, position}));
  });

  const findVertices = createSpatialIndex(vertices, vertex => [vertex.position]);
  const nodeByPosition = new Map<LatLon, NodeElement>();
  return [...groupBy(vertices, vertex => vertex.road)].map(([{tags}, roadVertices]) => {
    const nodes = roadVertices.map(vertex => {
      const [nearbyNode] = findVertices([vertex.position], SNAP_DISTANCE_M).flatMap(
        ({position}) => nodeByPosition.get(position) ?? [],
      );
      const node = nearbyNode ?? extract.addNode(vertex.position);
      nodeByPosition.set(vertex.position, node);
      return node;
    });
    return {tags, nodes: nodes.filter((node, index) => node !== nodes[index - 1])};
  });
}

function findJunction(first: RoadSegment, second: RoadSegment): LatLon | undefined {
  const crossing = first.road !== second.road && intersectLines(first.ends, second.ends);
  if (!crossing) {
    return undefined;
  }
  const pair = [first, second];
  const isOnBoth = pair.every(
    ({ends}) => projectOntoSegment(crossing, ...ends).distanceM < SNAP_DISTANCE_M / 2,
  );
  const isAtGrade = !pair.some(({road}) => isGradeSeparated(road.tags));
  const isRoadEnd = pair
    .flatMap(({road: {path}}) => [path[0], path[path.length - 1]])
    .some(end => getDistanceM(end, crossing) < SNAP_DISTANCE_M);
  return isOnBoth && (isAtGrade || isRoadEnd) ? crossing : undefined;
}
