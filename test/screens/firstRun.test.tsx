import {screen} from '@testing-library/react-native';

import {startPackServer} from '../support/packServer';
import {pressButton, renderApp} from '../support/renderApp';

it('installs the bundled pack on the first launch', async () => {
  await renderApp({isFreshInstall: true});

  expect(screen.getByText('Your map is ready')).toBeOnTheScreen();
});

it('opens the map after location is allowed', async () => {
  await renderApp({isFreshInstall: true});

  await pressButton('Allow while using the app');

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeSelected();
});

it('is not shown again after a restart', async () => {
  const app = await renderApp({isFreshInstall: true});
  await pressButton('Not now');

  await app.restartApp();

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

it('follows the device language', async () => {
  await renderApp({isFreshInstall: true, conditions: {languageCode: 'es'}});

  expect(screen.getByText('Mirá dónde estás')).toBeOnTheScreen();
});

it('names the space that the pack needs when the disk is full', async () => {
  await renderApp({isFreshInstall: true, conditions: {isDiskFull: true}});

  expect(screen.getByText(/It needs \d+ MB of free space/)).toBeOnTheScreen();
});

it('offers no download while the disk is full', async () => {
  await renderApp({packBaseUrl: await startPackServer(), conditions: {isDiskFull: true}});

  expect(screen.queryByRole('button', {name: 'Download the map again'})).toBeNull();
});

it('installs the pack on Retry once there is space', async () => {
  const app = await renderApp({isFreshInstall: true, conditions: {isDiskFull: true}});
  await app.setConditions({isDiskFull: false});

  await pressButton('Retry');

  expect(await screen.findByText('Your map is ready')).toBeOnTheScreen();
});

it('blocks the app when the pack is corrupt and the phone is offline', async () => {
  await renderApp({
    packBaseUrl: await startPackServer(),
    conditions: {isBundledPackCorrupt: true, isOnline: false},
  });

  expect(screen.getByText('Connect to the internet to download it again')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens the map after a corrupt pack is downloaded again', async () => {
  await renderApp({packBaseUrl: await startPackServer(), conditions: {isBundledPackCorrupt: true}});

  await pressButton('Download the map again');
  await pressButton(/^Download [\d.]+ MB$/);

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});
