import {hasFlag, RoadFlag, RoadRank} from '@infra/routing/road';
import {DECIMETERS_PER_METER} from '@infra/routing/routingFormat';
import type {LatLon} from '@types';
import type {Computation} from '@utils/computation';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getBounds,
  getDistanceM,
  interpolatePosition,
  normalizeDegrees,
  offsetPosition,
  projectOntoSegment,
} from '@utils/geo';
import {clampNumber} from '@utils/number';
import {getCumulativeDistancesM} from '@utils/polyline';

import type {Edge, GraphReader} from '../graph/GraphReader';

const INITIAL_RADIUS_M = 100;
const RADIUS_GROWTH_FACTOR = 3;
/** Anchors this close are one point, as on the edges that meet at a junction. */
const SAME_POINT_TOLERANCE_M = 1;
/** Keeps a moving car on its own carriageway when GPS error puts it nearer to another road. */
const WRONG_HEADING_PENALTY_M = 20;
const MAX_HEADING_ERROR_DEG = 50;
/** A house beside a motorway is reached from a street. */
const MOTORWAY_PENALTY_M = 150;
const MAX_ON_ROAD_DISTANCE_M = 8;
/** Only a traveller who is under way can be further than this from the end of a ferry route. */
const MAX_BERTH_OFFSET_DM = 100;

/** A point of a directed edge, where a path can start or end. */
export interface Anchor {
  edge: Edge;
  offsetDm: number;
  position: LatLon;
  /** The index of the segment of the edge's shape that holds `position`. */
  shapeIndex: number;
  bearingDeg: number;
}

export interface Snap {
  pin: LatLon;
  position: LatLon;
  distanceM: number;
  /** Every usable edge through `position`. */
  anchors: Anchor[];
}

interface SnapQuery {
  pin: LatLon;
  requiredFlag: RoadFlag;
  maxDistanceM: number;
  headingDeg: number | null;
}

function projectOntoShape(pin: LatLon, shape: LatLon[]) {
  let nearest = {shapeIndex: 0, fraction: 0, distanceM: Infinity};
  for (let shapeIndex = 0; shapeIndex < shape.length - 1; shapeIndex++) {
    const {fraction, distanceM} = projectOntoSegment(pin, shape[shapeIndex], shape[shapeIndex + 1]);
    if (distanceM < nearest.distanceM) {
      nearest = {shapeIndex, fraction, distanceM};
    }
  }
  return nearest;
}

/** Returns the point nearest to `pin` on `edge` and on its twin, if within `maxDistanceM`. */
function findAnchors(graph: GraphReader, edge: Edge, pin: LatLon, maxDistanceM: number): Anchor[] {
  const shape = graph.getEdgeShape(edge);
  const {shapeIndex, fraction, distanceM} = projectOntoShape(pin, shape);
  if (distanceM > maxDistanceM) {
    return [];
  }
  const position = interpolatePosition(shape[shapeIndex], shape[shapeIndex + 1], fraction);
  const bearingDeg = getBearingDeg(shape[shapeIndex], shape[shapeIndex + 1]);
  const distancesM = getCumulativeDistancesM(shape);
  const offsetM = distancesM[shapeIndex] + getDistanceM(shape[shapeIndex], position);
  const offsetDm = offsetM && Math.round((edge.lengthDm * offsetM) / distancesM[shape.length - 1]);
  return [
    {edge, offsetDm, position, shapeIndex, bearingDeg},
    {
      edge: graph.getEdge(edge.twinId),
      offsetDm: edge.lengthDm - offsetDm,
      position,
      shapeIndex: shape.length - 2 - shapeIndex,
      bearingDeg: normalizeDegrees(bearingDeg + 180),
    },
  ];
}

