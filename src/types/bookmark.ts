import type {LatLon} from './geo';

export interface Bookmark extends LatLon {
  id: string;
  name: string;
  note: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}
