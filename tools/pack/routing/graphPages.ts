import {encodeColumnPage} from '@infra/routing/columnPage';
import {
  decodeRoutingPosition,
  EDGE_INDEX_BITS,
  EDGE_INDEX_MASK,
  EDGES_PER_SHAPE_GROUP,
  encodeZigzag,
  GRAPH_COLUMNS,
  NODE_INDEX_BITS,
  NODE_INDEX_MASK,
  NODES_PER_BLOCK,
  NODES_PER_PAGE,
  SHAPE_COLUMNS,
} from '@infra/routing/routingFormat';
import type {Bounds} from '@types';
import {getBounds} from '@utils/geo';

import {getRow} from '../osm/typedArrays';
import type {GridPoint} from './graphNodes';
import {IndexTable} from './IndexTable';
import type {EdgePath} from './restrictions';
import {getEdgeRoad, type RoadGraph} from './roadGraph';

function listRange(start: number, end: number): number[] {
  return Array.from({length: end - start}, (_, index) => start + index);
}

export function countPages(nodeCount: number): number {
  return Math.ceil(nodeCount / NODES_PER_PAGE);
}

export function listPageNodes(pageIndex: number, nodeCount: number): number[] {
  const firstNode = pageIndex * NODES_PER_PAGE;
  return listRange(firstNode, Math.min(firstNode + NODES_PER_PAGE, nodeCount));
}

/** Lists the edges that leave the nodes of a page or a block. */
function listGroupEdges({firstEdges, nodeCount}: RoadGraph, index: number, groupSize: number) {
  const endNode = Math.min((index + 1) * groupSize, nodeCount);
  return listRange(firstEdges[index * groupSize], firstEdges[endNode]);
}

export function encodeHeads(pageIndex: number, nodes: number[]) {
  const foreignNodes = new IndexTable<number>();
  const heads = nodes.map(node =>
    node >> NODE_INDEX_BITS === pageIndex
      ? node & NODE_INDEX_MASK
      : NODES_PER_PAGE + foreignNodes.addValue(node),
  );
  return {heads, foreignNodes: foreignNodes.values};
}

function getEdgeId({heads, twins, firstEdges}: RoadGraph, edge: number): number {
  const pageIndex = heads[twins[edge]] >> NODE_INDEX_BITS;
  return (pageIndex << EDGE_INDEX_BITS) | (edge - firstEdges[pageIndex * NODES_PER_PAGE]);
}

function encodeNodes(graph: RoadGraph, nodes: number[]) {
  const originX = Math.min(...nodes.map(node => graph.xs[node]));
  const originY = Math.min(...nodes.map(node => graph.ys[node]));
  return {
    origin: [originX, originY],
    nodeXs: nodes.map(node => graph.xs[node] - originX),
    nodeYs: nodes.map(node => graph.ys[node] - originY),
    nodeKinds: nodes.map(node => graph.nodeKinds[node]),
    firstEdges: [0, ...nodes.map(node => graph.firstEdges[node + 1] - graph.firstEdges[nodes[0]])],
  };
}

function encodeRoads(graph: RoadGraph, edges: number[]) {
  const distinctEdges = new IndexTable<number>();
  const roadIndexes = edges.map(edge =>
    distinctEdges.addValue(edge, graph.flags[edge] * graph.roads.length + graph.roadIndexes[edge]),
  );
  const roads = distinctEdges.values.map(edge => getEdgeRoad(graph, edge));
  return {
    roadIndexes,
    roadFlags: roads.map(road => road.flags),
    roadRanks: roads.map(road => road.rank),
    roadPaces: roads.map(road => road.pace),
    roadLimitsKmh: roads.map(road => road.limitKmh),
    roadNameIds: roads.map(road => road.nameId),
    roadRefIds: roads.map(road => road.refId),
    roadDestinationIds: roads.map(road => road.destinationId),
    roadLanesIds: roads.map(road => road.lanesId),
  };
}

export function* encodeGraphPages(graph: RoadGraph, forbiddenPaths: EdgePath[]) {
  const restrictionsByPage = Array.from({length: countPages(graph.nodeCount)}, (): number[] => []);
  for (const path of forbiddenPaths) {
    const pageIndex = graph.heads[path[0]] >> NODE_INDEX_BITS;
    restrictionsByPage[pageIndex].push(path.length, ...path.map(edge => getEdgeId(graph, edge)));
  }
  for (const [pageIndex, restrictions] of restrictionsByPage.entries()) {
    const edges = listGroupEdges(graph, pageIndex, NODES_PER_PAGE);
    if (edges.length > EDGE_INDEX_MASK) {
      throw new Error(
        `page ${pageIndex} has ${edges.length} edges; the maximum is ${EDGE_INDEX_MASK}`,
      );
    }
    const heads = edges.map(edge => graph.heads[edge]);
    yield encodeColumnPage(GRAPH_COLUMNS, {
      ...encodeNodes(graph, listPageNodes(pageIndex, graph.nodeCount)),
      ...encodeHeads(pageIndex, heads),
      ...encodeRoads(graph, edges),
      twinSlots: edges.map(edge => graph.twins[edge] - graph.firstEdges[graph.heads[edge]]),
      lengthsDm: edges.map(edge => graph.lengthsDm[edge]),
      bearings: edges.map(edge => graph.bearings[edge]),
      restrictions,
    });
  }
}

/** Returns the edge's tail, the points stored with it, and its head. */
function getStoredLine(graph: RoadGraph, edge: number): GridPoint[] {
  const getNodePoint = (node: number) => ({x: graph.xs[node], y: graph.ys[node]});
  const coordinates = getRow(graph.shapes, graph.shapeRows[edge]);
  const line = [getNodePoint(graph.heads[graph.twins[edge]])];
  for (let index = 0; index < coordinates.length; index += 2) {
    line.push({x: coordinates[index], y: coordinates[index + 1]});
  }
  return [...line, getNodePoint(graph.heads[edge])];
}

export function* encodeShapePages(graph: RoadGraph): Generator<Uint8Array> {
  for (let pageIndex = 0; pageIndex < countPages(graph.nodeCount); pageIndex++) {
    const firstPoints = [];
    const pointCounts = [];
    const deltaXs = [];
    const deltaYs = [];
    for (const edge of listGroupEdges(graph, pageIndex, NODES_PER_PAGE)) {
      if (pointCounts.length % EDGES_PER_SHAPE_GROUP === 0) {
        firstPoints.push(deltaXs.length);
      }
      const line = getStoredLine(graph, edge);
      for (let index = 1; index < line.length - 1; index++) {
        deltaXs.push(encodeZigzag(line[index].x - line[index - 1].x));
        deltaYs.push(encodeZigzag(line[index].y - line[index - 1].y));
      }
      pointCounts.push(line.length - 2);
    }
    yield encodeColumnPage(SHAPE_COLUMNS, {firstPoints, pointCounts, deltaXs, deltaYs});
  }
}

/** Yields the bounds of each block that has an edge. */
export function* iterateBlocks(graph: RoadGraph): Generator<Bounds & {id: number}> {
  for (let id = 0; id * NODES_PER_BLOCK < graph.nodeCount; id++) {
    const points = listGroupEdges(graph, id, NODES_PER_BLOCK)
      .filter(edge => edge < graph.twins[edge])
      .flatMap(edge => getStoredLine(graph, edge));
    if (points.length > 0) {
      yield {id, ...getBounds(points.map(({x, y}) => decodeRoutingPosition(x, y)))};
    }
  }
}
