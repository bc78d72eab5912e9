import {screen} from '@testing-library/react-native';

import {CAPITAL_POSITION} from '@utils/geo';

import {pressButton, pressControl, renderApp} from '../support/renderApp';
import {dragMap, getMapProps, getOverlayFeatures} from '../support/testMapRenderer';

const MENDOZA = {lat: -32.8895, lon: -68.8458};
const RETIRO = {lat: -34.5915, lon: -58.3745};
const MADRID = {lat: 40.4168, lon: -3.7038};

const getCamera = () => getMapProps().camera;
const hasStyleLayer = (layerId: string) =>
  getMapProps().mapStyle.layers.some(({id}) => id === layerId);

describe('location', () => {
  it('opens on the location dot', async () => {
    await renderApp({conditions: {position: MENDOZA}});
    await screen.findByRole('button', {name: 'Following your location'});

    expect(getCamera().center).toMatchObject(MENDOZA);
    expect(getOverlayFeatures('location')[0].geometry.coordinates).toEqual([
      MENDOZA.lon,
      MENDOZA.lat,
    ]);
  });

  it('reopens where the user left it until the first fix arrives', async () => {
    const app = await renderApp({conditions: {hasGpsSignal: false}});
    await dragMap({center: MENDOZA, zoom: 9});
    await app.setConditions({isForeground: false});
    await app.setConditions({isForeground: true});

    await app.restartApp();

    expect(getCamera()).toMatchObject({center: MENDOZA, zoom: 9});
  });

  it('stops following once the user moves the map', async () => {
    const app = await renderApp();
    await dragMap({center: MENDOZA});
    const camera = getCamera();

    await app.emitFixes([RETIRO]);

    expect(getCamera()).toBe(camera);
  });

  it('follows again from the locate button', async () => {
    const app = await renderApp();
    await dragMap({center: MENDOZA, zoom: 6});

    await pressButton('Show my location');
    await app.emitFixes([RETIRO]);

    expect(getCamera()).toMatchObject({center: RETIRO, zoom: 15});
  });

  it('keeps the style and the other overlays when a fix arrives', async () => {
    const app = await renderApp();
    const {mapStyle, overlays} = getMapProps();

    await app.emitFixes([RETIRO]);

    expect(getMapProps().mapStyle).toBe(mapStyle);
    expect(getMapProps().overlays.filter(overlay => !overlays.includes(overlay))).toMatchObject([
      {id: 'location'},
    ]);
  });

  it.each([{permission: 'denied'}, {isLocationProviderEnabled: false}])(
    'shows the capital and "Location off" with %j',
    async conditions => {
      await renderApp({conditions: {position: MENDOZA, ...conditions}});

      expect(await screen.findByText('Location off')).toBeOnTheScreen();
      expect(getCamera().center).toEqual(CAPITAL_POSITION);
    },
  );

  it('removes the banner once location is turned on from it', async () => {
    await renderApp({conditions: {permission: 'undetermined'}});

    await pressButton(/Turn on/);

    expect(screen.queryByText('Location off')).toBeNull();
  });

  it('says when only the approximate location is allowed', async () => {
    await renderApp({conditions: {permission: 'approximate'}});

    expect(await screen.findByText('Precise location off')).toBeOnTheScreen();
  });

  it('stays on Argentina for a user who is abroad', async () => {
    const app = await renderApp({conditions: {position: MADRID}});
    await app.emitFixes([MADRID]);

    await pressButton('Show my location');

    expect(screen.getByText('You are outside the map of Argentina')).toBeOnTheScreen();
    expect(getCamera().center).toEqual(CAPITAL_POSITION);
  });
});

describe('compass', () => {
  it('shows the true heading in degrees', async () => {
    await renderApp({conditions: {magneticHeadingDeg: 95}});

    expect(await screen.findByText(/^8[45]°$/)).toBeOnTheScreen();
  });

  it('resets north when pressed', async () => {
    await renderApp();
    await dragMap({center: MENDOZA, bearingDeg: 70});

    await pressButton(/Reset north/);

    expect(getCamera()).toMatchObject({center: MENDOZA, bearingDeg: 0});
  });

  it('is hidden at rest on a phone with no sensor', async () => {
    await renderApp({conditions: {magneticHeadingDeg: null}});

    expect(screen.queryByRole('button', {name: /Reset north/})).toBeNull();
  });

  it('shows the GPS course while moving on a phone with no sensor', async () => {
    const app = await renderApp({conditions: {magneticHeadingDeg: null}});

    await app.emitFixes([{...RETIRO, speedMps: 10, courseDeg: 120}]);

    expect(screen.getByText('120°')).toBeOnTheScreen();
  });

  it('resets a rotated map on a phone with no sensor', async () => {
    await renderApp({conditions: {magneticHeadingDeg: null}});
    await dragMap({center: MENDOZA, bearingDeg: 70});

    await pressButton('Reset north');

    expect(getCamera()).toMatchObject({center: MENDOZA, bearingDeg: 0});
  });

  it('releases the sensor and GPS while another screen is in front', async () => {
    const app = await renderApp();

    await pressButton('Settings');

    expect(app.getOutputs()).toMatchObject({isCompassActive: false, isGpsActive: false});
  });
});

it('credits OpenStreetMap and marks the sample map', async () => {
  await renderApp();

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  expect(screen.getByText('Sample map, not for navigation')).toBeOnTheScreen();
});

it.each([
  ['metric', '200 m'],
  ['imperial', '500 ft'],
])('shows the scale in %s units', async (units, expected) => {
  await renderApp({settings: {units}});

  await dragMap({zoom: 15});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('keeps the Subway/Rail layer on after a restart', async () => {
  const app = await renderApp();
  expect(hasStyleLayer('transit_lines')).toBe(false);
  await pressButton('Map layers');
  await pressControl('checkbox', 'Subway/Rail');

  await app.restartApp();

  expect(hasStyleLayer('transit_lines')).toBe(true);
});

it('returns to the country when the user drags it out of view', async () => {
  await renderApp();

  await dragMap({center: {lat: -40, lon: -20}});

  expect(getCamera().center).toEqual({lat: -40, lon: -53});
});
