import {encodeColumnPage} from '@infra/routing/columnPage';
import {CAR_PROFILE_COUNT, HIERARCHY_COLUMNS, NODES_PER_PAGE} from '@infra/routing/routingFormat';

import {countPages, encodeHeads, listPageNodes} from '../graphPages';
import {IndexTable} from '../IndexTable';
import type {Hierarchy} from './contraction';

/** Every search visits core nodes from all over the country, so they get pages of their own. */
const CORE_FRACTION = 1 / 32;
const FULL_MASK = 2 ** (2 * CAR_PROFILE_COUNT) - 1;

interface Arc {
  head: number;
  cost: number;
  mask: number;
}

/** Merges the arcs to and from the same node when they cost the same. */
function listArcs({outgoing, incoming}: Hierarchy, node: number, ids: Uint32Array): Arc[] {
  const arcs: Arc[] = [];
  outgoing.forEachArc(node, (head, cost, mask) => arcs.push({head: ids[head], cost, mask}));
  incoming.forEachArc(node, (head, cost, mask) => {
    const opposite = arcs.find(arc => arc.head === ids[head] && arc.cost === cost);
    if (opposite) {
      opposite.mask |= mask << CAR_PROFILE_COUNT;
    } else {
      arcs.push({head: ids[head], cost, mask: mask << CAR_PROFILE_COUNT});
    }
  });
  return arcs;
}

function encodeHierarchyPage(pageIndex: number, arcsByNode: Arc[][]): Uint8Array {
  const arcs = arcsByNode.flat();
  const masks = new IndexTable<number>();
  const firstArcs = [0];
  arcsByNode.forEach((nodeArcs, index) => firstArcs.push(firstArcs[index] + nodeArcs.length));
  return encodeColumnPage(HIERARCHY_COLUMNS, {
    firstArcs,
    costs: arcs.map(({cost}) => cost),
    maskIndexes: arcs.map(({mask}) => masks.addValue(mask)),
    masks: masks.values,
    ...encodeHeads(
      pageIndex,
      arcs.map(({head}) => head),
    ),
  });
}

/**
 * Yields a page for each graph page, then the core pages. A core node has a second ID there, and
 * its entry in the first pages is one free arc to that ID.
 */
export function* encodeHierarchyPages(hierarchy: Hierarchy): Generator<Uint8Array> {
  const nodeCount = hierarchy.order.length;
  const graphPageCount = countPages(nodeCount);
  const coreNodes = hierarchy.order.slice(Math.floor(nodeCount * (1 - CORE_FRACTION))).sort();
  const ids = hierarchy.order.map((_, node) => node);
  coreNodes.forEach((node, index) => (ids[node] = graphPageCount * NODES_PER_PAGE + index));

  for (let pageIndex = 0; pageIndex < graphPageCount; pageIndex++) {
    const arcsByNode = listPageNodes(pageIndex, nodeCount).map(node =>
      ids[node] === node
        ? listArcs(hierarchy, node, ids)
        : [{head: ids[node], cost: 0, mask: FULL_MASK}],
    );
    yield encodeHierarchyPage(pageIndex, arcsByNode);
  }
  for (let pageIndex = 0; pageIndex < countPages(coreNodes.length); pageIndex++) {
    const arcsByNode = listPageNodes(pageIndex, coreNodes.length).map(index =>
      listArcs(hierarchy, coreNodes[index], ids),
    );
    yield encodeHierarchyPage(graphPageCount + pageIndex, arcsByNode);
  }
}
