import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Feature} from 'geojson';

import type {MapOverlayLayer} from '@services';
import {darkColors, lightColors} from '@theme/colors';
import type {Bounds, Category, LatLon} from '@types';
import {getCompassPoint} from '@utils/compassPoint';
import {getBounds} from '@utils/geo';

import {hasKind} from '../expressions';
import type {MapFlavor} from '../flavor';
import {getPinSpriteName} from '../sprites';
import {createCollection, createPoint, type Overlay, OVERLAY_FONT} from './overlay';

type MarkerShape =
  /** A start or a station. `color` defaults to the primary blue. */
  | {kind: 'ring'; color?: string}
  | {kind: 'stop'; number: number}
  | {kind: 'destination'}
  | {kind: 'place'; category: Category}
  /** Only the label, on a neutral or a blue bubble. */
  | {kind: 'bubble' | 'primaryBubble'};

export type Marker = MarkerShape & {
  position: LatLon;
  label?: string;
  /** The direction from `position` to the label, on a map with north up. */
  labelBearingDeg?: number;
};

const MAX_LABEL_LENGTH = 28;
/** A longer label wraps, so that it fits in half of a narrow screen. */
const MAX_LABEL_WIDTH_EM = 12;
const LABEL_OFFSET_EM = 1.6;
const PIN_HEAD_OFFSET_EM = 3.6;
const ANCHORS_BY_DIRECTION = {
  north: 'bottom',
  northEast: 'bottom-left',
  east: 'left',
  southEast: 'top-left',
  south: 'top',
  southWest: 'top-right',
  west: 'right',
  northWest: 'bottom-right',
};

function createShapeFeatures(marker: Marker): Feature[] {
  const {position} = marker;
  switch (marker.kind) {
    case 'ring':
      return [createPoint(position, {kind: 'ring', color: marker.color ?? lightColors.primary})];
    case 'stop':
      return [createPoint(position, {kind: 'stop', label: String(marker.number)})];
    case 'destination':
      return [createPoint(position, {kind: 'pin', sprite: 'pin-destination'})];
    case 'place':
      return [createPoint(position, {kind: 'pin', sprite: getPinSpriteName(marker.category)})];
    default:
      return [];
  }
}

/**
 * By default, a label extends horizontally towards `middle`, which keeps it on screen, and vertically away
 * from it, which keeps it off the line between the markers.
 */
function getLabelPlacement({kind, position, labelBearingDeg}: Marker, middle: LatLon) {
  if (labelBearingDeg !== undefined) {
    return {
      anchor: ANCHORS_BY_DIRECTION[getCompassPoint(labelBearingDeg)],
      offsetEm: LABEL_OFFSET_EM,
    };
  }
  const isPin = kind === 'destination' || kind === 'place';
  if (position.lon === middle.lon) {
    return {anchor: isPin ? 'top' : 'bottom', offsetEm: LABEL_OFFSET_EM};
  }
  const isAbove = position.lat >= middle.lat;
  return {
    anchor: `${isAbove ? 'bottom' : 'top'}-${position.lon < middle.lon ? 'left' : 'right'}`,
    offsetEm: isPin && isAbove ? PIN_HEAD_OFFSET_EM : LABEL_OFFSET_EM,
  };
}

function createLabelFeatures(marker: Marker, middle: LatLon): Feature[] {
  if (!marker.label) {
    return [];
  }
  const characters = [...marker.label];
  const isLong = characters.length > MAX_LABEL_LENGTH;
  return [
    createPoint(marker.position, {
      kind: marker.kind === 'primaryBubble' ? 'primaryBubble' : 'bubble',
      label: isLong
        ? `${characters
            .slice(0, MAX_LABEL_LENGTH - 1)
            .join('')
            .trim()}…`
        : marker.label,
      ...getLabelPlacement(marker, middle),
    }),
  ];
}

function createBubbleLayer(kind: string, spriteName: string, textColor: string): MapOverlayLayer {
  return {
    id: kind,
    type: 'symbol',
    filter: hasKind(kind),
    layout: {
      'icon-image': spriteName,
      'icon-text-fit': 'both',
      'icon-allow-overlap': true,
      'text-field': ['get', 'label'],
      'text-font': OVERLAY_FONT,
      'text-size': 13,
      'text-max-width': MAX_LABEL_WIDTH_EM,
      'text-anchor': ['get', 'anchor'],
      'text-radial-offset': ['get', 'offsetEm'],
    },
    paint: {'text-color': textColor},
  };
}

export function createRingLayer(
  kind: string,
  color: string | ExpressionSpecification,
): MapOverlayLayer {
  return {
    id: kind,
    type: 'circle',
    filter: hasKind(kind),
    paint: {
      'circle-radius': 4.5,
      'circle-color': '#FFFFFF',
      'circle-stroke-width': 4,
      'circle-stroke-color': color,
    },
  };
}

/** The white disc that separates a ring from the map. */
export function createRingHaloLayer(...kinds: string[]): MapOverlayLayer {
  return {
    id: 'ringHalo',
    type: 'circle',
    filter: ['any', ...kinds.map(kind => hasKind(kind))],
    paint: {'circle-radius': 10.5, 'circle-color': '#FFFFFF'},
  };
}

function createMarkerLayers({colorScheme}: MapFlavor): MapOverlayLayer[] {
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  return [
    createRingHaloLayer('ring'),
    createRingLayer('ring', ['get', 'color']),
    {
      id: 'stop',
      type: 'symbol',
      filter: hasKind('stop'),
      layout: {
        'icon-image': 'stop',
        'icon-allow-overlap': true,
        'text-field': ['get', 'label'],
        'text-font': OVERLAY_FONT,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: {'text-color': '#FFFFFF'},
    },
    {
      id: 'pin',
      type: 'symbol',
      filter: hasKind('pin'),
      layout: {
        'icon-image': ['get', 'sprite'],
        'icon-anchor': 'bottom',
        // The sprite has room for a shadow below the tip.
        'icon-offset': [0, 4],
        'icon-allow-overlap': true,
      },
    },
    createBubbleLayer('primaryBubble', 'bubble-primary', lightColors.onPrimary),
    createBubbleLayer('bubble', `bubble-${colorScheme}`, colors.text),
  ];
}

interface MarkerOverlayOptions {
  /** A second overlay on one map needs its own. */
  id?: string;
  /** What the camera shows, if that is more than the markers. Labels extend towards its middle. */
  bounds?: Bounds;
}

/** Rings, numbered stops, pins and label bubbles. */
export function createMarkerOverlay(
  markers: readonly Marker[],
  {id = 'markers', bounds}: MarkerOverlayOptions = {},
): Overlay {
  const {south, west, north, east} = bounds ?? getBounds(markers.map(({position}) => position));
  const middle = {lat: (south + north) / 2, lon: (west + east) / 2};
  const features = markers.flatMap(marker => [
    ...createShapeFeatures(marker),
    ...createLabelFeatures(marker, middle),
  ]);
  return {id, slot: 'marker', data: createCollection(features), createLayers: createMarkerLayers};
}
