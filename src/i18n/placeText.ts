import type {TFunction} from 'i18next';

import type {Place, StationLine} from '@types';
import {joinDetails} from '@utils/text';

/** "Subte H" or "Mitre", in both languages. */
function getLineLabel({ref, name, mode}: StationLine): string {
  return mode === 'subway' && ref === name ? `Subte ${name}` : name;
}

/** An unnamed POI is titled by its category. */
export function getPlaceTitle(place: Place, t: TFunction): string {
  return place.name || t(`category.names.${place.category}`);
}

/** The category and the two smallest areas around the place: "Street · Rosario, Santa Fe". */
export function getPlaceSubtitle(place: Place, t: TFunction): string {
  const areaNames = new Set([place.neighbourhood, place.locality, place.province].filter(Boolean));
  if (place.kind === 'place' && place.province !== place.name) {
    areaNames.delete(place.name);
  }
  return joinDetails(
    t(`category.names.${place.category}`),
    place.lines?.map(getLineLabel).join(', '),
    place.isApproximate && t('common.approximate'),
    [...areaNames].slice(0, 2).join(', '),
  );
}
