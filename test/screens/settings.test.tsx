import {screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {darkColors} from '@theme/colors';

import {dropConnection, startPackServer, UPDATE_VERSION} from '../support/packServer';
import {openTab, pressButton, pressControl, renderApp} from '../support/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('Settings', () => {
  it('applies the units to other screens', async () => {
    await openSettings({
      seedStorage: ({profile}) =>
        createBookmarkService(profile).createBookmark({
          name: 'Tigre',
          note: '',
          lat: -34.426,
          lon: -58.58,
        }),
    });

    await pressControl('radio', 'Miles');
    await pressButton('Back');
    await openTab('Bookmarks');

    expect(await screen.findByText('17 mi')).toBeOnTheScreen();
  });

  it('keeps the chosen language after a restart', async () => {
    const app = await openSettings();
    await pressControl('radio', 'Español');

    await app.restartApp();

    expect(await screen.findByRole('tab', {name: 'Marcadores'})).toBeOnTheScreen();
  });

  it('switches to the dark theme', async () => {
    await openSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: darkColors.text});
  });

  it("applies the theme to the system's own controls", async () => {
    const app = await openSettings();

    await pressControl('radio', 'Dark');

    expect(app.getOutputs().theme).toBe('dark');
  });

  it('shows a failed write', async () => {
    const app = await openSettings();
    await app.setConditions({isDiskFull: true});

    await pressControl('radio', 'Miles');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });

  it('speaks a sample on Test voice', async () => {
    const app = await openSettings();

    await pressButton('Test voice');

    expect(app.getOutputs().spokenTexts).toEqual(['Voice guidance is ready. Have a good trip.']);
  });

  it('says when no offline voice is installed', async () => {
    await openSettings({conditions: {hasOfflineVoice: false}});

    expect(await screen.findByText('No offline voice is installed')).toBeOnTheScreen();
  });

  it('credits OpenStreetMap in About', async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });
});

describe('Upgrade', () => {
  async function openUpgrade(billingOutcome) {
    await openSettings({conditions: {billingOutcome}});
    await pressButton('Upgrade');
  }

  it.each(['Purchase', 'Restore purchase'])('unlocks the voice switch after %s', async label => {
    await openUpgrade('purchased');

    await pressButton(label);
    await pressButton('Done');

    expect(await screen.findByRole('switch', {name: 'Voice guidance'})).toBeChecked();
  });

  it('changes nothing when the purchase is cancelled', async () => {
    await openUpgrade('cancelled');

    await pressButton('Purchase');

    expect(screen.getByRole('button', {name: 'Purchase'})).toBeEnabled();
  });

  it('says "No purchase found" when there is nothing to restore', async () => {
    await openUpgrade('cancelled');

    await pressButton('Restore purchase');

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
  });

  it('says when the store is unavailable', async () => {
    await openUpgrade('unavailable');

    await pressButton('Purchase');

    expect(await screen.findByText(/The store is unavailable/)).toBeOnTheScreen();
  });
});

describe('Map pack', () => {
  it('installs an update on request', async () => {
    await openSettings({packBaseUrl: await startPackServer()});
    await pressButton('Map pack');

    await pressButton('Check for updates');
    await pressButton(/^Download [\d.]+ MB$/);

    expect(await screen.findByText(UPDATE_VERSION)).toBeOnTheScreen();
  });

  it('says that Retry continues an interrupted download', async () => {
    await openSettings({packBaseUrl: await startPackServer({sendRoutingFile: dropConnection})});
    await pressButton('Map pack');

    await pressButton('Check for updates');
    await pressButton(/^Download [\d.]+ MB$/);

    expect(await screen.findByText(/Retry skips the files that already arrived/)).toBeOnTheScreen();
  });

  it('asks for a newer app when the published format is unknown', async () => {
    await openSettings({
      packBaseUrl: await startPackServer({manifestChanges: {formatVersion: 999}}),
    });
    await pressButton('Map pack');

    await pressButton('Check for updates');

    expect(
      await screen.findByText('This map needs a newer version of Baqueano.'),
    ).toBeOnTheScreen();
  });

  it('offers no check when the build has no update source', async () => {
    await openSettings();

    await pressButton('Map pack');

    expect(screen.getByText('New maps come with app updates')).toBeOnTheScreen();
  });
});
