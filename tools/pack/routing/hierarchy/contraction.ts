import FlatQueue from 'flatqueue';

import {createProfile} from '@domain/Routing/profile';
import {type NodeKind, RoadFlag} from '@infra/routing/road';
import {CAR_PROFILE_COUNT} from '@infra/routing/routingFormat';
import {AVOID_OPTIONS} from '@types';

import {formatPercentage, type ReportProgress} from '../../tasks/task';
import {getEdgeRoad, type RoadGraph} from '../roadGraph';
import {ArcLists} from './ArcLists';
import {ShortcutFinder} from './ShortcutFinder';

const MAX_WITNESS_SETTLED_COUNT = 1000;
const DEPTH_WEIGHT = 0.25;
const NODES_PER_REPORT = 4096;

/** The arcs of each node lead to and from nodes that are later in `order`. */
export interface Hierarchy {
  outgoing: ArcLists;
  incoming: ArcLists;
  order: Uint32Array;
}

/** An arc costs its tail node and its edge. Profiles that agree on the cost share the arc. */
function createArcs(graph: RoadGraph): Pick<Hierarchy, 'outgoing' | 'incoming'> {
  const profiles = Array.from({length: CAR_PROFILE_COUNT}, (_, profileIndex) =>
    createProfile(
      'car',
      AVOID_OPTIONS.filter((_option, bit) => profileIndex & (1 << bit)),
    ),
  );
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

/** Builds one contraction hierarchy that is exact for every car profile. */
export function contractGraph(graph: RoadGraph, reportProgress: ReportProgress): Hierarchy {
  const {nodeCount} = graph;
  const {outgoing, incoming} = createArcs(graph);
  const finder = new ShortcutFinder(outgoing, incoming);
  const depths = new Uint16Array(nodeCount);
  const order = new Uint32Array(nodeCount);
  const queue = new FlatQueue<number>(nodeCount);

  function detachNode(node: number, arcs: ArcLists, oppositeArcs: ArcLists) {
    arcs.forEachArc(node, neighbor => {
      oppositeArcs.removeArcsTo(neighbor, node);
      depths[neighbor] = Math.max(depths[neighbor], depths[node] + 1);
    });
  }

  for (let node = 0; node < nodeCount; node++) {
    queue.push(node, node / nodeCount - 1);
  }
  for (let rank = 0; rank < nodeCount; ) {
    const node = queue.pop()!;
    const shortcuts = finder.findShortcuts(node, MAX_WITNESS_SETTLED_COUNT);
    const arcCount = outgoing.countArcs(node) + incoming.countArcs(node);
    const priority = shortcuts.length / Math.max(arcCount, 1) + depths[node] * DEPTH_WEIGHT;
    // Priorities are updated lazily: a node whose priority has risen goes back in the queue.
    if (priority > (queue.peekValue() ?? Infinity)) {
      queue.push(node, priority);
      continue;
    }
    detachNode(node, outgoing, incoming);
    detachNode(node, incoming, outgoing);
    for (const {tail, head, cost, mask} of shortcuts) {
      outgoing.addArc(tail, head, cost, mask);
      incoming.addArc(head, tail, cost, mask);
    }
    order[rank++] = node;
    if (rank % NODES_PER_REPORT === 0) {
      reportProgress(`contracting ${formatPercentage(rank / nodeCount)}`);
    }
  }
  return {outgoing, incoming, order};
}
