import FlatQueue from 'flatqueue';

import {
  CAR_PROFILE_COUNT,
  NODE_INDEX_BITS,
  NODE_INDEX_MASK,
  NODES_PER_PAGE,
} from '@infra/routing/routingFormat';
import type {Computation} from '@utils/computation';
import {getHaversineM} from '@utils/geo';

import type {GraphReader} from '../graph/GraphReader';
import {getHead, type HierarchyPage} from '../graph/pages';
import type {Profile} from '../profile';
import type {Snap} from './snapping';

/** The bound of a node from which no road leads to the target. It exceeds every real cost. */
export const UNREACHABLE = 2 ** 29;
const NOT_COMPUTED = -1;
const NODES_PER_YIELD = 64;
/** Covers the distance between a snap and its anchors, and the rounding of their offsets. */
const TARGET_TOLERANCE_M = 2;

/** Never more than the cost from arriving at `node` to arriving at the target. */
export type GetLowerBound = (node: number) => number;

export function createGreatCircleBound(
  graph: GraphReader,
  {minPace}: Profile,
  target: Snap,
): GetLowerBound {
  const {lat, lon} = target.position;
  return node => {
    const position = graph.getNodePosition(node);
    const distanceM = getHaversineM(position.lat, position.lon, lat, lon);
    return Math.floor(((distanceM - TARGET_TOLERANCE_M) * minPace) / 1000);
  };
}

/** Returns the cost from each node above the target in the hierarchy down to the target. */
function* searchBackward(
  graph: GraphReader,
  profile: Profile,
  target: Snap,
): Computation<Map<number, number>> {
  const profileBit = 1 << (profile.index + CAR_PROFILE_COUNT);
  const bestCosts = new Map<number, number>();
  const queue = new FlatQueue<number>();

  function relaxNode(node: number, cost: number) {
    if (cost < (bestCosts.get(node) ?? UNREACHABLE)) {
      bestCosts.set(node, cost);
      queue.push(node, cost);
    }
  }

  function expandNode(node: number, cost: number) {
    const page = graph.getHierarchyPage(node >> NODE_INDEX_BITS);
    const {firstArcs, costs, maskIndexes, masks} = page;
    const endArc = firstArcs[(node & NODE_INDEX_MASK) + 1];
    for (let arc = firstArcs[node & NODE_INDEX_MASK]; arc < endArc; arc++) {
      if (masks[maskIndexes[arc]] & profileBit) {
        relaxNode(getHead(page, arc), cost + costs[arc]);
      }
    }
  }

  for (const {edge, offsetDm} of target.anchors) {
    const nodeCost = profile.nodeCosts[graph.getNodeKind(edge.tail)];
    relaxNode(edge.tail, nodeCost + profile.getTravelCost(edge.road, offsetDm));
  }
  for (let count = 1; queue.length > 0; count++) {
    const cost = queue.peekValue()!;
    const node = queue.pop()!;
    if (cost === bestCosts.get(node)) {
      expandNode(node, cost);
    }
    if (count % NODES_PER_YIELD === 0) {
      yield;
    }
  }
  return bestCosts;
}

/**
 * The exact cost to the target by car, were there no turn delays or restrictions: the best way up
 * the contraction hierarchy and down again ("CH-Potentials", Strasser and Zeitz). It is never
 * below the great-circle bound.
 */
export function* createHierarchyBound(
  graph: GraphReader,
  profile: Profile,
  target: Snap,
): Computation<GetLowerBound> {
  const profileBit = 1 << profile.index;
  const downwardCosts = yield* searchBackward(graph, profile, target);
  // `bounds` is indexed like the page's heads, so that most arcs need no other page.
  const memos = new Map<number, {page: HierarchyPage; bounds: Int32Array}>();

  function createMemo(pageIndex: number) {
    const page = graph.getHierarchyPage(pageIndex);
    const bounds = new Int32Array(NODES_PER_PAGE + page.foreignNodes.length).fill(NOT_COMPUTED);
    const memo = {page, bounds};
    memos.set(pageIndex, memo);
    return memo;
  }

  return function getLowerBound(node: number): number {
    const pageIndex = node >> NODE_INDEX_BITS;
    const nodeIndex = node & NODE_INDEX_MASK;
    const {page, bounds} = memos.get(pageIndex) ?? createMemo(pageIndex);
    let bound = bounds[nodeIndex];
    if (bound !== NOT_COMPUTED) {
      return bound;
    }
    bound = downwardCosts.get(node) ?? UNREACHABLE;
    const {firstArcs, heads, costs, maskIndexes, masks} = page;
    const endArc = firstArcs[nodeIndex + 1];
    for (let arc = firstArcs[nodeIndex]; arc < endArc; arc++) {
      if (masks[maskIndexes[arc]] & profileBit) {
        let headBound = bounds[heads[arc]];
        if (headBound === NOT_COMPUTED) {
          headBound = getLowerBound(getHead(page, arc));
          bounds[heads[arc]] = headBound;
        }
        const cost = costs[arc] + headBound;
        bound = cost < bound ? cost : bound;
      }
    }
    bounds[nodeIndex] = bound;
    return bound;
  };
}
