import type {LatLon} from '@types';

/** "-34.60370, -58.38160" in every language, which is the form that other apps accept. */
export function formatCoordinates({lat, lon}: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
