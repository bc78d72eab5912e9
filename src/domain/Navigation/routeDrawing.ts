import type {Route} from '@types';
import {getAngleDifferenceDeg, getBearingDeg, getBounds} from '@utils/geo';

import type {Marker} from '../MapStyle/overlays/markerOverlay';
import {createGapOverlay, createRouteLine} from '../MapStyle/overlays/routeOverlays';
import {locateOnRoute} from './indexedRoute';
import type {IndexedRoute} from './navigationTypes';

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

/** A bubble halfway along the route, on the side that it bends towards, so that it covers no line. */
export function createMidpointMarker(indexedRoute: IndexedRoute, label: string): Marker {
  const {from, to} = indexedRoute.route;
  const {position} = locateOnRoute(indexedRoute, indexedRoute.lengthM / 2);
  const chordDeg = getBearingDeg(from, to);
  const bendsRight = getAngleDifferenceDeg(chordDeg, getBearingDeg(from, position)) > 0;
  return {
    kind: 'primaryBubble',
    position,
    label,
    labelBearingDeg: chordDeg + (bendsRight ? 90 : -90),
  };
}
