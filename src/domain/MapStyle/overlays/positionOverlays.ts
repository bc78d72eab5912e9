import type {MapOverlayLayer} from '@services';
import type {LatLon} from '@types';

import {getMetersPerPixel, MAX_ZOOM} from '../camera';
import {interpolateByZoom} from '../expressions';
import {createCollection, createPoint, type Overlay} from './overlay';

function createFlatIconLayer(id: string, spriteName: string): MapOverlayLayer {
  return {
    id,
    type: 'symbol',
    layout: {
      'icon-image': spriteName,
      'icon-rotate': ['get', 'bearingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-pitch-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}

/** The location dot inside its accuracy circle, with a cone when `headingDeg` is known. */
export function createLocationOverlay(
  fix: LatLon & {accuracyM: number},
  headingDeg: number | null,
): Overlay {
  const getRadiusPx = (zoom: number) => fix.accuracyM / getMetersPerPixel(fix.lat, zoom);
  const properties = {bearingDeg: headingDeg ?? 0, hasHeading: headingDeg !== null};
  return {
    id: 'location',
    slot: 'position',
    data: createCollection([createPoint(fix, properties)]),
    createLayers: ({extras}) => [
      {
        id: 'accuracy',
        type: 'circle',
        paint: {
          'circle-radius': interpolateByZoom(
            {0: getRadiusPx(0), [MAX_ZOOM]: getRadiusPx(MAX_ZOOM)},
            2,
          ),
          'circle-color': extras.route,
          'circle-opacity': 0.12,
          'circle-pitch-alignment': 'map',
        },
      },
      {...createFlatIconLayer('cone', 'heading-cone'), filter: ['==', ['get', 'hasHeading'], true]},
      createFlatIconLayer('dot', 'location-dot'),
    ],
  };
}

/** The arrow that stands for the traveller in guidance and in the route preview. */
export function createPuckOverlay(position: LatLon, bearingDeg: number): Overlay {
  return {
    id: 'puck',
    slot: 'position',
    data: createCollection([createPoint(position, {bearingDeg})]),
    createLayers: () => [createFlatIconLayer('arrow', 'puck')],
  };
}
