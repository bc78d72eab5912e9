import type {Facet} from '@infra/search/indexTags';
import type {EntryDetails} from '@infra/search/searchFormat';
import type {Category, LatLon, PlaceCategory} from '@types';

import type {OsmTags, Polygon} from '../osm/types';

/** An OSM element of any geometry, reduced to a point. */
export interface Feature {
  tags: OsmTags;
  position: LatLon;
  /** That of a circle with the same area; 0 for a node. */
  radiusM: number;
  polygons?: Polygon[];
}

/** A province, department, settlement, neighbourhood or island. */
export interface Area extends Feature {
  id: number;
  name: string;
  altNames: string[];
  category: PlaceCategory | 'department';
}

/** The areas that a position lies in. */
export interface Region {
  id: number;
  neighbourhood?: Area;
  locality?: Area;
  department?: Area;
  province?: Area;
}

export interface Entry {
  /** Assigned once all entries are sorted by importance. */
  id: number;
  name: string;
  altNames: string[];
  category: Category;
  importance: number;
  position: LatLon;
  radiusM: number;
  region: Region;
  facets?: Facet[];
  details?: EntryDetails;
  brand?: string;
}

/** The columns of `address_ranges` after `street_id`. */
export type AddressRange = [
  fromNumber: number,
  span: number,
  step: number,
  lat: number,
  lon: number,
  latDelta: number,
  lonDelta: number,
  regionId: number | null,
];

/** The ways of one name in one locality. */
export interface Street extends Entry {
  nodeIndexes: Uint32Array;
  lines: LatLon[][];
  regions: Set<Region>;
  addressRanges: AddressRange[];
}
