import DeviceInfo from 'react-native-device-info';

import {emitNativeEvent, installNativeModule, setPlatform} from './support/nativeModule';

jest.mock('react-native-device-info', () => ({isLocationEnabledSync: jest.fn()}));

const geolocation = installNativeModule('RNFusedLocation', {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
});
const {nativeLocation} = require('@native/nativeLocation');

const onFix = jest.fn();
const onError = jest.fn();
let stopWatch;

function emitPosition(coords) {
  emitNativeEvent('geolocationDidChange', {
    coords: {
      latitude: -34.6,
      longitude: -58.4,
      altitude: 25,
      accuracy: 5,
      heading: 90,
      speed: 12.5,
      ...coords,
    },
    timestamp: 1_800_000_000_000.25,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceInfo.isLocationEnabledSync.mockReturnValue(false);
  setPlatform('android');
  stopWatch = nativeLocation.watchPosition(onFix, onError);
});

afterEach(() => stopWatch());

it('asks for a precise fix every second, with no distance filter', () => {
  expect(geolocation.startObserving.mock.lastCall[0]).toMatchObject({
    accuracy: {android: 'high', ios: 'best'},
    distanceFilter: 0,
    interval: 1000,
  });
});

it('converts a position to a fix', () => {
  emitPosition({});

  expect(onFix).toHaveBeenCalledWith({
    lat: -34.6,
    lon: -58.4,
    timestampMs: 1_800_000_000_000,
    accuracyM: 5,
    speedMps: 12.5,
    courseDeg: 90,
  });
});

it('reads a negative speed and course on iOS as missing', () => {
  setPlatform('ios');
  emitPosition({speed: -1, heading: -1});

  expect(onFix.mock.lastCall[0]).toMatchObject({speedMps: null, courseDeg: null});
});

it('drops a position that iOS marks as invalid', () => {
  setPlatform('ios');
  emitPosition({accuracy: -1});

  expect(onFix).not.toHaveBeenCalled();
});

it('keeps a zero speed on Android while the phone is at rest', () => {
  emitPosition({speed: 0});
  emitPosition({speed: 0, latitude: -34.60001});

  expect(onFix.mock.lastCall[0].speedMps).toBe(0);
});

it('reads a zero speed and course on Android as missing during a walk', () => {
  for (let second = 0; second < 6; second++) {
    emitPosition({speed: 0, heading: 0, latitude: -34.6 + second * 0.000013});
  }

  expect(onFix.mock.lastCall[0]).toMatchObject({speedMps: null, courseDeg: null});
});

it.each([
  {code: 1, isLocationEnabled: true, expected: 'permission_denied'},
  {code: 2, isLocationEnabled: false, expected: 'provider_disabled'},
  {code: 2, isLocationEnabled: true, expected: 'unavailable'},
])('reports error $code as $expected', ({code, isLocationEnabled, expected}) => {
  DeviceInfo.isLocationEnabledSync.mockReturnValue(isLocationEnabled);
  emitNativeEvent('geolocationError', {code, message: ''});

  expect(onError).toHaveBeenCalledWith(expected);
});

it('restarts an Android watch that began with location switched off', () => {
  emitNativeEvent('geolocationError', {code: 2, message: 'No location provider available.'});
  jest.advanceTimersByTime(3000);

  expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
});

it('does not restart a watch that was stopped', () => {
  emitNativeEvent('geolocationError', {code: 2, message: 'No location provider available.'});
  stopWatch();
  jest.advanceTimersByTime(3000);

  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
});

it('switches the GPS off when the watch stops', () => {
  stopWatch();

  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});
