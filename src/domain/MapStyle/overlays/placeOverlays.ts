import type {FilterSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {Feature} from 'geojson';

import {darkColors, lightColors} from '@theme/colors';
import type {Bookmark, Place} from '@types';

import {createTextPaint, interpolateByZoom} from '../expressions';
import {getPinSpriteName} from '../sprites';
import {createCollection, createPoint, type Overlay, OVERLAY_FONT} from './overlay';

const NAME_LAYOUT = {
  'text-font': OVERLAY_FONT,
  'text-size': 11.5,
  'text-anchor': 'top',
  'text-line-height': 1.1,
  'text-max-width': 8,
} as const;

export function createBookmarkOverlay(bookmarks: readonly Bookmark[]): Overlay {
  const features = bookmarks.map(bookmark =>
    createPoint(bookmark, {bookmarkId: bookmark.id, name: bookmark.name}),
  );
  return {
    id: 'bookmarks',
    slot: 'bookmark',
    data: createCollection(features),
    isPressable: true,
    createLayers: flavor => [
      {
        id: 'marker',
        type: 'symbol',
        layout: {
          ...NAME_LAYOUT,
          'icon-image': 'poi-bookmark',
          'icon-size': interpolateByZoom({4: 0.65, 14: 1.1}),
          'icon-allow-overlap': true,
          'text-field': ['get', 'name'],
          'text-optional': true,
          'text-radial-offset': 1.2,
        },
        paint: createTextPaint(
          (flavor.colorScheme === 'dark' ? darkColors : lightColors).accentText,
          flavor.city_label_halo,
        ),
      },
    ],
  };
}

/** Hides one marker with a filter, so that the bookmarks are not sent to the renderer again. */
export function hideBookmark(overlay: Overlay, bookmarkId = ''): Overlay {
  const filter: FilterSpecification = ['!=', ['get', 'bookmarkId'], bookmarkId];
  return {
    ...overlay,
    createLayers: flavor => overlay.createLayers(flavor).map(layer => ({...layer, filter})),
  };
}

function createPinFeature(place: Place, pinIndex: number): Feature {
  const sprite = getPinSpriteName(place.category);
  return createPoint(place, {pinIndex, sprite, name: place.name});
}

/** A pin for each result of a category, or for each place of an article. */
export function createPinOverlay(places: readonly Place[]): Overlay {
  return {
    id: 'pins',
    slot: 'pin',
    data: createCollection(places.map(createPinFeature)),
    isPressable: true,
    createLayers: flavor => [
      {
        id: 'name',
        type: 'symbol',
        layout: {...NAME_LAYOUT, 'text-field': ['get', 'name'], 'text-radial-offset': 0.8},
        paint: createTextPaint(flavor.city_label, flavor.city_label_halo),
      },
      {
        id: 'icon',
        type: 'symbol',
        layout: {
          'icon-image': ['get', 'sprite'],
          'icon-size': 0.7,
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
