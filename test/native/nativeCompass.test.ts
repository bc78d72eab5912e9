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

it.each([
  {platform: 'android', yaw: 0, expectedDeg: 0},
  {platform: 'android', yaw: -Math.PI / 2, expectedDeg: 270},
  {platform: 'ios', yaw: -Math.PI / 2, expectedDeg: 0},
  {platform: 'ios', yaw: Math.PI, expectedDeg: 90},
])(
  'converts yaw $yaw on $platform to $expectedDeg degrees',
  async ({platform, yaw, expectedDeg}) => {
    support.setPlatform(platform);
    watchHeading();
    await emitMagnetometerReading();
    support.emitNativeEvent('RNSensorsOrientation', {yaw, pitch: 0.4, roll: 0.1, timestamp: 0});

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
