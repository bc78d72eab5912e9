import {type Column, type ColumnPage, decodeColumnPage} from '@infra/routing/columnPage';
import type {Road} from '@infra/routing/road';
import {
  EDGES_PER_SHAPE_GROUP,
  GRAPH_COLUMNS,
  HIERARCHY_COLUMNS,
  NODE_INDEX_BITS,
  NODES_PER_PAGE,
  SHAPE_COLUMNS,
} from '@infra/routing/routingFormat';
import {getOrCreate} from '@utils/collections';

/** Sequences of edge IDs that a car must not follow to their end. */
export type ForbiddenPaths = readonly (readonly number[])[];

export interface GraphPage extends ColumnPage<typeof GRAPH_COLUMNS> {
  index: number;
  /** Filled on demand by `getRoad`. */
  roads: (Road | undefined)[];
  /** Keyed by the ID of the edge that the paths continue. */
  forbiddenPaths: Map<number, ForbiddenPaths>;
}

export interface HierarchyPage extends ColumnPage<typeof HIERARCHY_COLUMNS> {
  index: number;
}

export type ShapePage = ColumnPage<typeof SHAPE_COLUMNS>;

function decodeRestrictions(restrictions: Column): Map<number, ForbiddenPaths> {
  const forbiddenPaths = new Map<number, number[][]>();
  for (let offset = 0; offset < restrictions.length; offset += 1 + restrictions[offset]) {
    const [edgeId, ...path] = restrictions.subarray(offset + 1, offset + 1 + restrictions[offset]);
    getOrCreate(forbiddenPaths, edgeId, () => []).push(path);
  }
  return forbiddenPaths;
}

export function decodeGraphPage(buffer: ArrayBuffer, index: number): GraphPage {
  const columns = decodeColumnPage(GRAPH_COLUMNS, buffer);
  return Object.assign(columns, {
    index,
    roads: new Array(columns.roadFlags.length),
    forbiddenPaths: decodeRestrictions(columns.restrictions),
  });
}

export function decodeHierarchyPage(buffer: ArrayBuffer, index: number): HierarchyPage {
  return Object.assign(decodeColumnPage(HIERARCHY_COLUMNS, buffer), {index});
}

export function decodeShapePage(buffer: ArrayBuffer): ShapePage {
  return decodeColumnPage(SHAPE_COLUMNS, buffer);
}

/** Returns the ID of the node that the page's edge or arc `index` leads to. */
export function getHead(page: GraphPage | HierarchyPage, index: number): number {
  const head = page.heads[index];
  return head < NODES_PER_PAGE
    ? (page.index << NODE_INDEX_BITS) | head
    : page.foreignNodes[head - NODES_PER_PAGE];
}

export function getFirstPoint({firstPoints, pointCounts}: ShapePage, edgeIndex: number): number {
  const groupStart = edgeIndex - (edgeIndex % EDGES_PER_SHAPE_GROUP);
  let firstPoint = firstPoints[groupStart / EDGES_PER_SHAPE_GROUP];
  for (let index = groupStart; index < edgeIndex; index++) {
    firstPoint += pointCounts[index];
  }
  return firstPoint;
}

export function getRoad(page: GraphPage, edgeIndex: number): Road {
  const roadIndex = page.roadIndexes[edgeIndex];
  return (page.roads[roadIndex] ??= {
    flags: page.roadFlags[roadIndex],
    rank: page.roadRanks[roadIndex],
    pace: page.roadPaces[roadIndex],
    limitKmh: page.roadLimitsKmh[roadIndex],
    nameId: page.roadNameIds[roadIndex],
    refId: page.roadRefIds[roadIndex],
    destinationId: page.roadDestinationIds[roadIndex],
    lanesId: page.roadLanesIds[roadIndex],
  });
}
