import {getTransitFilePath, PACK_FILE_NAMES, packManifestSchema} from '@infra/packManifest';
import type {TransitSource} from '@services';

const REQUEST_TIMEOUT_MS = 15_000;

// Only the city list is validated, so that it stays readable after a pack format change.
const cityListSchema = packManifestSchema.pick({transitCities: true});

async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      headers: {'Cache-Control': 'no-cache'},
      signal: controller.signal,
    });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}

/** Reads the transit files of the pack that is published under `baseUrl`. */
export function createHttpTransitSource(baseUrl: string | null): TransitSource {
  async function fetchPackFile(path: string): Promise<unknown> {
    if (baseUrl === null) {
      throw new Error(`Cannot fetch path "${path}": PACK_BASE_URL is not set`);
    }
    return fetchJson(`${baseUrl}/${path}`);
  }

  return {
    isConfigured: baseUrl !== null,
    fetchCityList: async () =>
      cityListSchema.parse(await fetchPackFile(PACK_FILE_NAMES.manifest)).transitCities,
    fetchCity: cityId => fetchPackFile(getTransitFilePath(encodeURIComponent(cityId))),
  };
}
