import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';

import {createRecordCollection, isStorageWriteError} from '@infra/recordCollection';
import {transitCitySchema, transitNetworkSchema} from '@infra/transit/networkSchema';
import {TransitIndex} from '@infra/transit/TransitIndex';
import type {KeyValueStorage, TransitSource} from '@services';
import type {TransitCity} from '@types';

import {fetchNetwork, hasPackNetwork, readPackNetwork, type TransitPack} from './readNetwork';
import type {CityTransit} from './transitTypes';

const MAX_CACHE_AGE_MS = 30 * millisecondsInDay;
const SELECTION_ID = 'current';

const cacheEntrySchema = z.object({
  network: transitNetworkSchema,
  fetchedAt: z.iso.datetime(),
  /** The `dataVersion` of the pack that seeded the entry, or null for a download. */
  packVersion: z.string().nullable(),
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

interface TransitDependencies {
  storage: KeyValueStorage;
  source: TransitSource;
  pack: TransitPack;
}

export function isCacheStale(fetchedAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(fetchedAt) > MAX_CACHE_AGE_MS;
}

function indexEntry({network, fetchedAt}: CacheEntry): CityTransit {
  return {network, fetchedAt, index: new TransitIndex(network)};
}

export function createTransitService({storage, source, pack}: TransitDependencies) {
  const {dataDate, dataVersion, transitCities: packCities} = pack.manifest;
  const cache = createRecordCollection(storage, {name: 'transitNetwork', schema: cacheEntrySchema});
  // The source's cities are stored apart from their networks, so that listing them is cheap.
  const sourceCities = createRecordCollection<TransitCity>(storage, {
    name: 'transitCity',
    schema: transitCitySchema.extend({fetchedAt: z.iso.datetime().nullable()}),
  });
  const selection = createRecordCollection(storage, {name: 'transitSelection', schema: z.string()});

  function isNewerThanPack(fetchedAt: string): boolean {
    return Date.parse(fetchedAt) > Date.parse(dataDate);
  }

  function isSupersededByPack({network, fetchedAt, packVersion}: CacheEntry): boolean {
    return (
      hasPackNetwork(pack, network.id) && packVersion !== dataVersion && !isNewerThanPack(fetchedAt)
    );
  }

  async function seedCity(cityId: string): Promise<CityTransit> {
    const network = await readPackNetwork(pack, cityId);
    const entry = {network, fetchedAt: dataDate, packVersion: dataVersion};
    try {
      cache.saveRecord(cityId, entry);
    } catch (error) {
      // A full disk loses nothing here: the next load reads the pack again.
      if (!isStorageWriteError(error)) {
        throw error;
      }
    }
    return indexEntry(entry);
  }

  /** Replaces the cached city. A failed or malformed reply rejects and leaves the cache as it was. */
  async function downloadCity(cityId: string): Promise<CityTransit> {
    const network = await fetchNetwork(source, cityId);
    const entry = {network, fetchedAt: new Date().toISOString(), packVersion: null};
    cache.saveRecord(cityId, entry);
    sourceCities.saveRecord(cityId, {id: cityId, name: network.name, fetchedAt: entry.fetchedAt});
    return indexEntry(entry);
  }

  return {
    downloadCity,

    /** Uses the newer of the cache and the pack, and the source only when neither has the city. */
    async loadCity(cityId: string): Promise<CityTransit> {
      const entry = cache.getRecord(cityId);
      if (entry && !isSupersededByPack(entry)) {
        return indexEntry(entry);
      }
      return hasPackNetwork(pack, cityId) ? seedCity(cityId) : downloadCity(cityId);
    },

    /** Lists the cities of the pack, then those that the source has ever offered. */
    listCities(): TransitCity[] {
      const seededCities = packCities.map(city => {
        const fetchedAt = sourceCities.getRecord(city.id)?.fetchedAt;
        return {...city, fetchedAt: fetchedAt && isNewerThanPack(fetchedAt) ? fetchedAt : dataDate};
      });
      const otherCities = sourceCities.listRecords().filter(({id}) => !hasPackNetwork(pack, id));
      return [...seededCities, ...otherCities];
    },

    async downloadCityList(): Promise<void> {
      for (const city of z.array(transitCitySchema).parse(await source.fetchCityList())) {
        if (!sourceCities.getRecord(city.id)) {
          sourceCities.saveRecord(city.id, {...city, fetchedAt: null});
        }
      }
    },

    getSelectedCityId: () => selection.getRecord(SELECTION_ID),
    saveSelectedCityId: (cityId: string) => selection.saveRecord(SELECTION_ID, cityId),
  };
}