/** The anchor's distance from the pin, raised where the traveller is unlikely to be. */
function getScoreM(
  {edge, offsetDm, position, bearingDeg}: Anchor,
  {pin, headingDeg}: SnapQuery,
): number {
  const distanceM = getDistanceM(pin, position);
  if (headingDeg !== null) {
    const errorDeg = Math.abs(getAngleDifferenceDeg(headingDeg, bearingDeg));
    return distanceM + (errorDeg > MAX_HEADING_ERROR_DEG ? WRONG_HEADING_PENALTY_M : 0);
  }
  if (
    hasFlag(edge.road, RoadFlag.Ferry) &&
    Math.min(offsetDm, edge.lengthDm - offsetDm) > MAX_BERTH_OFFSET_DM
  ) {
    return Infinity;
  }
  const isBesideMotorway =
    edge.road.rank === RoadRank.Motorway && distanceM > MAX_ON_ROAD_DISTANCE_M;
  return distanceM + (isBesideMotorway ? MOTORWAY_PENALTY_M : 0);
}

function compareDistances(first: {distanceM: number}, second: {distanceM: number}): number {
  return first.distanceM - second.distanceM;
}

/** Yields the IDs of the blocks within `getMaxDistanceM()` of `pin`, nearest first. */
function* iterateNearestBlocks(graph: GraphReader, pin: LatLon, getMaxDistanceM: () => number) {
  let innerRadiusM = 0;
  while (innerRadiusM < getMaxDistanceM()) {
    const grownRadiusM = Math.max(INITIAL_RADIUS_M, innerRadiusM * RADIUS_GROWTH_FACTOR);
    const radiusM = Math.min(grownRadiusM, getMaxDistanceM());
    const extremes = [0, 90, 180, 270].map(bearingDeg => offsetPosition(pin, bearingDeg, radiusM));
    const blocks = graph.findBlocks(getBounds(extremes)).map(({id, south, west, north, east}) => {
      const lat = clampNumber(pin.lat, south, north);
      return {id, distanceM: getDistanceM(pin, {lat, lon: clampNumber(pin.lon, west, east)})};
    });
    for (const {id, distanceM} of blocks.sort(compareDistances)) {
      if (distanceM >= innerRadiusM && distanceM < Math.min(radiusM, getMaxDistanceM())) {
        yield id;
      }
    }
    innerRadiusM = radiusM;
  }
}

/**
 * Yields one of each pair of twins in the block that may come within `getMaxDistanceM()` of `pin`.
 * The nearest tails come first, so that the distance shrinks at once.
 */
function* iterateBlockEdges(
  graph: GraphReader,
  blockId: number,
  pin: LatLon,
  getMaxDistanceM: () => number,
) {
  const tails = graph
    .getBlockNodes(blockId)
    .map(node => ({node, distanceM: getDistanceM(pin, graph.getNodePosition(node))}));
  for (const {node, distanceM} of tails.sort(compareDistances)) {
    const minLengthDm = (distanceM - getMaxDistanceM()) * DECIMETERS_PER_METER;
    for (const edgeId of graph.getEdgeIds(node)) {
      const edge = graph.getEdgeLengthDm(edgeId) >= minLengthDm && graph.getEdge(edgeId);
      if (edge && edge.id < edge.twinId) {
        yield edge;
      }
    }
  }
}

/** Finds the nearest point of a road that has `requiredFlag`, or null if none is in range. */
export function* snapToRoad(graph: GraphReader, query: SnapQuery): Computation<Snap | null> {
  const {pin, requiredFlag} = query;
  const candidates: Anchor[] = [];
  let best: Anchor | undefined;
  let bestScoreM = query.maxDistanceM;
  const getRangeM = () => bestScoreM + SAME_POINT_TOLERANCE_M;

  for (const blockId of iterateNearestBlocks(graph, pin, getRangeM)) {
    for (const edge of iterateBlockEdges(graph, blockId, pin, getRangeM)) {
      const anchors = findAnchors(graph, edge, pin, getRangeM());
      for (const anchor of anchors.filter(({edge: {road}}) => hasFlag(road, requiredFlag))) {
        const scoreM = getScoreM(anchor, query);
        best = scoreM < bestScoreM ? anchor : best;
        bestScoreM = Math.min(bestScoreM, scoreM);
        candidates.push(anchor);
      }
    }
    yield;
  }
  if (!best) {
    return null;
  }
  const {position} = best;
  const anchors = candidates.filter(
    anchor => getDistanceM(anchor.position, position) <= SAME_POINT_TOLERANCE_M,
  );
  return {pin, position, distanceM: getDistanceM(pin, position), anchors};
}
