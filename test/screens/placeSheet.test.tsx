import {screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';

import {fillField, pressButton, renderApp} from '../support/renderApp';
import {getMapProps, getOverlayFeatures, longPressMap, pressMap} from '../support/testMapRenderer';

const TORTONI = {lat: -34.6088, lon: -58.3785};
const ON_CORRIENTES = {lat: -34.6041, lon: -58.3868};

const findHeading = (name: string | RegExp) => screen.findByRole('heading', {name});

async function openTortoni(options = {}) {
  const app = await renderApp(options);
  await pressMap(TORTONI, {kind: 'cafe', name: 'Café Tortoni'});
  return app;
}

async function openBookmark() {
  const draft = {name: 'Hotel base', note: 'Check-in 15:00', ...ON_CORRIENTES};
  await renderApp({
    seedStorage: ({profile}) => createBookmarkService(profile).createBookmark(draft),
  });
  await pressMap(ON_CORRIENTES, getOverlayFeatures('bookmarks')[0].properties);
}

describe('a pressed POI', () => {
  it('shows its category, locality and distance', async () => {
    await openTortoni();

    expect(await screen.findByText(/^Café · Monserrat/)).toBeOnTheScreen();
    expect(await screen.findByText(/^4\d0 m away$/)).toBeOnTheScreen();
  });

  it('shows no distance while location is off', async () => {
    await openTortoni({conditions: {permission: 'denied'}});
    await findHeading('Café Tortoni');

    expect(screen.queryByText(/away$/)).toBeNull();
  });

  it('names the nearest station', async () => {
    await openTortoni();

    expect(await screen.findByLabelText(/^Nearest station: Piedras/)).toBeOnTheScreen();
  });

  it('translates its opening hours', async () => {
    await openTortoni({settings: {language: 'es'}});

    expect(await screen.findByText(/^Todos los días: 8:00–/)).toBeOnTheScreen();
  });

  it('opens its website', async () => {
    const app = await openTortoni();

    await pressButton(/Website/);

    expect(app.getOutputs().openedUrls).toEqual([expect.stringMatching(/^https:/)]);
  });

  it('is shared by name', async () => {
    const app = await openTortoni();

    await pressButton('Share this place');

    expect(app.getOutputs().sharedTexts).toEqual([expect.stringMatching(/^Café Tortoni\n/)]);
  });

  it('closes on a press on an empty part of the map', async () => {
    await openTortoni();

    await pressMap(ON_CORRIENTES);

    expect(screen.queryByRole('heading', {name: 'Café Tortoni'})).toBeNull();
    expect(getOverlayFeatures('markers')).toEqual([]);
  });
});

describe('a long press', () => {
  it('drops a pin there, named after the nearest address', async () => {
    await renderApp();

    await longPressMap(ON_CORRIENTES);

    expect(await findHeading(/^Avenida Corrientes \d+$/)).toBeOnTheScreen();
    expect(getOverlayFeatures('markers')[0].geometry.coordinates).toEqual([-58.3868, -34.6041]);
  });

  it('offers its coordinates to copy', async () => {
    const app = await renderApp();
    await longPressMap(ON_CORRIENTES);

    await pressButton('Copy coordinates');

    expect(app.getOutputs().clipboardText).toBe('-34.60410, -58.38680');
  });

  it('is named by its coordinates at sea', async () => {
    await renderApp();

    await longPressMap({lat: -45, lon: -58});

    expect(await findHeading('-45.00000, -58.00000')).toBeOnTheScreen();
  });
});

describe('a pressed bookmark marker', () => {
  it('shows its name, note and nearest address', async () => {
    await openBookmark();

    expect(await findHeading('Hotel base')).toBeOnTheScreen();
    expect(screen.getByText('Check-in 15:00')).toBeOnTheScreen();
    expect(await screen.findByText(/^Avenida Corrientes \d+$/)).toBeOnTheScreen();
  });

  it('is removed by the Bookmark toggle', async () => {
    await openBookmark();

    await pressButton('Bookmarked');

    expect(await screen.findByRole('button', {name: 'Bookmark'})).toBeOnTheScreen();
    expect(getOverlayFeatures('bookmarks')).toEqual([]);
  });

  it('shows its new name after an edit', async () => {
    await openBookmark();
    await pressButton(/Edit bookmark/);
    await fillField('Name', 'Hostel');

    await pressButton('Save');

    expect(await findHeading('Hostel')).toBeOnTheScreen();
    expect(getOverlayFeatures('markers').at(-1).properties.label).toBe('Hostel');
  });
});

it('shows the lines of a pressed station', async () => {
  await renderApp();

  await pressMap({lat: -34.6018, lon: -58.3848}, {kind: 'subway', name: 'Tribunales'});

  expect(await screen.findByText('D')).toBeOnTheScreen();
});

it('shows the province of a pressed town label', async () => {
  await renderApp();

  await pressMap(
    {lat: -50.34, lon: -72.27},
    {kind: 'locality', kind_detail: 'town', name: 'El Calafate'},
  );

  expect(await screen.findByText(/^Town · .*Santa Cruz$/)).toBeOnTheScreen();
});

it('centres a place from another screen above the sheet', async () => {
  const app = await renderApp();

  await app.receiveUrl('geo:-34.6041,-58.3868');

  await findHeading(/^Avenida Corrientes/);
  expect(getMapProps().camera.center).toEqual(ON_CORRIENTES);
  expect(getMapProps().camera.padding.bottom).toBeGreaterThanOrEqual(310);
});
