import type {LatLon, Place} from '@types';

import type {PlaceList} from '../screenParams';

export interface PlaceListProps {
  /** The position that distances are measured from. Null hides them. */
  origin: LatLon | null;
  /** `pins` are the results that stay on the map around `place`. */
  onOpenPlace(place: Place, pins?: PlaceList): void;
}
