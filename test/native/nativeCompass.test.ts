let support;
let magnetometer;
let orientation;
let onHeading;
let onUnavailable;

function installSensor(name) {
  const sensor = support.installNativeModule(name, {
    isRunning: false,
    isAvailable: jest.fn().mockResolvedValue(null),
    setUpdateInterval: jest.fn(),
    startUpdates: () => (sensor.isRunning = true),
    stopUpdates: () => (sensor.isRunning = false),
  });
  return sensor;
}

function watchHeading() {
  return require('@native/nativeCompass').nativeCompass.watchHeading(onHeading, onUnavailable);
}

async function emitMagnetometerReading() {
  await support.flushPromises();
  support.emitNativeEvent('RNSensorsMagnetometer', {x: 17, y: -3, z: 15, timestamp: 0});
  await support.flushPromises();
}

beforeEach(() => {
  // The library caches each sensor's availability.
  jest.resetModules();
  support = require('./support/nativeModule');
  magnetometer = installSensor('RNSensorsMagnetometer');
  orientation = installSensor('RNSensorsOrientation');
  onHeading = jest.fn();
  onUnavailable = jest.fn();
});

const {SQRT1_2} = Math;

it.each([
  ['android', 'portrait', 'flat', 0, [0, 0, 0, 1]],
  ['android', 'portrait', 'flat', 270, [0, 0, SQRT1_2, SQRT1_2]],
  ['android', 'portrait', 'upright', 270, [0.5, 0.5, 0.5, 0.5]],
  ['android', 'landscape', 'upright on its left edge', 90, [0, -SQRT1_2, 0, SQRT1_2]],
  ['android', 'landscape', 'upright on its right edge', 270, [0, SQRT1_2, 0, SQRT1_2]],
  ['android', 'landscape', 'tilted towards its right edge', 270, [0, 0.259, 0, 0.966]],
  ['ios', 'portrait', 'flat', 270, [0, 0, 0, 1]],
  ['ios', 'portrait', 'flat', 90, [0, 0, 1, 0]],
])(
  'on %s in %s, a phone that is %s faces %d degrees',
  async (platform, layout, _pose, expectedDeg, [qx, qy, qz, qw]) => {
    support.setPlatform(platform);
    const size = layout === 'portrait' ? {width: 390, height: 844} : {width: 844, height: 390};
    require('react-native').Dimensions.set({window: size, screen: size});
    watchHeading();
    await emitMagnetometerReading();
    support.emitNativeEvent('RNSensorsOrientation', {qx, qy, qz, qw, timestamp: 0});

    expect(onHeading.mock.lastCall[0]).toBeCloseTo(expectedDeg);
  },
);

it('reports a phone with no magnetometer', async () => {
  magnetometer.isAvailable.mockRejectedValue(new Error('No RNSensorsMagnetometer found'));
  watchHeading();
  await support.flushPromises();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('leaves no sensor running after the watch stops', async () => {
  const stopWatch = watchHeading();
  await emitMagnetometerReading();
  stopWatch();

  expect([magnetometer.isRunning, orientation.isRunning]).toEqual([false, false]);
});

it('starts no sensor for a watch that stops during the availability check', async () => {
  const stopWatch = watchHeading();
  stopWatch();
  await support.flushPromises();

  expect(magnetometer.isRunning).toBe(false);
});
