import {screen} from '@testing-library/react-native';

import type {StorageService} from '@services';
import {CAPITAL_POSITION} from '@utils/geo';

import {saveSimulatedTrack} from '../../tools/common/saveSimulatedTrack';
import {simulateActivity} from '../../tools/common/simulateActivity';
import {openTab, pressButton, pressControl, renderApp} from './renderApp';

/** Tracks named "Vuelta 1" and so on, each a run of 2.40 km in 13:20. */
export const seedTracks =
  (count: number) =>
  ({history}: StorageService) =>
    Array.from({length: count}, (_, index) =>
      saveSimulatedTrack(history, {name: `Vuelta ${index + 1}`}),
    );

export function listTrackKeys({history}: StorageService) {
  return history.getAllKeys().filter(key => /^(track|trackChunk|recording)\//.test(key));
}

/** Fixes due north of the Obelisco, timed as if the user had left it now at 2 m/s. */
export function createWalkFixes(fromM: number, toM: number) {
  return simulateActivity({
    speedMps: 2,
    durationS: (toM - fromM) / 2,
    startOffsetM: fromM,
    startMs: Date.now() + fromM * 500,
  });
}

export async function openTracker(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    ...options,
    conditions: {position: CAPITAL_POSITION, ...options.conditions},
  });
  await openTab('Tracker');
  return app;
}

export async function openTracks(options?: Parameters<typeof renderApp>[0]) {
  const app = await openTracker(options);
  await pressButton('Tracks');
  return app;
}

export async function startRun() {
  const app = await openTracker({settings: {batteryNoticeSeen: true}});
  await pressControl('radio', 'Run');
  await pressButton('Start');
  return app;
}

export async function stopAndSave() {
  await pressButton('Stop');
  await pressButton('Save track');
  await screen.findByText('Splits');
}
