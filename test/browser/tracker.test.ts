import type {AppPageOptions} from '../../dev/browser/appPage';
import {chooseFile} from '../../dev/browser/chooseFile';
import {saveSimulatedTrack} from '../../tools/common/saveSimulatedTrack';
import {expectVisibleText, openBrowserApp} from '../support/openBrowserApp';
import {createGpx, TIMED_TRACK} from '../support/trackFixtures';

const createTrackSeedOptions = (...names: string[]): AppPageOptions => ({
  seedStorage: ({history}) => names.forEach(name => saveSimulatedTrack(history, {name})),
});

async function openTracker(options?: AppPageOptions) {
  const app = await openBrowserApp(options);
  await app.openTab('Tracker');
  return app;
}

it('check 7: a 200 m run is saved with its distance and average speed', async () => {
  const app = await openTracker();
  await app.getControl('radio', 'Run').click();
  await app.pressButton('Start');
  await app.pressButton('Got it, start');

  await app.simulateTravel(145);
  await app.pressButton('Stop');
  await app.pressButton('Save track');

  await expectVisibleText(app, 'Moving time');
  await expectVisibleText(app, /^200 m$/);
  await expectVisibleText(app, /^5\.0 km\/h$/);
});

it('check 8: Start opens the upgrade screen for a free user with 3 tracks', async () => {
  const app = await openTracker(createTrackSeedOptions('Uno', 'Dos', 'Tres'));

  await app.pressButton('Start');

  await expectVisibleText(app, /^Purchase/);
});

it('check 11: without location permission, the Tracker offers Settings and records nothing', async () => {
  const app = await openTracker({conditions: {permission: 'denied'}});

  await app.getControl('button', 'Enable location in Settings').waitFor();

  expect(await app.getControl('button', 'Start').isDisabled()).toBe(true);
  expect(await app.getOutputs()).toMatchObject({isGpsActive: false, backgroundNotification: null});
});

it('deletes a track with a swipe', async () => {
  const app = await openTracker(createTrackSeedOptions('Costanera'));
  await app.pressButton('Tracks');
  const {x, y} = (await app.page.getByText('2.40 km').boundingBox())!;

  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x - 150, y, {steps: 10});
  await app.page.mouse.up();
  await app.page.getByText('Delete').click();

  await expectVisibleText(app, 'No tracks yet');
});

it('imports a file from the picker', async () => {
  const app = await openTracker();
  await app.pressButton('Tracks');
  await app.pressButton('Import and export');

  await chooseFile(app, 'subida.gpx', createGpx(TIMED_TRACK));
  await app.pressButton(/Tracks added/);

  await expectVisibleText(app, '1.11 km');
});
