import type {LatLon} from '@types';
import {interpolatePosition, projectOntoSegment} from '@utils/geo';

/** Finds the point of a street's geometry that is nearest to `point`. */
export function projectOntoLines(
  point: LatLon,
  lines: readonly LatLon[][],
): {position: LatLon; distanceM: number} {
  let nearest = {position: point, distanceM: Infinity};
  for (const line of lines) {
    for (let index = 1; index < line.length; index++) {
      const {fraction, distanceM} = projectOntoSegment(point, line[index - 1], line[index]);
      if (distanceM < nearest.distanceM) {
        nearest = {
          position: interpolatePosition(line[index - 1], line[index], fraction),
          distanceM,
        };
      }
    }
  }
  return nearest;
}
