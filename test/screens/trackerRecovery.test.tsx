import {screen} from '@testing-library/react-native';

import {pressButton} from '../support/renderApp';
import {createWalkFixes, startRun, stopAndSave} from '../support/trackerFlows';

describe('after the process is killed', () => {
  async function killDuringRun() {
    const app = await startRun();
    await app.emitFixes(createWalkFixes(0, 200));
    const {totals} = app.container.recordingStore.getState().recording!;
    return {app: await app.restartApp(), distanceM: totals.distanceM};
  }

  it('offers to save the recorded points', async () => {
    const {distanceM} = await killDuringRun();

    await pressButton('Save track');
    await screen.findByText('Splits');

    expect(screen.getByText(`${Math.round(distanceM)} m`)).toBeOnTheScreen();
  });

  it('offers to resume after the recorded points', async () => {
    const {app, distanceM} = await killDuringRun();

    await pressButton('Resume');
    await app.emitFixes(createWalkFixes(200, 300));
    await stopAndSave();

    expect(screen.getByText(`${Math.round(distanceM + 100)} m`)).toBeOnTheScreen();
  });

  it('starts no background task before the user chooses', async () => {
    const {app} = await killDuringRun();

    await screen.findByText('Your track was interrupted');

    expect(app.getOutputs().backgroundNotification).toBeNull();
  });
});

describe('with a full disk', () => {
  async function recordWithFullDisk() {
    const app = await startRun();
    await app.setConditions({isDiskFull: true});
    await app.emitFixes(createWalkFixes(0, 200));
    return app;
  }

  it('warns that points are not being saved', async () => {
    await recordWithFullDisk();

    expect(screen.getByText('New points are not being saved')).toBeOnTheScreen();
  });

  it('stores the held points once there is room', async () => {
    const app = await recordWithFullDisk();
    await app.setConditions({isDiskFull: false});
    await app.emitFixes(createWalkFixes(202, 202));
    const {openChunk} = app.container.recordingStore.getState().recording!;

    const {container} = await app.restartApp();

    expect(container.recordingStore.getState().recording?.openChunk).toEqual(openChunk);
  });

  it('keeps the recording when Stop cannot save it', async () => {
    const app = await recordWithFullDisk();
    await pressButton('Stop');
    await pressButton('Save track');

    await app.setConditions({isDiskFull: false});
    await stopAndSave();

    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });
});
