import {act, screen} from '@testing-library/react-native';

import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

import {pressButton} from '../support/renderApp';
import {openSamplePack} from '../support/samplePack';
import {dragMap, getMapProps, getOverlayFeatures} from '../support/testMapRenderer';
import {createWalkFixes, listTrackKeys, startRun, stopAndSave} from '../support/trackerFlows';

describe('while recording', () => {
  it('shows the time, distance, speeds and pace of a run', async () => {
    const app = await startRun();

    await app.emitFixes(createWalkFixes(0, 1500));

    expect(screen.getByRole('timer', {name: /^Elapsed time 0:\d\d$/})).toBeOnTheScreen();
    expect(screen.getByText(/^1\.(4[89]|50) km$/)).toBeOnTheScreen();
    expect(screen.getAllByText('7.2 km/h')).toHaveLength(2);
    expect(screen.getByText(/8:2\d \/km$/)).toBeOnTheScreen();
  });

  it('marks the start and each kilometre on the map', async () => {
    const app = await startRun();

    await app.emitFixes(createWalkFixes(0, 1100));

    expect(getOverlayFeatures('trackMarkers').map(marker => marker.properties)).toEqual([
      {kind: 'split', label: '1'},
      {kind: 'start'},
    ]);
  });

  it('follows the user instead of framing the line on request', async () => {
    const app = await startRun();
    const fixes = createWalkFixes(0, 100);
    await app.emitFixes(fixes);
    expect(getMapProps().camera.center.lat).toBeLessThan(fixes[40].lat);

    await pressButton('Show my location');

    expect(getMapProps().camera.center.lat).toBe(fixes[50].lat);
  });

  it('leaves the camera where the user moved it', async () => {
    const app = await startRun();
    await dragMap({zoom: 13});
    const {camera} = getMapProps();

    await app.emitFixes(createWalkFixes(0, 100));

    expect(getMapProps().camera).toBe(camera);
  });

  it('shows a notification', async () => {
    const app = await startRun();

    expect(app.getOutputs().backgroundNotification?.title).toBe('Recording your run');
  });

  it('records in the background', async () => {
    const app = await startRun();

    await app.setConditions({isForeground: false});
    await app.emitFixes(createWalkFixes(0, 200));
    await app.setConditions({isForeground: true});
    await stopAndSave();

    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  it('does not render in the background', async () => {
    const app = await startRun();

    await app.setConditions({isForeground: false});
    await app.emitFixes(createWalkFixes(0, 200));

    expect(screen.getByText('0 m')).toBeOnTheScreen();
  });

  it('ignores a cached first fix from another place', async () => {
    const app = await startRun();
    const cachedFix = {
      ...offsetPosition(CAPITAL_POSITION, 90, 500),
      timestampMs: Date.now() - 300_000,
    };

    await app.emitFixes([cachedFix, ...createWalkFixes(0, 200)]);
    await pressButton('Pause');

    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  it('shows no NaN before the first point', async () => {
    await startRun();

    expect(screen.getByText('0 m')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity/)).toBeNull();
  });

  it('saves no track when stopped without points', async () => {
    const app = await startRun();

    await pressButton('Stop');

    expect(screen.getByText(/No movement was recorded/)).toBeOnTheScreen();
    expect(listTrackKeys(app.services.storage)).toEqual([]);
  });
});

describe('Pause', () => {
  async function recordAroundPause() {
    const app = await startRun();
    await app.emitFixes(createWalkFixes(0, 100));
    await pressButton('Pause');
    await app.emitFixes(createWalkFixes(100, 1100));
    await pressButton('Resume');
    await app.emitFixes(createWalkFixes(1100, 1200));
    await pressButton('Pause');
  }

  it('turns off GPS and the notification', async () => {
    const app = await startRun();

    await pressButton('Pause');

    expect(app.getOutputs()).toMatchObject({isGpsActive: false, backgroundNotification: null});
  });

  it('leaves guidance running', async () => {
    const destination = {
      name: 'Plaza',
      kind: 'poi',
      category: 'park',
      lat: -34.6083,
      lon: -58.3722,
    } as const;
    const route = await openSamplePack().routingService.findRoute({
      mode: 'walk',
      from: CAPITAL_POSITION,
      to: destination,
    });
    const app = await startRun();
    await act(async () =>
      app.container.navigationStore.getState().startGuidance(route, {stops: [], destination}),
    );

    await pressButton('Pause');

    expect(app.getOutputs()).toMatchObject({
      isGpsActive: true,
      backgroundNotification: expect.anything(),
    });
  });

  it('leaves the distance travelled meanwhile out of every screen', async () => {
    await recordAroundPause();
    expect(screen.getByText('200 m')).toBeOnTheScreen();

    await stopAndSave();
    expect(screen.getByText('200 m')).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Tracks');
    expect(await screen.findByRole('button', {name: /200 m/})).toBeOnTheScreen();
  });

  it('splits the line into two segments on both maps', async () => {
    await recordAroundPause();
    expect(getOverlayFeatures('track')).toHaveLength(2);

    await stopAndSave();
    expect(getOverlayFeatures('track')).toHaveLength(2);
  });
});
