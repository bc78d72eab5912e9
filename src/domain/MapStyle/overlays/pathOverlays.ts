import type {ExpressionSpecification} from '@maplibre/maplibre-gl-style-spec';

import type {MapOverlayLayer} from '@services';
import {lightColors} from '@theme/colors';
import type {LatLon} from '@types';

import {hasKind, ROUND_LINE} from '../expressions';
import type {MapFlavor} from '../flavor';
import {createRingHaloLayer, createRingLayer} from './markerOverlay';
import {createCollection, createLines, createPoint, type Overlay, OVERLAY_FONT} from './overlay';

function createCasedLineLayers(
  flavor: MapFlavor,
  color: string | ExpressionSpecification,
): MapOverlayLayer[] {
  const casingPaint = {'line-color': flavor.city_label_halo, 'line-width': 8};
  return [
    {id: 'casing', type: 'line', layout: ROUND_LINE, paint: casingPaint},
    {id: 'line', type: 'line', layout: ROUND_LINE, paint: {'line-color': color, 'line-width': 5}},
  ];
}

/**
 * One line per segment of a track. A long recording can keep its older points in one overlay and
 * its newest in a second, with another `id`, so that a fix sends only the second again.
 */
export function createTrackOverlay(
  segments: readonly (readonly LatLon[])[],
  id = 'track',
): Overlay {
  return {
    id,
    slot: 'line',
    data: createCollection(segments.flatMap(segment => createLines(segment))),
    createLayers: flavor => createCasedLineLayers(flavor, flavor.extras.track),
  };
}

export interface TrackMarkers {
  start?: LatLon;
  finish?: LatLon;
  /** The end of each whole kilometre or mile, in order. They are numbered from 1. */
  splits: readonly LatLon[];
}

export function createTrackMarkerOverlay({start, finish, splits}: TrackMarkers): Overlay {
  return {
    id: 'trackMarkers',
    slot: 'marker',
    data: createCollection([
      ...splits.map((split, index) => createPoint(split, {kind: 'split', label: `${index + 1}`})),
      ...(start ? [createPoint(start, {kind: 'start'})] : []),
      ...(finish ? [createPoint(finish, {kind: 'finish'})] : []),
    ]),
    createLayers: () => [
      {
        id: 'split',
        type: 'symbol',
        filter: hasKind('split'),
        layout: {
          'icon-image': 'split',
          'text-field': ['get', 'label'],
          'text-font': OVERLAY_FONT,
          'text-size': 11,
          'text-padding': 12,
        },
        paint: {'text-color': lightColors.text},
      },
      createRingHaloLayer('start', 'finish'),
      createRingLayer('start', lightColors.success),
      createRingLayer('finish', lightColors.text),
    ],
  };
}

export interface TransitLeg {
  /** "#RRGGBB". */
  color: string;
  positions: readonly LatLon[];
}

export function createTransitLegOverlay(legs: readonly TransitLeg[]): Overlay {
  return {
    id: 'transitLegs',
    slot: 'line',
    data: createCollection(legs.flatMap(({color, positions}) => createLines(positions, {color}))),
    createLayers: flavor => createCasedLineLayers(flavor, ['get', 'color']),
  };
}
