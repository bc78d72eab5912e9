import {createTransitService, isCacheStale} from '@domain/Transit/transitService';

import {UNSEEDED_NETWORK as NETWORK} from '../../../dev/standIns/unseededNetwork';
import {createMemoryStorage} from '../../../tools/common/memoryStorage';

const CITY = {id: NETWORK.id, name: NETWORK.name};
const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const NOW = '2026-03-01T00:00:00.000Z';
const APRIL = '2026-04-01T00:00:00.000Z';

const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

let storage;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
  storage = createMemoryStorage();
});

/** Without `packDate`, the pack does not have the city. */
function createService({packDate, fetchCity = async () => NETWORK} = {}) {
  const dataDate = packDate ?? JANUARY;
  const manifest = {dataDate, dataVersion: dataDate, transitCities: packDate ? [CITY] : []};
  return createTransitService({
    storage,
    source: {isConfigured: true, fetchCity, fetchCityList: async () => [CITY]},
    pack: {manifest, readTextFile: async () => JSON.stringify(NETWORK)},
  });
}

async function loadOfflineDate(packDate) {
  const transit = await createService({packDate, fetchCity: rejectRequest}).loadCity(CITY.id);
  return transit.fetchedAt;
}

it('seeds the cache from the pack, with its data date', async () => {
  await loadOfflineDate(JANUARY);

  expect(await loadOfflineDate()).toBe(JANUARY);
});

it('seeds the cache again from a newer pack', async () => {
  await loadOfflineDate(JANUARY);

  expect(await loadOfflineDate(FEBRUARY)).toBe(FEBRUARY);
});

it('keeps a download that is newer than the pack', async () => {
  await createService().downloadCity(CITY.id);

  expect(await loadOfflineDate(FEBRUARY)).toBe(NOW);
});

it('replaces a download that is older than the pack', async () => {
  await createService().downloadCity(CITY.id);

  expect(await loadOfflineDate(APRIL)).toBe(APRIL);
});

it('reads the pack when the cache is unreadable', async () => {
  storage.setString(`transitNetwork/${CITY.id}`, '{"version":1,"da');

  expect(await loadOfflineDate(JANUARY)).toBe(JANUARY);
});

it('reads the pack when the disk is full', async () => {
  storage.setString = () => {
    throw new Error('ENOSPC');
  };

  expect(await loadOfflineDate(JANUARY)).toBe(JANUARY);
});

it('downloads and caches a city that the pack lacks', async () => {
  await createService().loadCity(CITY.id);

  expect(await loadOfflineDate()).toBe(NOW);
});

it('rejects an uncached city when the source is unreachable', async () => {
  await expect(loadOfflineDate()).rejects.toMatchObject({code: 'transit_unreachable'});
});

it.each([
  ['a failed request', rejectRequest],
  ['a reply that is not a network', async () => '<html>'],
  ['a network with no lines', async () => ({...NETWORK, lines: []})],
  [
    'a route through a missing station',
    async () => ({...NETWORK, stations: NETWORK.stations.slice(1)}),
  ],
  ['the network of another city', async () => ({...NETWORK, id: 'salta'})],
])('keeps the cache after %s', async (_, fetchCity) => {
  await loadOfflineDate(JANUARY);

  await expect(createService({fetchCity}).downloadCity(CITY.id)).rejects.toThrow(
    'cityId "rosario"',
  );

  expect(await loadOfflineDate()).toBe(JANUARY);
});

it('remembers a city that the source offers as not downloaded', async () => {
  await createService().downloadCityList();

  expect(createService().listCities()).toEqual([{...CITY, fetchedAt: null}]);
});

it('lists a refreshed city of the pack once, with its new date', async () => {
  const service = createService({packDate: JANUARY});
  await service.downloadCity(CITY.id);
  await service.downloadCityList();

  expect(service.listCities()).toEqual([{...CITY, fetchedAt: NOW}]);
});

it.each([
  ['2026-01-31T00:00:00Z', false],
  ['2026-01-31T00:00:01Z', true],
])('at %s, a cache of 1 January is stale: %s', (now, expected) => {
  expect(isCacheStale(JANUARY, Date.parse(now))).toBe(expected);
});
