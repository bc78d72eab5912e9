import type {LatLon} from './geo';

export type TransitMode = 'subway' | 'rail';

export interface TransitCity {
  id: string;
  name: string;
  /** ISO 8601, or null when the city is not cached. */
  fetchedAt: string | null;
}

/** One branch of a line, in one direction. */
export interface TransitRoute {
  /** The terminus, as signs name it: "Bosques (vía Quilmes)". */
  headsign: string;
  /** In order of travel. */
  stationIds: string[];
}

export interface TransitLine {
  id: string;
  cityId: string;
  /** The text of the line's badge: "D", "LM". */
  ref: string;
  /** The refs of branches that have their own. */
  altRefs: string[];
  /** In Spanish: "Línea D", "Tren de la Costa". */
  name: string;
  /** "#RRGGBB". */
  color: string;
  mode: TransitMode;
  routes: TransitRoute[];
}

export interface Station extends LatLon {
  id: string;
  name: string;
  lineIds: string[];
  /** Index among the stations of its first line. */
  seq: number;
}

/** The shape of the track between two consecutive stops. It serves both directions. */
export interface TransitTrack {
  fromId: string;
  toId: string;
  /** Excludes the two stations. */
  positions: LatLon[];
}

export interface TransitTopology {
  lines: TransitLine[];
  stations: Station[];
  /** Disjoint sets of IDs of stations that are connected on foot. */
  interchanges: string[][];
  /** Omits straight and unmapped tracks. */
  tracks: TransitTrack[];
}

/** In points at zoom 1, with y pointing down. */
export interface SchematicPoint {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export interface SchematicBox extends SchematicPoint {
  width: number;
  height: number;
}

export interface SchematicLabel extends SchematicBox {
  rows: string[];
  anchor: 'start' | 'middle' | 'end';
}

/** One station, or all the stations of an interchange. */
export interface SchematicNode extends SchematicPoint {
  kind: 'stop' | 'terminus' | 'interchange';
  stationIds: string[];
  label: SchematicLabel;
}

export interface SchematicBadge extends SchematicPoint {
  lineId: string;
}

export interface SchematicPath {
  lineId: string;
  points: SchematicPoint[];
}

/** The diagram of a city's lines of one mode. */
export interface Schematic {
  mode: TransitMode;
  bounds: SchematicBox;
  /** The centre of the first view. */
  focus: SchematicPoint;
  paths: SchematicPath[];
  nodes: SchematicNode[];
  badges: SchematicBadge[];
}

/** The content of a city's transit file. */
export interface TransitNetwork extends TransitTopology {
  id: string;
  name: string;
  schematics: Schematic[];
}
