import type {LatLon} from '@types';

export type LocationLink =
  | {type: 'position'; position: LatLon; label?: string}
  | {type: 'query'; query: string; biasPosition?: LatLon};

// PLACEHOLDER: the parser follows.
export function parseLocationLink(_link: string): LocationLink | null {
  return null;
}
