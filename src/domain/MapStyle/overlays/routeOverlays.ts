import type {FilterSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Feature} from 'geojson';

import type {MapOverlayLayer} from '@services';
import type {LatLon} from '@types';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

import {hasKind, interpolateByZoom, mapStops, ROUND_LINE, type ZoomStops} from '../expressions';
import {createCollection, createLines, createPoint, type Overlay} from './overlay';

const SEGMENTS_PER_CHUNK = 32;
const ARROW_ARM_M = 28;
const ARROW_MIN_ZOOM = 14.5;
const ROUTE_WIDTHS: ZoomStops = {4: 3.5, 12: 6, 15: 8, 17: 15, 19: 22};

function createLineLayer(
  id: string,
  color: string,
  getWidth: (routeWidth: number) => number,
): MapOverlayLayer {
  const widths = mapStops(ROUTE_WIDTHS, getWidth);
  return {
    id,
    type: 'line',
    layout: ROUND_LINE,
    paint: {'line-color': color, 'line-width': interpolateByZoom(widths)},
  };
}

function getCasingWidth(routeWidth: number): number {
  return routeWidth * 1.15 + 2;
}

function createChunks(polyline: readonly LatLon[]): Feature[] {
  const chunkCount = Math.ceil((polyline.length - 1) / SEGMENTS_PER_CHUNK);
  return Array.from({length: chunkCount}).flatMap((_, chunkIndex) => {
    const start = chunkIndex * SEGMENTS_PER_CHUNK;
    return createLines(polyline.slice(start, start + SEGMENTS_PER_CHUNK + 1), {chunkIndex});
  });
}

function createDrivenOverlay(id: string, data: Overlay['data'], chunkCount: number): Overlay {
  const filter: FilterSpecification = ['<', ['get', 'chunkIndex'], chunkCount];
  return {
    id,
    slot: 'progress',
    data,
    createLayers: ({extras}) => [
      {...createLineLayer('line', extras.routeTravelled, getCasingWidth), filter},
    ],
  };
}

function createArrowOverlay(shaft: LatLon[], bearingDeg: number): Overlay {
  const head = createPoint(shaft[shaft.length - 1], {kind: 'head', bearingDeg});
  const headLayer: MapOverlayLayer = {
    id: 'head',
    type: 'symbol',
    filter: hasKind('head'),
    layout: {
      'icon-image': 'maneuver-head',
      'icon-size': interpolateByZoom(mapStops(ROUTE_WIDTHS, width => width / 15)),
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
    },
  };
  return {
    id: 'maneuver',
    slot: 'arrow',
    data: createCollection([...createLines(shaft), head]),
    createLayers: ({extras}) =>
      [
        createLineLayer('casing', extras.routeCasing, width => width * 0.5 + 3),
        headLayer,
        createLineLayer('shaft', '#FFFFFF', width => width * 0.5),
      ].map(layer => ({...layer, minzoom: ARROW_MIN_ZOOM})),
  };
}

/** The overlays of one route, whose `polyline` has two or more points. Create it once per route. */
export function createRouteLine(polyline: readonly LatLon[]) {
  const distancesM = getCumulativeDistancesM(polyline);
  const locateOffset = (offsetM: number) => locateAlongPolyline(polyline, distancesM, offsetM);
  let chunks: Overlay['data'] | undefined;

  const overlay: Overlay = {
    id: 'route',
    slot: 'line',
    data: createCollection(createLines(polyline)),
    createLayers: ({extras}) => [
      createLineLayer('casing', extras.routeCasing, getCasingWidth),
      createLineLayer('line', extras.route, width => width),
    ],
  };

  /**
   * Greys the first `drivenM` of the route. A filter selects the whole chunks, so only the current
   * chunk's points are sent again. A line gradient cannot do this: MapLibre Native samples it at
   * 256 steps, which is 12 km a step on a 3,000 km route.
   */
  function getDrivenOverlays(drivenM: number): Overlay[] {
    chunks ??= createCollection(createChunks(polyline));
    const {position, segmentIndex} = locateOffset(drivenM);
    const chunkIndex = Math.floor(segmentIndex / SEGMENTS_PER_CHUNK);
    const tail = [...polyline.slice(chunkIndex * SEGMENTS_PER_CHUNK, segmentIndex + 1), position];
    return [
      createDrivenOverlay('driven', chunks, chunkIndex),
      createDrivenOverlay('drivenTail', createCollection(createLines(tail, {chunkIndex: 0})), 1),
    ];
  }

  /** A white arrow along the route, through the manoeuvre that is `offsetM` from its start. */
  function getManeuverOverlay(offsetM: number): Overlay {
    const start = locateOffset(offsetM - ARROW_ARM_M);
    const end = locateOffset(offsetM + ARROW_ARM_M);
    const corners = polyline.slice(start.segmentIndex + 1, end.segmentIndex + 1);
    return createArrowOverlay([start.position, ...corners, end.position], end.bearingDeg);
  }

  return {overlay, getDrivenOverlays, getManeuverOverlay};
}

/** Dotted lines for stretches with no road, such as from a pin to the nearest street. */
export function createGapOverlay(gaps: readonly (readonly LatLon[])[]): Overlay {
  return {
    id: 'gaps',
    slot: 'area',
    data: createCollection(gaps.flatMap(gap => createLines(gap))),
    createLayers: ({extras}) => [
      {
        id: 'line',
        type: 'line',
        layout: ROUND_LINE,
        paint: {'line-color': extras.route, 'line-width': 4, 'line-dasharray': [0.6, 1.8]},
      },
    ],
  };
}
