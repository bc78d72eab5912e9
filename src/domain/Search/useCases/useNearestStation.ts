import type {LatLon} from '@types';

import {useSearchQuery} from './useSearchQuery';

export function useNearestStation(position: LatLon | null) {
  return useSearchQuery('station', position, (service, value) => service.findNearestStation(value));
}
