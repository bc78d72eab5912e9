import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {openTab, pressButton, renderApp} from '../support/renderApp';
import {openTracks, seedTracks} from '../support/trackerFlows';
import {createGpx, createPickedFile, TIMED_TRACK} from '../support/trackFixtures';
import {findButton, openTransit, planTransitTrip} from '../support/transitActions';

async function openTrip() {
  await openTransit();
  await planTransitTrip(['Bulnes', 'D'], ['San Juan', 'C']);
}

afterEach(() => jest.restoreAllMocks());

describe('the tab bar', () => {
  it('stays under Tracks', async () => {
    await openTracks();

    expect(screen.getByRole('tab', {name: 'Tracker'})).toBeSelected();
  });

  it('stays under a trip', async () => {
    await openTrip();

    expect(screen.getByRole('tab', {name: 'Transit'})).toBeSelected();
  });

  it('is covered by a track’s detail', async () => {
    await openTracks({seedStorage: seedTracks(1)});

    await pressButton(/Vuelta 1/);
    await screen.findByText('Splits');

    expect(screen.queryByRole('tab')).toBeNull();
  });
});

describe('a tab’s stack', () => {
  it('keeps a trip while another tab is open', async () => {
    await openTrip();
    await openTab('Map');

    await openTab('Transit');

    expect(screen.getByText('Change to line C')).toBeOnTheScreen();
  });

  it('returns to its first screen when the active tab is pressed', async () => {
    await openTrip();

    await openTab('Transit');

    expect(await findButton('From: Bulnes')).toBeOnTheScreen();
  });

  it('returns to its first screen on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openTracks();
    const [[, handleBack]] = addListener.mock.calls;

    await act(async () => handleBack({type: 'hardwareBackPress', timeStamp: 0}));

    expect(await findButton('Start')).toBeOnTheScreen();
  });
});

describe('Tracks, opened from an import', () => {
  const pickFile = async () => createPickedFile(createGpx(TIMED_TRACK));

  async function importAndShowTracks() {
    await pressButton('Import and export');
    await pressButton('Choose a file');
    await pressButton(/Tracks added/);
  }

  it('goes back to a Tracker that was never opened', async () => {
    await renderApp({pickFile});
    await openTab('Bookmarks');
    await importAndShowTracks();

    await pressButton('Back');

    expect(await findButton('Start')).toBeOnTheScreen();
  });

  it('is not stacked twice', async () => {
    await openTracks({pickFile});
    await importAndShowTracks();

    await pressButton('Back');

    expect(await findButton('Start')).toBeOnTheScreen();
  });
});
