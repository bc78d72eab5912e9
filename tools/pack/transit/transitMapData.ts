import type {LatLon} from '@types';

type TransitMapMode = 'subway' | 'rail';

export interface TransitMapLine {
  ref: string;
  name: string;
  /** "#RRGGBB". */
  color: string;
  mode: TransitMapMode;
  /** The OSM ways of the track. Repeated IDs, and IDs missing from the data, are ignored. */
  wayIds: number[];
}

export interface TransitMapStation extends LatLon {
  name: string;
  mode: TransitMapMode;
  lineRefs: string[];
  /** The colour of the first line. */
  color: string;
}

/** What the transit stage derives for the tiles, so that the map and the planner agree. */
export interface TransitMapData {
  lines: TransitMapLine[];
  stations: TransitMapStation[];
}
