import type {CellSet, CellSetId} from '@infra/routing/cellSet';
import type {NodeKind, Road} from '@infra/routing/road';
import {
  type BlobTable,
  decodeRoutingPosition,
  decodeZigzag,
  DEGREES_PER_BEARING_UNIT,
  EDGE_INDEX_BITS,
  EDGE_INDEX_MASK,
  NODE_INDEX_BITS,
  NODE_INDEX_MASK,
  NODES_PER_BLOCK,
} from '@infra/routing/routingFormat';
import type {PackDatabase} from '@services';
import type {Bounds, LatLon} from '@types';

import {
  decodeGraphPage,
  decodeHierarchyPage,
  decodeShapePage,
  getFirstPoint,
  getHead,
  getRoad,
  type GraphPage,
  type HierarchyPage,
  type ShapePage,
} from './pages';

/** Mapping the file saves a system call and a copy for every 4 KB of a page. */
const MEMORY_MAP_BYTES = 256 * 1024 * 1024;

export interface EdgeStart {
  road: Road;
  startBearingDeg: number;
}

export interface Edge extends EdgeStart {
  id: number;
  twinId: number;
  tail: number;
  head: number;
  lengthDm: number;
  endBearingDeg: number;
}

interface Block extends Bounds {
  id: number;
}

function readBlob(database: PackDatabase, table: BlobTable, id: number): ArrayBuffer {
  const blob = database.selectBlob(`SELECT data FROM ${table} WHERE id = ?`, [id]);
  if (!blob) {
    throw new Error(`${table} has no row with id ${id}`);
  }
  return blob;
}

function createPageLoader<Page>(
  database: PackDatabase,
  table: BlobTable,
  decodePage: (buffer: ArrayBuffer, pageIndex: number) => Page,
): (pageIndex: number) => Page {
  const pages = new Map<number, Page>();
  return pageIndex => {
    let page = pages.get(pageIndex);
    if (page === undefined) {
      page = decodePage(readBlob(database, table, pageIndex), pageIndex);
      pages.set(pageIndex, page);
    }
    return page;
  };
}

/** Reads routing.sqlite for one request. It keeps each page that it reads until it is dropped. */
export class GraphReader {
  readonly getGraphPage: (pageIndex: number) => GraphPage;
  readonly getHierarchyPage: (pageIndex: number) => HierarchyPage;
  private readonly getShapePage: (pageIndex: number) => ShapePage;
  private readonly database: PackDatabase;

  constructor(database: PackDatabase) {
    database.selectRows(`PRAGMA mmap_size = ${MEMORY_MAP_BYTES}`);
    this.database = database;
    this.getGraphPage = createPageLoader(database, 'graph_pages', decodeGraphPage);
    this.getHierarchyPage = createPageLoader(database, 'hierarchy_pages', decodeHierarchyPage);
    this.getShapePage = createPageLoader(database, 'shape_pages', decodeShapePage);
  }

  getNodeKind(node: number): NodeKind {
    return this.getGraphPage(node >> NODE_INDEX_BITS).nodeKinds[node & NODE_INDEX_MASK];
  }

  getNodePosition(node: number): LatLon {
    const {origin, nodeXs, nodeYs} = this.getGraphPage(node >> NODE_INDEX_BITS);
    const index = node & NODE_INDEX_MASK;
    return decodeRoutingPosition(origin[0] + nodeXs[index], origin[1] + nodeYs[index]);
  }

  getBlockNodes(blockId: number): number[] {
    const firstNode = blockId * NODES_PER_BLOCK;
    const {nodeKinds} = this.getGraphPage(firstNode >> NODE_INDEX_BITS);
    const length = Math.min(NODES_PER_BLOCK, nodeKinds.length - (firstNode & NODE_INDEX_MASK));
    return Array.from({length}, (_, index) => firstNode + index);
  }

