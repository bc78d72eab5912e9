import {NodeKind, type Road} from '@infra/routing/road';
import {DECIMETERS_PER_METER} from '@infra/routing/routingFormat';
import type {LatLon, RoadLabel} from '@types';
import type {Computation} from '@utils/computation';

import type {Edge, GraphReader} from './graph/GraphReader';
import {type Profile, SECOND, U_TURN_DELAY} from './profile';
import type {Leg} from './search/legSearch';
import type {Path} from './search/pathSearch';

export const SEGMENTS_PER_YIELD = 32;
/** A shorter first or last segment only touches the junction that a pin is on. */
const MIN_END_SEGMENT_M = 1.5;

/** The part of an edge that a route travels. */
export interface Segment {
  edge: Edge;
  road: Road;
  /** The kind of the node passed to enter the segment. */
  entryKind: NodeKind;
  /** The index of the segment's first point in the route's polyline. */
  polylineIndex: number;
  /** Distance from the start of the route to the start of the segment. */
  offsetM: number;
  distanceM: number;
  durationS: number;
}

export interface TracedLeg extends Leg {
  /** At least one. */
  segments: Segment[];
  firstPolylineIndex: number;
  lastPolylineIndex: number;
}

/** The geometry and the texts of a route, which the search does not read. */
export interface RouteTrace {
  polyline: LatLon[];
  legs: TracedLeg[];
  segments: Segment[];
  texts: Map<number, string>;
}

export function getRoadLabel({nameId, refId}: Road, texts: RouteTrace['texts']): RoadLabel {
  return {streetName: texts.get(nameId), routeRef: texts.get(refId)};
}

export function sumDistancesM(parts: readonly {distanceM: number}[]): number {
  return parts.reduce((sum, {distanceM}) => sum + distanceM, 0);
}

export function sumDurationsS(parts: readonly {durationS: number}[]): number {
  return parts.reduce((sum, {durationS}) => sum + durationS, 0);
}

/** Appends the points of edge `index` of `path`, after its first, to `polyline`. */
function appendShape(polyline: LatLon[], shape: LatLon[], path: Path, index: number): void {
  const isLast = index === path.edges.length - 1;
  const endIndex = isLast ? path.end.shapeIndex + 1 : shape.length;
  for (let point = index === 0 ? path.start.shapeIndex + 1 : 1; point < endIndex; point++) {
    polyline.push(shape[point]);
  }
  if (isLast) {
    polyline.push(path.end.position);
  }
}

function* tracePath(
  graph: GraphReader,
  profile: Profile,
  path: Path,
  {polyline, segments}: Pick<RouteTrace, 'polyline' | 'segments'>,
): Computation<void> {
  const firstSegmentIndex = segments.length;
  let offsetM = sumDistancesM(segments);
  for (let index = 0; index < path.edges.length; index++) {
    const {edgeId, turnCost} = path.edges[index];
    const edge = graph.getEdge(edgeId);
    const isFirst = index === 0;
    const isLast = index === path.edges.length - 1;
    const lengthDm =
      (isLast ? path.end.offsetDm : edge.lengthDm) - (isFirst ? path.start.offsetDm : 0);
    const distanceM = lengthDm / DECIMETERS_PER_METER;
    const isOptional = isLast ? segments.length > firstSegmentIndex : isFirst;
    if (isOptional && distanceM < MIN_END_SEGMENT_M) {
      continue;
    }
    const {road} = edge;
    const entryKind = isFirst ? NodeKind.Plain : graph.getNodeKind(edge.tail);
    const turnDelay = profile.mode === 'car' ? Math.min(turnCost, U_TURN_DELAY) : 0;
    const delay =
      profile.nodeDelays[entryKind] + turnDelay + profile.getTravelDelay(road, lengthDm);
    const polylineIndex = polyline.length - 1;
    segments.push({
      edge,
      road,
      entryKind,
      polylineIndex,
      offsetM,
      distanceM,
      durationS: delay / SECOND,
    });
    appendShape(polyline, graph.getEdgeShape(edge), path, index);
    offsetM += distanceM;
    if (index % SEGMENTS_PER_YIELD === 0) {
      yield;
    }
  }
}

function readTexts(graph: GraphReader, segments: Segment[]): Map<number, string> {
  const textIds = new Set<number>();
  for (const road of new Set(segments.map(segment => segment.road))) {
    textIds.add(road.nameId).add(road.refId).add(road.destinationId).add(road.lanesId);
  }
  return graph.readTexts(textIds);
}

export function* traceRoute(
  graph: GraphReader,
  profile: Profile,
  legs: Leg[],
): Computation<RouteTrace> {
  const polyline = [legs[0].source.position];
  const segments: Segment[] = [];
  const tracedLegs: TracedLeg[] = [];
  for (const leg of legs) {
    const firstSegmentIndex = segments.length;
    const firstPolylineIndex = polyline.length - 1;
    yield* tracePath(graph, profile, leg.path, {polyline, segments});
    tracedLegs.push({
      ...leg,
      segments: segments.slice(firstSegmentIndex),
      firstPolylineIndex,
      lastPolylineIndex: polyline.length - 1,
    });
  }
  return {polyline, legs: tracedLegs, segments, texts: readTexts(graph, segments)};
}
