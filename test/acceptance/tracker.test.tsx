import {screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../support/renderApp';
import {
  createWalkFixes,
  listTrackKeys,
  openTracker,
  seedTracks,
  stopAndSave,
} from '../support/trackerFlows';

it('check 7: a 200 m run is saved with its distance and average speed', async () => {
  const app = await openTracker();
  await pressControl('radio', 'Run');
  await pressButton('Start');
  await pressButton('Got it, start');

  await app.emitFixes(createWalkFixes(0, 200));
  await stopAndSave();

  expect(screen.getByText('200 m')).toBeOnTheScreen();
  expect(screen.getByText('7.2 km/h')).toBeOnTheScreen();
});

it('check 8: Start opens the upgrade screen for a free user with 3 tracks', async () => {
  await openTracker({seedStorage: seedTracks(3)});

  await pressButton('Start');

  expect(await screen.findByRole('button', {name: /Purchase/})).toBeOnTheScreen();
});

it('check 11: without location permission, the Tracker offers Settings and records nothing', async () => {
  const app = await openTracker({
    conditions: {permission: 'denied'},
    settings: {batteryNoticeSeen: true},
  });

  await pressButton('Start');
  await app.emitFixes(createWalkFixes(0, 200));

  expect(screen.getByRole('button', {name: 'Enable location in Settings'})).toBeOnTheScreen();
  expect(listTrackKeys(app.services.storage)).toEqual([]);
});
