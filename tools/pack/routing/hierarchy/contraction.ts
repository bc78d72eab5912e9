import {AVOID_COMBINATIONS, createProfile} from '@domain/Routing/profile';
import {type NodeKind, RoadFlag} from '@infra/routing/road';

import {formatPercentage} from '../../../common/format';
import {type ReportProgress} from '../../tasks/task';
import {getEdgeRoad, type RoadGraph} from '../roadGraph';
import {ArcLists} from './ArcLists';
import {ShortcutFinder} from './ShortcutFinder';

/** Limits a witness search, for each arc of the contracted node. */
const SETTLED_COUNT_PER_ARC = 25;
/** Spreads contraction evenly, which keeps the hierarchy shallow. */
const DEPTH_WEIGHT = 0.15;
const THRESHOLD_STEP = 0.1;

/** The arcs of each node lead to and from nodes that are later in `order`. */
export interface Hierarchy {
  outgoing: ArcLists;
  incoming: ArcLists;
  order: Uint32Array;
}

/** An arc costs its tail node and its edge. Profiles that agree on the cost share the arc. */
function createArcs(graph: RoadGraph): Pick<Hierarchy, 'outgoing' | 'incoming'> {
  const profiles = AVOID_COMBINATIONS.map(avoid => createProfile('car', avoid));
  const outgoing = new ArcLists(graph.nodeCount);
  const incoming = new ArcLists(graph.nodeCount);
  graph.heads.forEach((head, edge) => {
    const tail = graph.heads[graph.twins[edge]];
    if (head === tail || !(graph.flags[edge] & RoadFlag.Car)) {
      return;
    }
    const road = getEdgeRoad(graph, edge);
    for (const {index, nodeCosts, getTravelCost} of profiles) {
      const nodeCost = nodeCosts[graph.nodeKinds[tail] as NodeKind];
      const cost = nodeCost + getTravelCost(road, graph.lengthsDm[edge]);
      if (cost < Infinity) {
        outgoing.addArc(tail, head, cost, 1 << index);
        incoming.addArc(head, tail, cost, 1 << index);
      }
    }
  });
  return {outgoing, incoming};
}

/**
 * Builds one contraction hierarchy that is exact for every car profile. Each round contracts the
 * nodes whose priority is under a rising threshold, in spatial order, which suits the CPU cache.
 */
export function contractGraph(graph: RoadGraph, reportProgress: ReportProgress): Hierarchy {
  const {nodeCount} = graph;
  const {outgoing, incoming} = createArcs(graph);
  const finder = new ShortcutFinder(outgoing, incoming);
  const depths = new Uint16Array(nodeCount);
  // Updated lazily, when the threshold reaches the last known value.
  const priorities = new Float32Array(nodeCount);
  const order = new Uint32Array(nodeCount);
  let contractedCount = 0;

  function detachNode(node: number, arcs: ArcLists, oppositeArcs: ArcLists) {
    arcs.forEachArc(node, neighbor => {
      oppositeArcs.removeArcsTo(neighbor, node);
      depths[neighbor] = Math.max(depths[neighbor], depths[node] + 1);
    });
  }

  function tryContractNode(node: number, threshold: number): boolean {
    const arcCount = Math.max(outgoing.countArcs(node) + incoming.countArcs(node), 1);
    const shortcuts = finder.findShortcuts(node, arcCount * SETTLED_COUNT_PER_ARC);
    priorities[node] = shortcuts.length / arcCount + depths[node] * DEPTH_WEIGHT;
    if (priorities[node] > threshold) {
      return false;
    }
    detachNode(node, outgoing, incoming);
    detachNode(node, incoming, outgoing);
    for (const {tail, head, cost, mask} of shortcuts) {
      outgoing.addArc(tail, head, cost, mask);
      incoming.addArc(head, tail, cost, mask);
    }
    order[contractedCount++] = node;
    return true;
  }

  let remainingNodes = order.map((_, node) => node);
  for (let threshold = 0; remainingNodes.length > 0; threshold += THRESHOLD_STEP) {
    reportProgress(`contracting ${formatPercentage(contractedCount / nodeCount)}`);
    remainingNodes = remainingNodes.filter(
      node => priorities[node] > threshold || !tryContractNode(node, threshold),
    );
  }
  return {outgoing, incoming, order};
}
