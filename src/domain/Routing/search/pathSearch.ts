import {hasFlag, type NodeKind, type Road} from '@infra/routing/road';
import {
  DEGREES_PER_BEARING_UNIT,
  EDGE_INDEX_BITS,
  EDGE_INDEX_MASK,
  NODE_INDEX_BITS,
  NODE_INDEX_MASK,
} from '@infra/routing/routingFormat';
import type {Computation} from '@utils/computation';
import {getAngleDifferenceDeg} from '@utils/geo';

import type {GraphReader} from '../graph/GraphReader';
import {type ForbiddenPaths, getHead, getRoad, type GraphPage} from '../graph/pages';
import type {Profile} from '../profile';
import {type BucketItem, BucketQueue} from './BucketQueue';
import {advancePaths, collectForbiddenPaths, hasCompletedPath} from './forbiddenPaths';
import {type GetLowerBound, UNREACHABLE} from './lowerBounds';
import type {Anchor, Snap} from './snapping';

const LABELS_PER_YIELD = 16;
/** Bounds the memory of a search. Only a walk with a detour across a province comes near it. */
const MAX_SETTLED_COUNT = 1_000_000;
/** A departure further than this from the heading is a U-turn. */
const MAX_DEPARTURE_ANGLE_DEG = 110;
/** The `node` of a label that ends at the target. */
const TARGET_NODE = -1;

interface PathQuery {
  source: Snap;
  target: Snap;
  headingDeg: number | null;
  profile: Profile;
  getLowerBound: GetLowerBound;
}

export interface Path {
  start: Anchor;
  end: Anchor;
  /** From the edge of `start` to the edge of `end`, each with the cost of turning into it. */
  edges: {edgeId: number; turnCost: number}[];
  cost: number;
  settledCount: number;
}

/** A path from the source to the end of an edge. */
interface Label extends BucketItem<Label> {
  parent: Label | null;
  edgeId: number;
  road: Road;
  node: number;
  twinSlot: number;
  turnCost: number;
  cost: number;
  lowerBound: number;
  /** What remains of the via-way restrictions that the path has begun to follow. */
  forbiddenPaths: ForbiddenPaths | undefined;
  isSuperseded: boolean;
}

/** A* whose states are edges for a car. A walker keeps only the best arrival at each node. */
class PathSearch {
  settledCount = 0;
  readonly queue = new BucketQueue<Label>();
  private readonly bestLabels = new Map<number | string, Label>();
  private readonly graph: GraphReader;
  private readonly profile: Profile;
  private readonly getLowerBound: GetLowerBound;
  private readonly isCar: boolean;
  private readonly targetOffsetsDm: Map<number, number>;
  private readonly targetTails: Set<number>;
  /** A usable road has the access flag and no other flag of this mask. */
  private readonly usabilityMask: number;

  constructor(graph: GraphReader, {target, profile, getLowerBound}: PathQuery) {
    this.graph = graph;
    this.profile = profile;
    this.getLowerBound = getLowerBound;
    this.isCar = profile.mode === 'car';
    this.targetOffsetsDm = new Map(target.anchors.map(({edge, offsetDm}) => [edge.id, offsetDm]));
    this.targetTails = new Set(target.anchors.map(({edge}) => edge.tail));
    // When the main network does not lead to the target, searching it would only delay failure.
    const isReachable = target.anchors.some(({edge}) => hasFlag(edge.road, profile.reachableFlag));
    this.usabilityMask = profile.accessFlag | (isReachable ? 0 : profile.reachableFlag);
  }

  addSource({edge, offsetDm, bearingDeg}: Anchor, headingDeg: number | null): void {
    const page = this.graph.getGraphPage(edge.id >> EDGE_INDEX_BITS);
    const angleDeg = getAngleDifferenceDeg(headingDeg ?? bearingDeg, bearingDeg);
    const isBehind = Math.abs(angleDeg) > MAX_DEPARTURE_ANGLE_DEG;
    const turnCost = isBehind ? this.profile.getUTurnCost(edge.road) : 0;
    this.relaxEdge(null, page, edge.id & EDGE_INDEX_MASK, edge.road, offsetDm, 0, turnCost);
  }

  /** Settles up to `labelCount` labels. Returns the label of the target once it is settled. */
  settleLabels(labelCount: number): Label | null {
    for (let count = 0; count < labelCount && this.queue.length > 0; count++) {
      const label = this.queue.pop();
      if (label.node === TARGET_NODE) {
        return label;
      }
      if (!label.isSuperseded) {
        this.settledCount++;
        this.expandLabel(label);
      }
    }
    return null;
  }

