import {getTransitFilePath, PACK_FILE_NAMES, parsePackManifest} from '@infra/packManifest';
import type {PackFileService, TransitSource} from '@services';

import {UNSEEDED_NETWORK} from './unseededNetwork';

const CITY_LATENCY_MS = 400;

/** Serves the cities of the bundled pack, and one that the pack does not seed. */
export function createFakeTransitSource(
  packFiles: PackFileService,
  isReachable: () => boolean,
): TransitSource {
  function assertReachable(): void {
    if (!isReachable()) {
      throw new TypeError('Network request failed');
    }
  }

  const readPackFile = (path: string) =>
    packFiles.readTextFile(`${packFiles.bundledPack.directory}/${path}`);

  return {
    isConfigured: true,
    async fetchCityList() {
      assertReachable();
      const {transitCities} = parsePackManifest(await readPackFile(PACK_FILE_NAMES.manifest));
      return [...transitCities, {id: UNSEEDED_NETWORK.id, name: UNSEEDED_NETWORK.name}];
    },
    async fetchCity(cityId) {
      assertReachable();
      await new Promise<void>(resolve => setTimeout(resolve, CITY_LATENCY_MS));
      return cityId === UNSEEDED_NETWORK.id
        ? UNSEEDED_NETWORK
        : JSON.parse(await readPackFile(getTransitFilePath(cityId)));
    },
  };
}
