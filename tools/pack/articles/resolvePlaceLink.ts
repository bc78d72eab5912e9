import type {SearchService} from '@domain/Search/searchService';
import type {Category, Place} from '@types';
import {getPoiGroup} from '@utils/category';
import {getDistanceM} from '@utils/geo';

import type {PlaceLink} from './parseArticle';

const SEARCH_RADIUS_M = 50_000;
const POINT_TOLERANCE_M = 1_000;

/** How far the map's label of an extended feature may be from a link to it. */
const TOLERANCES_M: Partial<Record<Category, number>> = {
  city: 10_000,
  town: 10_000,
  village: 10_000,
  hamlet: 10_000,
  neighbourhood: 3_000,
  park: 2_000,
  peak: 3_000,
  waterfall: 3_000,
  glacier: 10_000,
  lake: 10_000,
  island: 10_000,
  national_park: 10_000,
  nature_reserve: 10_000,
};

export interface LinkResolution {
  /** The map's place when it is near enough, otherwise the link's own name and position. */
  place: Place;
  /** Set when the map has the place, but too far from the link. */
  distantMatch?: {name: string; distanceM: number};
}

/** A shop, street or station named after a landmark is not the landmark. */
function isSameKind(link: PlaceLink, match: Place): boolean {
  const linkGroup = getPoiGroup(link.category);
  return linkGroup
    ? linkGroup === getPoiGroup(match.category)
    : match.kind === 'place' || match.category === link.category;
}

export function resolvePlaceLink(searchService: SearchService, link: PlaceLink): LinkResolution {
  const {name, category} = link;
  const candidate = searchService.findNamedPlace({
    name,
    category,
    position: link,
    maxDistanceM: SEARCH_RADIUS_M,
  });
  const match = candidate && isSameKind(link, candidate) ? candidate : undefined;
  const distanceM = match ? getDistanceM(link, match) : Infinity;

  if (match && distanceM <= (TOLERANCES_M[category] ?? POINT_TOLERANCE_M)) {
    return {place: match};
  }
  const {neighbourhood, locality, province} = searchService.reverseGeocode(link);
  return {
    place: {
      ...link,
      kind: getPoiGroup(category) ? 'poi' : 'place',
      neighbourhood,
      locality,
      province,
    },
    distantMatch: match && {name: match.name, distanceM},
  };
}
