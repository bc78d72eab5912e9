import type {Place} from '@types';

import type {SearchService} from '../Search/searchService';

/** A tile rounds positions, and by kilometres at the zoom where a city's label first shows. */
const LOCALITY_TOLERANCE_M = 5_000;
const POI_TOLERANCE_M = 300;

function findIndexedPlace(searchService: SearchService, place: Place): Place | undefined {
  const {name, kind, category} = place;
  const maxDistanceM = kind === 'place' ? LOCALITY_TOLERANCE_M : POI_TOLERANCE_M;
  const area = {position: place, maxDistanceM};
  return name
    ? searchService.findNamedPlace({...area, name, category}) ?? undefined
    : searchService.findNearbyPlaces({...area, categories: [category], limit: 1}).at(0);
}

/** Adds what the index knows to a map label, a bookmark or a dropped pin. */
export function completePlace(searchService: SearchService, place: Place): Place {
  if (place.locality || place.province) {
    return place;
  }
  const isLabel = place.kind !== 'bookmark' && place.kind !== 'address';
  const indexedPlace = isLabel && findIndexedPlace(searchService, place);
  if (indexedPlace) {
    return indexedPlace;
  }
  const nearest = searchService.reverseGeocode(place);
  if (place.category === 'coordinates' && !place.name) {
    return nearest;
  }
  return {...nearest, address: nearest.category === 'address' ? nearest.name : undefined, ...place};
}
