import {createHttpTransitSource} from '@native/httpTransitSource';

const BASE_URL = 'https://example.test/pack';
const fetchSpy = jest.spyOn(globalThis, 'fetch');
const source = createHttpTransitSource(BASE_URL);

function serveFiles(files) {
  fetchSpy.mockImplementation(async url => {
    const content = files[url.slice(BASE_URL.length)];
    return content ? Response.json(content) : new Response('Not found', {status: 404});
  });
}

beforeEach(() => {
  jest.useRealTimers();
  fetchSpy.mockClear();
  serveFiles({});
});

it('lists the cities of a manifest of any format version', async () => {
  const transitCities = [{id: 'mendoza', name: 'Mendoza'}];
  serveFiles({'/manifest.json': {formatVersion: 99, transitCities}});

  expect(await source.fetchCityList()).toEqual(transitCities);
});

it("fetches a city's transit file", async () => {
  serveFiles({'/transit/mendoza.json': {id: 'mendoza'}});

  expect(await source.fetchCity('mendoza')).toEqual({id: 'mendoza'});
});

it('rejects an HTTP error with its status', async () => {
  await expect(source.fetchCity('salta')).rejects.toThrow('returned status 404');
});

it('aborts a request after 15 seconds', async () => {
  jest.useFakeTimers();
  fetchSpy.mockImplementation(
    (_url, {signal}) =>
      new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('Aborted')))),
  );
  const request = source.fetchCity('mendoza');
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow('Aborted');
});

it('sends no request when the build has no PACK_BASE_URL', async () => {
  await expect(createHttpTransitSource(null).fetchCityList()).rejects.toThrow('PACK_BASE_URL');

  expect(fetchSpy).not.toHaveBeenCalled();
});
