import type {TFunction} from 'i18next';

import type {LatLon, Place, StationLine} from '@types';
import {getPoiGroup} from '@utils/category';
import {getDistanceM} from '@utils/geo';
import {joinDetails} from '@utils/text';

/** "Subte H" or "Mitre", in both languages. */
function getLineLabel({ref, name, mode}: StationLine): string {
  return mode === 'subway' && ref === name ? `Subte ${name}` : name;
}

const LOCAL_DISTANCE_M = 25_000;

/** An unnamed POI is titled by its category. */
export function getPlaceTitle(place: Place, t: TFunction): string {
  return place.name || t(`category.names.${place.category}`);
}

/** From smallest to largest, without those that repeat the place's name or each other. */
function listAreaNames({name, kind, category, neighbourhood, locality, province}: Place): string[] {
  if (category === 'province') {
    return [];
  }
  const parentLocality = kind === 'place' && locality === name ? undefined : locality;
  // "Córdoba, Córdoba" and "Buenos Aires, Ciudad Autónoma de Buenos Aires".
  const isProvinceRepeated = parentLocality && province?.endsWith(parentLocality);
  return [
    ...new Set([neighbourhood, parentLocality, isProvinceRepeated ? undefined : province]),
  ].filter(areaName => areaName !== undefined);
}

/** "Street · Rosario, Santa Fe". A POI near `origin` names only its address or smallest area. */
export function getPlaceSubtitle(place: Place, t: TFunction, origin?: LatLon | null): string {
  const isLocal =
    origin && getPoiGroup(place.category) && getDistanceM(origin, place) < LOCAL_DISTANCE_M;
  const areaNames = listAreaNames(place);
  return joinDetails(
    t(`category.names.${place.category}`),
    place.lines?.map(getLineLabel).join(', '),
    place.isApproximate && t('common.approximate'),
    isLocal ? place.address ?? areaNames.at(0) : areaNames.slice(0, 2).join(', '),
  );
}
