import {createStore} from 'zustand/vanilla';

import {getDeclinationDeg, smoothHeadingDeg} from '@domain/Compass/heading';
import {createCompassStore} from '@store/compass.store';
import {CAPITAL_POSITION} from '@utils/geo';

const USHUAIA = {lat: -54.8, lon: -68.3};

function createCompass() {
  const sensor = {listeners: null, setForeground: null};
  const locationStore = createStore(() => ({fix: null}));
  const services = {
    appState: {watchForeground: listener => (sensor.setForeground = listener)},
    compass: {
      watchHeading(onHeading, onUnavailable) {
        sensor.listeners = {onHeading, onUnavailable};
        return () => (sensor.listeners = null);
      },
    },
  };
  const store = createCompassStore(services, locationStore);
  return {sensor, locationStore, store, release: store.getState().acquireCompass()};
}

beforeEach(() => jest.useFakeTimers({now: Date.UTC(2027, 0, 9)}));
afterEach(() => jest.useRealTimers());

it('corrects the heading by the western declination of Buenos Aires', () => {
  const {sensor, store} = createCompass();

  sensor.listeners.onHeading(0);

  expect(store.getState().headingDeg).toBe(350);
});

it('uses the declination at the current position', () => {
  const {sensor, store, locationStore} = createCompass();
  sensor.listeners.onHeading(0);

  locationStore.setState({fix: USHUAIA});
  sensor.listeners.onHeading(0);

  expect(store.getState().headingDeg).toBe(12);
});

it('gives a declination after the magnetic model has expired', () => {
  expect(getDeclinationDeg(CAPITAL_POSITION, Date.UTC(2040, 0, 1))).toBeCloseTo(-11, 0);
});

it('damps jitter across north', () => {
  expect(smoothHeadingDeg(359, 1)).toBeCloseTo(359.3);
});

it('follows a turn at once', () => {
  expect(smoothHeadingDeg(350, 80)).toBe(80);
});

it('does not notify subscribers while the whole degree is unchanged', () => {
  const {sensor, store} = createCompass();
  const listener = jest.fn();
  sensor.listeners.onHeading(90.3);
  store.subscribe(listener);

  sensor.listeners.onHeading(90.6);

  expect(listener).not.toHaveBeenCalled();
});

it('runs the sensor until its last consumer releases it', () => {
  const {sensor, store, release} = createCompass();
  const releaseSecond = store.getState().acquireCompass();

  release();
  expect(sensor.listeners).not.toBeNull();

  releaseSecond();
  expect(sensor.listeners).toBeNull();
});

it('runs the sensor in the foreground only', () => {
  const {sensor} = createCompass();

  sensor.setForeground(false);
  expect(sensor.listeners).toBeNull();

  sensor.setForeground(true);
  expect(sensor.listeners).not.toBeNull();
});

describe('without a sensor', () => {
  it.each([
    ['the GPS course while moving', 5, 120],
    ['no heading at rest', 0, null],
  ])('reports %s', (_description, speedMps, expected) => {
    const {sensor, store, locationStore} = createCompass();
    sensor.listeners.onUnavailable();

    locationStore.setState({fix: {...CAPITAL_POSITION, speedMps, courseDeg: 120}});

    expect(store.getState()).toMatchObject({hasSensor: false, headingDeg: expected});
  });
});
