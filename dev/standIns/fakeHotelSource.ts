import type {HotelSource} from '@services';

// PLACEHOLDER
export function createFakeHotelSource(_isReachable: () => boolean = () => true): HotelSource {
  return {search: async () => []};
}
