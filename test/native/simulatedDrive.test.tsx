import {fireEvent, render, screen} from '@testing-library/react-native';

import {getDistanceM, offsetPosition} from '@utils/geo';

import {createSimulatedDrive} from '../../dev/phone/simulatedDrive';
import {SimulatedDriveSwitch} from '../../dev/phone/SimulatedDriveSwitch';

const START = {lat: -32.89, lon: -68.84};
const END = offsetPosition(START, 90, 200);
const ROUTE = {mode: 'car', distanceM: 200, durationS: 10, polyline: [START, END]};
const REAL_FIX = {...START, timestampMs: 0, accuracyM: 5, speedMps: 0, courseDeg: null};

function startWatch() {
  const realLocation = {watchPosition: jest.fn(() => jest.fn())};
  const {location, store} = createSimulatedDrive(realLocation, () => ROUTE);
  const onFix = jest.fn();
  const stopWatch = location.watchPosition(onFix, jest.fn());
  const [emitRealFix] = realLocation.watchPosition.mock.lastCall;
  render(<SimulatedDriveSwitch store={store} />);
  return {onFix, stopWatch, emitRealFix};
}

const pressSwitch = () => fireEvent.press(screen.getByRole('switch', {name: 'Simulated drive'}));

beforeEach(() => jest.useFakeTimers());

it('reports only real fixes by default', () => {
  const {onFix, emitRealFix} = startWatch();
  emitRealFix(REAL_FIX);
  jest.advanceTimersByTime(5000);

  expect(onFix.mock.calls).toEqual([[REAL_FIX]]);
});

it('ignores real fixes while switched on', () => {
  const {onFix, emitRealFix} = startWatch();
  pressSwitch();
  emitRealFix(REAL_FIX);

  expect(onFix).not.toHaveBeenCalled();
});

it('drives to the end of the guided route', () => {
  const {onFix} = startWatch();
  pressSwitch();
  jest.advanceTimersByTime(10_000);

  expect(getDistanceM(onFix.mock.lastCall[0], END)).toBeLessThan(1);
});

it('reports nothing after the watch stops', () => {
  const {onFix, stopWatch} = startWatch();
  pressSwitch();
  stopWatch();
  jest.advanceTimersByTime(5000);

  expect(onFix).not.toHaveBeenCalled();
});
