import type {Route} from '@types';
import {getBounds} from '@utils/geo';

import {createGapOverlay, createRouteLine} from '../MapStyle/overlays/routeOverlays';

const MIN_VISIBLE_GAP_M = 10;

/** What the map needs to show a route. It reads every point, so create it once per route. */
export function createRouteDrawing({polyline, gaps}: Route) {
  const visibleGaps = gaps.filter(gap => gap.distanceM >= MIN_VISIBLE_GAP_M);
  return {
    line: createRouteLine(polyline),
    gapOverlay: createGapOverlay(visibleGaps.map(({road, pin}) => [road, pin])),
    bounds: getBounds(polyline.concat(gaps.map(({pin}) => pin))),
  };
}
