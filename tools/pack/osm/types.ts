import type {LatLon} from '@types';

export type OsmTags = Record<string, string | undefined>;
export type OsmElementType = 'node' | 'way' | 'relation';

export interface OsmMember {
  type: OsmElementType;
  ref: number;
  role: string;
}

export interface NodeElement extends LatLon {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface WayElement {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface RelationElement {
  type: 'relation';
  id: number;
  members: OsmMember[];
  tags?: OsmTags;
}

/** An element as a PBF file holds it. */
export type OsmElement = NodeElement | WayElement | RelationElement;

export interface OsmNode extends LatLon {
  type: 'node';
  id: number;
  /** Index in `OsmData.nodes`. */
  nodeIndex: number;
  tags: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  /** Two or more indexes in `OsmData.nodes`. A view of shared memory, which must not be changed. */
  nodeIndexes: Uint32Array;
  tags: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  /** Includes the members that are missing from the data. */
  members: OsmMember[];
  tags: OsmTags;
}

/** A closed list of [lon, lat]. */
export type Ring = number[][];
/** An outer ring followed by its holes. */
export type Polygon = Ring[];

export interface OsmArea {
  /** The type of the element that the area was assembled from. */
  type: 'way' | 'relation';
  id: number;
  /** GeoJSON MultiPolygon coordinates, with at least one polygon and any winding order. */
  polygons: Polygon[];
  tags: OsmTags;
}

/** Row `index` is `values[offsets[index]]` up to `values[offsets[index + 1]]`. */
export interface JaggedArray<Values> {
  offsets: Uint32Array;
  values: Values;
}

export interface ElementTable {
  /** Ascending and unique. */
  ids: Float64Array;
  /** For each ID, its row in the table's jagged arrays. */
  rowIndexes: Uint32Array;
  /** Alternating key and value indexes in `OsmData.strings`. */
  tags: JaggedArray<Uint32Array>;
}

/** Every input element, in shared memory: passing it to a worker copies nothing. */
export interface OsmData {
  /** UTF-8. */
  strings: JaggedArray<Uint8Array>;
  /** In ascending order of ID. Coordinates are in units of 1e-7 degree. */
  nodes: {ids: Float64Array; latsE7: Int32Array; lonsE7: Int32Array};
  taggedNodes: ElementTable;
  ways: ElementTable & {nodeIndexes: JaggedArray<Uint32Array>};
  /** A member is three values: type and role as string indexes, then ref. */
  relations: ElementTable & {members: JaggedArray<Float64Array>};
}
