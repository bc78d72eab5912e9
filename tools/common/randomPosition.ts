import type {LatLon} from '@types';
import {offsetPosition} from '@utils/geo';

/** A position drawn uniformly from the disc around `center`. `random` returns a value in [0, 1). */
export function getRandomPosition(center: LatLon, radiusM: number, random: () => number): LatLon {
  return offsetPosition(center, random() * 360, Math.sqrt(random()) * radiusM);
}