  /** Returns the IDs of the edges that leave `node`. */
  getEdgeIds(node: number): number[] {
    const {index: pageIndex, firstEdges} = this.getGraphPage(node >> NODE_INDEX_BITS);
    const nodeIndex = node & NODE_INDEX_MASK;
    const endIndex = firstEdges[nodeIndex + 1];
    const edgeIds = [];
    for (let edgeIndex = firstEdges[nodeIndex]; edgeIndex < endIndex; edgeIndex++) {
      edgeIds.push((pageIndex << EDGE_INDEX_BITS) | edgeIndex);
    }
    return edgeIds;
  }

  /** Unlike `getEdge`, this never reads the page of the edge's head. */
  getEdgeStart(id: number): EdgeStart {
    const page = this.getGraphPage(id >> EDGE_INDEX_BITS);
    const edgeIndex = id & EDGE_INDEX_MASK;
    return {
      road: getRoad(page, edgeIndex),
      startBearingDeg: page.bearings[edgeIndex] * DEGREES_PER_BEARING_UNIT,
    };
  }

  getEdgeLengthDm(id: number): number {
    return this.getGraphPage(id >> EDGE_INDEX_BITS).lengthsDm[id & EDGE_INDEX_MASK];
  }

  getEdge(id: number): Edge {
    const page = this.getGraphPage(id >> EDGE_INDEX_BITS);
    const edgeIndex = id & EDGE_INDEX_MASK;
    const head = getHead(page, edgeIndex);
    const headPage = this.getGraphPage(head >> NODE_INDEX_BITS);
    const twinIndex = headPage.firstEdges[head & NODE_INDEX_MASK] + page.twinSlots[edgeIndex];
    return {
      id,
      twinId: (headPage.index << EDGE_INDEX_BITS) | twinIndex,
      tail: getHead(headPage, twinIndex),
      head,
      road: getRoad(page, edgeIndex),
      lengthDm: page.lengthsDm[edgeIndex],
      startBearingDeg: page.bearings[edgeIndex] * DEGREES_PER_BEARING_UNIT,
      endBearingDeg: (headPage.bearings[twinIndex] * DEGREES_PER_BEARING_UNIT + 180) % 360,
    };
  }

  /** Returns the edge's line from its tail to its head. */
  getEdgeShape({id, twinId, tail, head}: Edge): LatLon[] {
    return id < twinId
      ? this.readShape(id, tail, head)
      : this.readShape(twinId, head, tail).reverse();
  }

  findBlocks({west, east, south, north}: Bounds): Block[] {
    return this.database.selectRows<Block>(
      'SELECT * FROM blocks WHERE east >= ? AND west <= ? AND north >= ? AND south <= ?',
      [west, east, south, north],
    );
  }

  readTexts(textIds: Iterable<number>): Map<number, string> {
    const rows = this.database.selectRows<{id: number; text: string}>(
      'SELECT id, text FROM texts WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify([...textIds])],
    );
    return new Map(rows.map(({id, text}) => [id, text]));
  }

  readCellSet(id: CellSetId): CellSet {
    return new Uint32Array(readBlob(this.database, 'cell_sets', id));
  }

  private readShape(edgeId: number, tail: number, head: number): LatLon[] {
    const pageIndex = edgeId >> EDGE_INDEX_BITS;
    const edgeIndex = edgeId & EDGE_INDEX_MASK;
    const {origin, nodeXs, nodeYs} = this.getGraphPage(pageIndex);
    const shapePage = this.getShapePage(pageIndex);
    const {pointCounts, deltaXs, deltaYs} = shapePage;
    let x = origin[0] + nodeXs[tail & NODE_INDEX_MASK];
    let y = origin[1] + nodeYs[tail & NODE_INDEX_MASK];
    const shape = [decodeRoutingPosition(x, y)];
    const firstIndex = getFirstPoint(shapePage, edgeIndex);
    const endIndex = firstIndex + pointCounts[edgeIndex];
    for (let index = firstIndex; index < endIndex; index++) {
      x += decodeZigzag(deltaXs[index]);
      y += decodeZigzag(deltaYs[index]);
      shape.push(decodeRoutingPosition(x, y));
    }
    shape.push(this.getNodePosition(head));
    return shape;
  }
}
