import type {LatLon, Place} from '@types';

export interface PlaceListProps {
  /** The position that distances are measured from. Null hides them. */
  origin: LatLon | null;
  onOpenPlace(place: Place): void;
}
