import type {PackFileService, TransitSource} from '@services';

// PLACEHOLDER: serves the bundled pack's cities (packFiles.readTextFile) plus one that is not seeded.
export function createFakeTransitSource(
  _packFiles: PackFileService,
  _isReachable: () => boolean,
): TransitSource {
  return {isConfigured: true, fetchCityList: async () => [], fetchCity: async () => null};
}
