import type {Category} from './category';
import type {LatLon} from './geo';

export type PlaceKind = 'address' | 'place' | 'poi' | 'station' | 'bookmark';

/** A subway or rail line that serves a station, as its badge shows it. */
export interface StationLine {
  ref: string;
  name: string;
  /** `#RRGGBB`. */
  color: string;
  mode: 'subway' | 'rail';
}

/** Anything the Place sheet can show. It holds no pack row ID, so it stays valid across packs. */
export interface Place extends LatLon {
  name: string;
  kind: PlaceKind;
  category: Category;
  neighbourhood?: string;
  locality?: string;
  province?: string;
  /** True when the position is that of the street or road, not of the requested number. */
  isApproximate?: boolean;
  address?: string;
  openingHours?: string;
  phone?: string;
  website?: string;
  /** Stations only. */
  lines?: StationLine[];
}
