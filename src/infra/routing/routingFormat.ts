// The layout of routing.sqlite, shared by the builder and the app. See docs/routing.md.
import type {LatLon} from '@types';

export const ROUTING_SCHEMA = `
  CREATE TABLE graph_pages (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE shape_pages (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE hierarchy_pages (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE cell_sets (id INTEGER PRIMARY KEY, data BLOB NOT NULL);
  CREATE TABLE texts (id INTEGER PRIMARY KEY, text TEXT NOT NULL);
  CREATE VIRTUAL TABLE blocks USING rtree(id, west, east, south, north);
`;

export type BlobTable = 'graph_pages' | 'shape_pages' | 'hierarchy_pages' | 'cell_sets';

/** A node ID is `pageIndex << NODE_INDEX_BITS | nodeIndex`. */
export const NODE_INDEX_BITS = 10;
export const NODES_PER_PAGE = 1 << NODE_INDEX_BITS;
export const NODE_INDEX_MASK = NODES_PER_PAGE - 1;

/** An edge ID is `pageIndex << EDGE_INDEX_BITS | edgeIndex`, in the page of the edge's tail. */
export const EDGE_INDEX_BITS = 16;
export const EDGE_INDEX_MASK = (1 << EDGE_INDEX_BITS) - 1;

/** A block bounds the edges that lead from its nodes to a node with an equal or higher ID. */
export const NODES_PER_BLOCK = 32;

/** Coordinates count units of about half a metre from 180° W, 90° S. */
export const UNITS_PER_DEGREE = 200_000;
export const X_OFFSET = 180 * UNITS_PER_DEGREE;
export const Y_OFFSET = 90 * UNITS_PER_DEGREE;

export const DEGREES_PER_BEARING_UNIT = 2;
export const DECIMETERS_PER_METER = 10;

/**
 * Every road is two opposite edges, called twins, whatever its `oneway`. A head below
 * `NODES_PER_PAGE` is a node index in the page; the higher values index `foreignNodes`.
 */
export const GRAPH_COLUMNS = [
  /** The x and y that `nodeXs` and `nodeYs` are relative to. */
  'origin',
  'nodeXs',
  'nodeYs',
  'nodeKinds',
  'firstEdges',
  'foreignNodes',
  'heads',
  /** The index of the twin among the edges of the head. */
  'twinSlots',
  'lengthsDm',
  'bearings',
  'roadIndexes',
  'roadFlags',
  'roadRanks',
  'roadPaces',
  'roadLimitsKmh',
  'roadNameIds',
  'roadRefIds',
  'roadDestinationIds',
  'roadLanesIds',
  /** Forbidden paths whose first edge ends in this page: an edge count, then the edge IDs. */
  'restrictions',
] as const;

/**
 * The points between an edge's nodes, as zigzag deltas. Only the lower of two twins stores them.
 * `firstPoints` has an entry for each `EDGES_PER_SHAPE_GROUP` edges, and `pointCounts` for each edge.
 */
export const SHAPE_COLUMNS = ['firstPoints', 'pointCounts', 'deltaXs', 'deltaYs'] as const;
export const EDGES_PER_SHAPE_GROUP = 16;

/** For each node, its arcs to and from the nodes that were contracted after it. */
export const HIERARCHY_COLUMNS = [
  'firstArcs',
  'foreignNodes',
  'heads',
  'costs',
  'maskIndexes',
  'masks',
] as const;

/**
 * One car profile for each combination of avoid options. In an arc's mask, bit `profileIndex`
 * marks travel to the head, and bit `profileIndex + CAR_PROFILE_COUNT` travel from it.
 */
export const CAR_PROFILE_COUNT = 8;

export function decodeRoutingPosition(x: number, y: number): LatLon {
  return {lat: (y - Y_OFFSET) / UNITS_PER_DEGREE, lon: (x - X_OFFSET) / UNITS_PER_DEGREE};
}

export function encodeZigzag(value: number): number {
  return (value << 1) ^ (value >> 31);
}

export function decodeZigzag(value: number): number {
  return (value >>> 1) ^ -(value & 1);
}
