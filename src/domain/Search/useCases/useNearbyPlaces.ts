import type {NearbyRequest} from '../searchService';
import {useSearchQuery} from './useSearchQuery';

export function useNearbyPlaces(request: NearbyRequest | null) {
  return useSearchQuery('nearby', request, (service, value) => service.findNearbyPlaces(value));
}
