import {act, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {FIX_TIMEOUT_MS} from '@domain/Navigation/motion';

import {
  pickPlace,
  pressStart,
  renderGuidance,
  renderPlannedRoute,
  spyOnRouting,
} from '../support/plannerActions';
import {pressButton} from '../support/renderApp';
import {dragMap, getMapProps, getOverlayFeatures} from '../support/testMapRenderer';

async function travelDistance(app, distanceM: number) {
  await app.simulateTravel(1);
  const {speedMps} = app.container.locationStore.getState().fix;
  await app.simulateTravel(Math.round(distanceM / speedMps) - 1);
}

describe('voice', () => {
  it.each([
    ['for a free user', {isAdvanced: false}],
    ['with voice off in Settings', {settings: {voice: false}}],
  ])('is silent %s', async (_title, options) => {
    const app = await renderGuidance(options);

    await app.simulateTravel(100);

    expect(app.getOutputs().spokenTexts).toEqual([]);
  });

  it("opens Upgrade from a free user's voice button", async () => {
    await renderGuidance({isAdvanced: false});

    await pressButton('Unlock voice guidance');

    expect(await screen.findByRole('button', {name: /^Restore/})).toBeOnTheScreen();
  });

  it('says nothing more after Mute', async () => {
    const app = await renderGuidance();
    await pressButton('Mute voice');
    const {spokenTexts} = app.getOutputs();

    await app.simulateTravel(100);

    expect(app.getOutputs().spokenTexts).toEqual(spokenTexts);
  });

  it('keeps speaking with the screen locked', async () => {
    const app = await renderGuidance();
    await app.setConditions({isForeground: false});

    await app.simulateTravel(900);

    expect(app.getOutputs().spokenTexts.at(-1)).toMatch(/^You have arrived/);
  });

  it('shows an indicator and keeps guiding when speech fails', async () => {
    const app = await renderGuidance({conditions: {isSpeechFailing: true}});

    await app.simulateTravel(10);

    expect(screen.getByText('Voice unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Speed [1-9]\d km\/h$/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('shows an indicator from 10 s without a fix until the next one', async () => {
    const app = await renderGuidance();
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
    await app.simulateTravel(1);
    const [runTimeout] = setTimeoutSpy.mock.calls.findLast(
      ([, delayMs]) => delayMs === FIX_TIMEOUT_MS,
    );
    setTimeoutSpy.mockRestore();

    act(() => runTimeout());
    expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();

    await app.simulateTravel(1);
    expect(screen.queryByText('Searching for GPS…')).toBeNull();
  });

  it('asks for location when the permission is revoked', async () => {
    const app = await renderGuidance();

    await app.setConditions({permission: 'denied'});

    expect(screen.getByRole('button', {name: 'Enable location in Settings'})).toBeOnTheScreen();
  });
});

describe('rerouting', () => {
  async function leaveRoute(app) {
    await app.simulateTravel(60);
    app.leaveRoute();
    await app.simulateTravel(11);
  }

  it('names no road to follow before the new route is found', async () => {
    const app = await renderGuidance();
    spyOnRouting(app).mockReturnValue(new Promise(() => {}));

    await leaveRoute(app);

    expect(screen.getByText('Keep going')).toBeOnTheScreen();
  });

  it.each([
    [{maneuver: 'straight', streetName: 'Avenida Córdoba'}, 'Keep going on Av. Córdoba'],
    [{maneuver: 'u_turn'}, 'Make a U-turn'],
  ])('advises the first step of the new route, %o', async (departure, expected) => {
    const app = await renderGuidance();
    const route = app.container.navigationStore.getState().getGuidedRoute();
    const steps = route.steps.with(0, {...route.steps[0], ...departure});
    spyOnRouting(app).mockResolvedValue({...route, steps});

    await leaveRoute(app);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('does not resend the route geometry on a fix', async () => {
    const app = await renderGuidance();
    const [route, driven] = ['route', 'driven'].map(getOverlayFeatures);

    await app.simulateTravel(100);

    expect(getOverlayFeatures('route')).toBe(route);
    expect(getOverlayFeatures('driven')).toBe(driven);
  });

  it('does not re-render the Map tab on a fix', async () => {
    const app = await renderGuidance();
    const getTabMapProps = () =>
      screen.getAllByTestId('map-view', {hidden: true})[0].props.mapProps;
    const tabMapProps = getTabMapProps();

    await app.simulateTravel(100);

    expect(getTabMapProps() === tabMapProps).toBe(true);
  });

  it('does not render while the screen is locked', async () => {
    const app = await renderGuidance();
    await app.setConditions({isForeground: false});
    const {camera} = getMapProps();

    await app.simulateTravel(100);

    expect(getMapProps().camera).toBe(camera);
  });

  it('stops following after a pan until Re-centre', async () => {
    const app = await renderGuidance();
    await dragMap({zoom: 12});
    const {center} = getMapProps().camera;

    await app.simulateTravel(10);
    expect(getMapProps().camera.center).toEqual(center);

    await pressButton('Re-centre');
    expect(getMapProps().camera.center).not.toEqual(center);
  });

  it("keeps OpenStreetMap's credit visible", async () => {
    await renderGuidance();

    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  it('shows the overview flat and north up', async () => {
    await renderGuidance();

    await pressButton('Route overview');

    expect(getMapProps().camera).toMatchObject({bearingDeg: 0, pitchDeg: 0});
  });
});

describe('ending', () => {
  it('holds GPS, the background task and the screen only until End', async () => {
    const app = await renderGuidance();
    expect(app.getOutputs()).toMatchObject({
      isGpsActive: true,
      isKeepingAwake: true,
      backgroundNotification: {title: 'Navigating to Obelisco'},
    });

    await pressButton('End');

    expect(app.getOutputs()).toMatchObject({
      isGpsActive: false,
      isKeepingAwake: false,
      backgroundNotification: null,
    });
  });

  it('leaves GPS running for another background consumer', async () => {
    const app = await renderGuidance();
    const backgroundNotification = {title: 'Recording', description: 'Run'};
    app.container.locationStore.getState().acquireLocation({backgroundNotification});

    await pressButton('End');

    expect(app.getOutputs()).toMatchObject({isGpsActive: true, backgroundNotification});
  });

  it('summarizes the distance travelled on End', async () => {
    const app = await renderGuidance();
    await travelDistance(app, 2000);

    await pressButton('End');

    expect(screen.getByText('2.0 km')).toBeOnTheScreen();
  });

  it('closes the session after the arrival summary', async () => {
    const app = await renderGuidance();
    await app.simulateTravel(900);
    expect(screen.getByText('You have arrived')).toBeOnTheScreen();

    await pressButton('Done');

    expect(app.container.navigationStore.getState().session).toBeNull();
  });

  it("asks before ending on Android's back button", async () => {
    await renderPlannedRoute('Obelisco');
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressStart();

    await act(async () => addListener.mock.lastCall[1]());
    platform.restore();

    expect(screen.getByText('End navigation?')).toBeOnTheScreen();
  });
});

it('shows the distance to the next stop', async () => {
  await renderPlannedRoute('Mendoza');
  await pickPlace('Add a stop', 'Café Tortoni');

  await pressStart();

  expect(screen.getByText(/^Stop · \d\.\d km$/)).toBeOnTheScreen();
});

it('routes past a skipped stop', async () => {
  const {container} = await renderPlannedRoute('Obelisco');
  await pickPlace('Add a stop', 'Café Tortoni');
  await pressStart();

  await pressButton('Skip stop');

  await waitFor(() =>
    expect(container.navigationStore.getState().getGuidedRoute().via).toEqual([]),
  );
});

describe('after the process is killed', () => {
  it('resumes guidance to the same destination', async () => {
    const app = await renderGuidance();
    await travelDistance(app, 2000);
    const restartedApp = await app.restartApp();

    await pressButton('Resume');
    await screen.findByRole('button', {name: 'End'});
    await restartedApp.simulateTravel(900);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
  });

  it('does not offer again what was discarded', async () => {
    const app = await (await renderGuidance()).restartApp();
    await pressButton('Discard');

    await app.restartApp();

    expect(screen.queryByText('Resume navigation?')).toBeNull();
  });

  it('does not offer guidance that had ended', async () => {
    const app = await renderGuidance();
    await pressButton('End');

    await app.restartApp();

    expect(screen.queryByText('Resume navigation?')).toBeNull();
  });
});
