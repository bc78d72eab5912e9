import type {LatLon} from '@types';

import {useSearchQuery} from './useSearchQuery';

export function useReverseGeocode(position: LatLon | null) {
  return useSearchQuery('address', position, (service, value) => service.reverseGeocode(value));
}