  private expandLabel(label: Label): void {
    const {isCar, bestLabels} = this;
    const {accessFlag, nodeCosts, getUTurnCost, getTurnCost} = this.profile;
    const page = this.graph.getGraphPage(label.node >> NODE_INDEX_BITS);
    const nodeIndex = label.node & NODE_INDEX_MASK;
    const cost = label.cost + nodeCosts[page.nodeKinds[nodeIndex] as NodeKind];
    const firstIndex = page.firstEdges[nodeIndex];
    const endIndex = page.firstEdges[nodeIndex + 1];
    const twinIndex = firstIndex + label.twinSlot;
    const paths = isCar
      ? collectForbiddenPaths(page, label.edgeId, label.forbiddenPaths)
      : undefined;
    const isHeadTheState = !isCar && !this.targetTails.has(label.node);

    for (let edgeIndex = firstIndex; edgeIndex < endIndex; edgeIndex++) {
      // Half of a walker's edges lead back to a cheaper node, and need no cost computed.
      if (isHeadTheState && (bestLabels.get(getHead(page, edgeIndex))?.cost ?? Infinity) <= cost) {
        continue;
      }
      const road = getRoad(page, edgeIndex);
      if ((road.flags & this.usabilityMask) !== accessFlag) {
        continue;
      }
      let turnCost = 0;
      if (edgeIndex === twinIndex) {
        turnCost = getUTurnCost(road);
      } else if (endIndex - firstIndex > 2) {
        const sweep = page.bearings[edgeIndex] - page.bearings[twinIndex];
        const angleDeg = ((sweep * DEGREES_PER_BEARING_UNIT + 360) % 360) - 180;
        turnCost = getTurnCost(label.road, road, angleDeg);
      }
      if (cost + turnCost < UNREACHABLE) {
        this.relaxEdge(label, page, edgeIndex, road, 0, cost, turnCost, paths);
      }
    }
  }

  private relaxEdge(
    parent: Label | null,
    page: GraphPage,
    edgeIndex: number,
    road: Road,
    startDm: number,
    startCost: number,
    turnCost: number,
    activePaths?: ForbiddenPaths,
  ): void {
    const {profile, bestLabels, queue} = this;
    const edgeId = (page.index << EDGE_INDEX_BITS) | edgeIndex;
    const forbiddenPaths = activePaths && advancePaths(activePaths, edgeId);
    if (forbiddenPaths && hasCompletedPath(forbiddenPaths)) {
      return;
    }
    const targetDm = this.targetOffsetsDm.get(edgeId);
    const endsAtTarget = targetDm !== undefined && targetDm >= startDm;
    const node = endsAtTarget ? TARGET_NODE : getHead(page, edgeIndex);
    const lengthDm = (endsAtTarget ? targetDm : page.lengthsDm[edgeIndex]) - startDm;
    const cost = startCost + turnCost + profile.getTravelCost(road, lengthDm);

    const state = this.isCar && !endsAtTarget ? edgeId : node;
    const stateKey = forbiddenPaths ? `${state}:${forbiddenPaths.join(';')}` : state;
    const existingLabel = bestLabels.get(stateKey);
    if (existingLabel !== undefined) {
      if (existingLabel.cost <= cost) {
        return;
      }
      existingLabel.isSuperseded = true;
    }
    const lowerBound = endsAtTarget ? 0 : existingLabel?.lowerBound ?? this.getLowerBound(node);
    if (lowerBound < UNREACHABLE) {
      const twinSlot = page.twinSlots[edgeIndex];
      const label = {
        parent,
        edgeId,
        road,
        node,
        twinSlot,
        turnCost,
        cost,
        lowerBound,
        forbiddenPaths,
        isSuperseded: false,
        nextInBucket: undefined,
      };
      bestLabels.set(stateKey, label);
      queue.push(label, cost + lowerBound);
    }
  }
}

function findAnchor({anchors}: Snap, edgeId: number): Anchor {
  return anchors.find(({edge}) => edge.id === edgeId)!;
}

/** Finds the cheapest path, or null when there is none. */
export function* findPath(graph: GraphReader, query: PathQuery): Computation<Path | null> {
  const search = new PathSearch(graph, query);
  for (const anchor of query.source.anchors) {
    search.addSource(anchor, query.headingDeg);
  }
  let lastLabel: Label | null = null;
  while (!lastLabel) {
    if (search.queue.length === 0 || search.settledCount > MAX_SETTLED_COUNT) {
      return null;
    }
    yield;
    lastLabel = search.settleLabels(LABELS_PER_YIELD);
  }

  const edges = [];
  for (let label: Label | null = lastLabel; label; label = label.parent) {
    edges.push(label);
  }
  edges.reverse();
  return {
    start: findAnchor(query.source, edges[0].edgeId),
    end: findAnchor(query.target, lastLabel.edgeId),
    edges,
    cost: lastLabel.cost,
    settledCount: search.settledCount,
  };
}
