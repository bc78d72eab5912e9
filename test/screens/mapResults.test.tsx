import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {fillField, pressButton, renderApp} from '../support/renderApp';
import {dragMap, getMapProps, getOverlayFeatures, pressMap} from '../support/testMapRenderer';

const MENDOZA = {lat: -32.8895, lon: -68.8458};
const RETIRO = {lat: -34.5915, lon: -58.3745};
const OPEN_SEA = {lat: -47, lon: -56};

function spyOnNearbySearch({container}) {
  return jest.spyOn(container.mapPackStore.getState().pack.searchService, 'findNearbyPlaces');
}

async function renderSearchResults(query: string) {
  await renderApp();
  await pressButton('Search Argentina');
  await fillField('Place, address or corner', query);
}

afterEach(() => jest.restoreAllMocks());

describe('category chips', () => {
  it('pins and lists the nearby places of a category', async () => {
    await renderApp();

    await pressButton('Fuel');

    const pins = getOverlayFeatures('pins');
    expect(await screen.findByText(`${pins.length} places`)).toBeOnTheScreen();
    expect(pins[0].properties.sprite).toBe('pin-fuel');
  });

  it('searches again where the user has moved the map', async () => {
    await renderApp();
    await pressButton('Fuel');
    await dragMap({center: MENDOZA});

    await pressButton('Search this area');

    expect(getOverlayFeatures('pins')[0].geometry.coordinates[0]).toBeCloseTo(MENDOZA.lon, 1);
  });

  it('returns from the sheet of a pin to the list', async () => {
    await renderApp();
    await pressButton('Fuel');
    await pressMap(RETIRO, {pinIndex: 0});
    await screen.findByRole('button', {name: 'Route'});

    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'Fuel'})).toBeOnTheScreen();
  });

  it('shows a skeleton until the places arrive', async () => {
    const app = await renderApp();
    spyOnNearbySearch(app).mockReturnValue(new Promise(() => {}));

    await pressButton('Fuel');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
  });

  it('says so when the category has no place within reach', async () => {
    await renderApp();
    await dragMap({center: OPEN_SEA});

    await pressButton('Fuel');

    expect(await screen.findByText('Nothing found nearby')).toBeOnTheScreen();
  });

  it('lists the places on Retry after the index could not be read', async () => {
    const app = await renderApp();
    spyOnNearbySearch(app).mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await pressButton('Fuel');

    await pressButton('Retry');

    expect(await screen.findByText(/^\d+ places$/)).toBeOnTheScreen();
  });

  it('offers to search again when the user moves away from an empty area', async () => {
    await renderApp();
    await dragMap({center: OPEN_SEA});
    await pressButton('Fuel');
    await dragMap({center: MENDOZA});

    await pressButton('Search this area');

    expect(await screen.findByText(/^\d+ places$/)).toBeOnTheScreen();
  });

  it("removes the list and its pins with Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Fuel');

    await act(async () => addListener.mock.lastCall[1]());

    expect(getOverlayFeatures('pins')).toEqual([]);
    expect(screen.getByRole('tab', {name: 'Map'})).toBeOnTheScreen();
  });
});

it('pins and lists the places of an article', async () => {
  await renderApp();
  await pressMap(MENDOZA, {kind: 'locality', kind_detail: 'city', name: 'Mendoza'});
  await pressButton('Guide entry');

  await pressButton(/on map/);

  expect(await screen.findByText(`${getOverlayFeatures('pins').length} places`)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Route'})).toBeNull();
});

describe('search results', () => {
  it('are pinned and listed by "Show on map"', async () => {
    await renderSearchResults('farmacia');

    await pressButton('Show on map');

    expect(await screen.findByRole('heading', {name: 'Farmacia'})).toBeOnTheScreen();
    expect(screen.getByText(`${getOverlayFeatures('pins').length} places`)).toBeOnTheScreen();
  });

  it('of a category are listed again when the opened one is closed', async () => {
    await renderSearchResults('farmacia');
    await pressButton(/Farmacity/);

    await pressButton('Close');

    expect(screen.getByRole('heading', {name: 'Farmacia'})).toBeOnTheScreen();
  });

  it("of a category are listed again on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderSearchResults('farmacia');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton(/Farmacity/);

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByRole('heading', {name: 'Farmacia'})).toBeOnTheScreen();
  });

  it('of a category leave the camera on the opened one', async () => {
    await renderSearchResults('farmacia');

    await pressButton(/Farmacity/);

    const [lon, lat] = getOverlayFeatures('markers')[0].geometry.coordinates;
    expect(getMapProps().camera.center).toEqual({lat, lon});
  });

  it('of a name leave no other pins', async () => {
    await renderSearchResults('farmacity');

    await pressButton(/Farmacity/);

    expect(getOverlayFeatures('pins')).toEqual([]);
  });
});
