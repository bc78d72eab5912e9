import {areBoxesOverlapping, getPointDistance} from '@infra/transit/schematicMetrics';
import type {SchematicBox, SchematicPoint as Point} from '@types';
import {getConsecutivePairs} from '@utils/collections';

import {type Chain, type GraphNode, hasEnd} from './chains';
import {distributePoints, getBadgeLineIds, getCapacity} from './chainShapes';
import {
  countCrossings,
  getAbsoluteAngleDifferenceRad,
  getAngle,
  getDistanceToPolyline,
  getPolylineBox,
} from './geometry';

export interface PlacedChain {
  chain: Chain;
  polyline: Point[];
  /** About one point per slot. */
  samples: Point[];
  box: SchematicBox;
  /** The part of the layout's cost that depends on no other chain. */
  shapeCost: number;
}

const WEIGHTS = {
  missingSlot: 8,
  spareSlot: 0.7,
  bend: 1.5,
  shortSegment: 4,
  direction: 2,
  turnAtJunction: 2,
  proximity: 4,
  overlap: 12,
  wrongCrossing: 18,
  coveredJunction: 40,
};
const MIN_SEGMENT_LENGTH = 36;
/** Lines further apart than this leave room for a label between them. */
const LABEL_CLEARANCE = 130;
const OVERLAP_DISTANCE = 1;
const JUNCTION_CLEARANCE = 44;
/** Room for the larger symbols and labels at the two ends of a chain. */
const END_SLOT_COUNT = 0.8;

export function getRequiredCapacity(chain: Chain): number {
  return chain.innerNodes.length + 1 + getBadgeLineIds(chain).length + END_SLOT_COUNT;
}

/** Stretching a short chain costs more than adding the same length to a long one. */
function getLengthCost(capacity: number, requiredCapacity: number): number {
  return capacity < requiredCapacity
    ? WEIGHTS.missingSlot * (requiredCapacity - capacity)
    : WEIGHTS.spareSlot * (capacity - requiredCapacity) * (capacity / requiredCapacity);
}

/** Compares each half of the chain with its direction on the ground. */
function getDirectionCost({start, innerNodes, end}: Chain, polyline: Point[]): number {
  const middleNode = innerNodes.at(Math.floor(innerNodes.length / 2));
  const [middle] = distributePoints(polyline, 1);
  const firstError = getAbsoluteAngleDifferenceRad(
    getAngle(polyline[0], middle),
    getAngle(start.groundPoint, (middleNode ?? end).groundPoint),
  );
  const secondError = getAbsoluteAngleDifferenceRad(
    getAngle(middle, polyline[polyline.length - 1]),
    getAngle((middleNode ?? start).groundPoint, end.groundPoint),
  );
  const weight = WEIGHTS.direction * (2 + Math.sqrt(innerNodes.length));
  return weight * (firstError ** 2 + secondError ** 2);
}

export function placeChain(chain: Chain, polyline: Point[]): PlacedChain {
  const capacity = getCapacity(polyline);

  const shortSegments = getConsecutivePairs(polyline).filter(
    ([from, to]) => getPointDistance(from, to) < MIN_SEGMENT_LENGTH,
  );
  return {
    chain,
    polyline,
    samples: distributePoints(polyline, Math.ceil(capacity)),
    box: getPolylineBox(polyline),
    shapeCost:
      getLengthCost(capacity, getRequiredCapacity(chain)) +
      (polyline.length - 2) * WEIGHTS.bend +
      shortSegments.length * WEIGHTS.shortSegment +
      getDirectionCost(chain, polyline),
  };
}

function getEndCost(node: GraphNode, point: Point, other: PlacedChain): number {
  const isCovered =
    !hasEnd(other.chain, node) && getDistanceToPolyline(point, other.polyline) < JUNCTION_CLEARANCE;
  return isCovered ? WEIGHTS.coveredJunction : 0;
}

/** The cost of `other` running close to the stops and the ends of `placed`. */
function getCrowdingCost({chain, polyline, samples}: PlacedChain, other: PlacedChain): number {
  let cost = 0;
  for (const sample of samples) {
    const distance = getDistanceToPolyline(sample, other.polyline);
    const closeness = Math.max(0, 1 - distance / LABEL_CLEARANCE);
    cost += WEIGHTS.proximity * closeness ** 3;
    cost += distance < OVERLAP_DISTANCE ? WEIGHTS.overlap : 0;
  }
  cost += getEndCost(chain.start, polyline[0], other);
  return cost + getEndCost(chain.end, polyline[polyline.length - 1], other);
}

/** Returns the direction in which a chain leaves `node`, on the ground and on the diagram. */
function getExitAngles({chain, polyline}: PlacedChain, node: GraphNode) {
  const isStart = node === chain.start;
  const nextNode = isStart
    ? chain.innerNodes[0] ?? chain.end
    : chain.innerNodes.at(-1) ?? chain.start;
  const [point, nextPoint] = isStart ? polyline : polyline.toReversed();
  return {
    ground: getAngle(node.groundPoint, nextNode.groundPoint),
    diagram: getAngle(point, nextPoint),
  };
}

/** A line that runs through a junction on the ground should not turn there on the diagram. */
function getTurnCost(first: PlacedChain, second: PlacedChain, node: GraphNode): number {
  if (!hasEnd(second.chain, node)) {
    return 0;
  }
  const firstAngles = getExitAngles(first, node);
  const secondAngles = getExitAngles(second, node);
  const diagramAngle = getAbsoluteAngleDifferenceRad(firstAngles.diagram, secondAngles.diagram);
  if (diagramAngle === 0) {
    return WEIGHTS.coveredJunction;
  }
  const isThroughLine =
    first.chain.lineIds.some(lineId => second.chain.lineIds.includes(lineId)) &&
    getAbsoluteAngleDifferenceRad(firstAngles.ground, secondAngles.ground) > Math.PI / 2;
  return isThroughLine ? WEIGHTS.turnAtJunction * (Math.PI - diagramAngle) ** 2 : 0;
}

export function getPairCost(first: PlacedChain, second: PlacedChain): number {
  // Lines should cross where they do on the ground, and nowhere else.
  const groundCrossingCount = first.chain.crossedChains.includes(second.chain) ? 1 : 0;
  if (!areBoxesOverlapping(first.box, second.box, LABEL_CLEARANCE)) {
    return groundCrossingCount * WEIGHTS.wrongCrossing;
  }
  const crossingCount = countCrossings(first.polyline, second.polyline);
  return (
    Math.abs(crossingCount - groundCrossingCount) * WEIGHTS.wrongCrossing +
    getCrowdingCost(first, second) +
    getCrowdingCost(second, first) +
    getTurnCost(first, second, first.chain.start) +
    getTurnCost(first, second, first.chain.end)
  );
}
