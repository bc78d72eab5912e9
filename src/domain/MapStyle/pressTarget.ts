import type {Feature} from 'geojson';

import type {MapPress} from '@services';
import {type Category, type LatLon, type Place, PLACE_CATEGORIES} from '@types';
import {getPoiGroup} from '@utils/category';
import {getDistanceM} from '@utils/geo';

export type PressTarget =
  | {type: 'bookmark'; bookmarkId: string}
  | {type: 'pin'; pinIndex: number}
  /** A label of the base map. `place` holds only what the tile knows. */
  | {type: 'label'; place: Place};

type Properties = NonNullable<Feature['properties']>;

function classifyLabel({kind, kind_detail: detail}: Properties): Pick<Place, 'kind' | 'category'> {
  if (kind === 'subway' || kind === 'rail' || kind === 'station') {
    return {kind: 'station', category: 'station'};
  }
  if (getPoiGroup(kind)) {
    return {kind: 'poi', category: kind};
  }
  const fallback: Category = kind === 'neighbourhood' ? 'neighbourhood' : 'hamlet';
  return {kind: 'place', category: PLACE_CATEGORIES.includes(detail) ? detail : fallback};
}

function toTarget(properties: Properties, position: LatLon): PressTarget {
  if ('pinIndex' in properties) {
    return {type: 'pin', pinIndex: properties.pinIndex};
  }
  if ('bookmarkId' in properties) {
    return {type: 'bookmark', bookmarkId: properties.bookmarkId};
  }
  const name = String(properties.name ?? '');
  return {type: 'label', place: {...position, name, ...classifyLabel(properties)}};
}

/** Chooses what a press means: the nearest pin or bookmark, otherwise the nearest label. */
export function findPressTarget(press: MapPress): PressTarget | null {
  const targets = press.features
    .flatMap(({geometry, properties}) => {
      if (geometry.type !== 'Point' || !properties) {
        return [];
      }
      const [lon, lat] = geometry.coordinates;
      const distanceM = getDistanceM(press.position, {lat, lon});
      return [{target: toTarget(properties, {lat, lon}), distanceM}];
    })
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({target}) => target);
  return targets.find(({type}) => type !== 'label') ?? targets[0] ?? null;
}
