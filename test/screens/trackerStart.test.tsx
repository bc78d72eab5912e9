import {screen} from '@testing-library/react-native';

import {CAPITAL_POSITION} from '@utils/geo';

import {pressButton, renderApp} from '../support/renderApp';
import {openTracker, seedTracks} from '../support/trackerFlows';

const BATTERY_WARNING = 'Recording can drain your battery';

describe('battery notice', () => {
  it('starts nothing when declined, and comes back at the next Start', async () => {
    const app = await openTracker();
    await pressButton('Start');

    await pressButton('Not now');
    await pressButton('Start');

    expect(screen.getByText(BATTERY_WARNING)).toBeOnTheScreen();
    expect(app.getOutputs().backgroundNotification).toBeNull();
  });

  it('is remembered once accepted', async () => {
    const app = await openTracker();
    await pressButton('Start');
    await pressButton('Got it, start');

    const {container} = await app.restartApp();

    expect(container.settingsStore.getState().settings.batteryNoticeSeen).toBe(true);
  });

  it('can be reread from Settings', async () => {
    await renderApp({settings: {batteryNoticeSeen: true}});

    await pressButton('Settings');
    await pressButton(/Battery use/);

    expect(screen.getByText(BATTERY_WARNING)).toBeOnTheScreen();
  });

  it('opens the phone’s settings', async () => {
    const app = await openTracker();
    const openAppSettings = jest.spyOn(app.services.permissions, 'openAppSettings');
    await pressButton('Start');

    await pressButton('Open phone settings');

    expect(openAppSettings).toHaveBeenCalled();
  });
});

describe('before the start', () => {
  it.each([
    ['GPS ready', 5],
    ['Weak GPS', 60],
  ])('shows "%s" for an accuracy of %d m', async (status, accuracyM) => {
    const app = await openTracker();

    await app.emitFixes([{...CAPITAL_POSITION, accuracyM}]);

    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  it('shows that there is no fix yet', async () => {
    await openTracker({conditions: {hasGpsSignal: false}});

    expect(screen.getByText('Finding GPS…')).toBeOnTheScreen();
  });

  it.each([
    [2, false],
    [3, true],
  ])('starts with %d saved tracks when isAdvanced is %s', async (trackCount, isAdvanced) => {
    await openTracker({
      isAdvanced,
      seedStorage: seedTracks(trackCount),
      settings: {batteryNoticeSeen: true},
    });

    await pressButton('Start');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });
});
