import {act, fireEvent, screen} from '@testing-library/react-native';

import {CodedError} from '@utils/CodedError';

import {RIO_GALLEGOS} from '../../tools/common/positions';
import {
  openPlanner,
  pickPlace,
  pressStart,
  renderOfflineApp,
  renderPlannedRoute,
  spyOnRouting,
  waitForRoute,
} from '../support/plannerActions';
import {openTab, pressButton, pressControl} from '../support/renderApp';
import {getMapProps, getOverlayFeatures} from '../support/testMapRenderer';

const PLAZA_DE_MAYO = {lat: -34.6083, lon: -58.3722};
const MADRID = {lat: 40.4168, lon: -3.7038};

describe('waypoints', () => {
  it('swaps the start and the destination', async () => {
    await renderPlannedRoute('Obelisco');

    await pressButton('Swap start and destination');

    expect(screen.getByLabelText('From: Obelisco')).toBeOnTheScreen();
    expect(screen.getByLabelText('To: My location')).toBeOnTheScreen();
  });

  it('removes a stop', async () => {
    const findRoute = spyOnRouting(await renderPlannedRoute('Obelisco'));
    await pickPlace('Add a stop', 'Café Tortoni');

    await pressButton('Remove stop 1');

    expect(findRoute.mock.lastCall[0].via).toEqual([]);
  });

  it('allows no more than five stops', async () => {
    await renderPlannedRoute('Obelisco');

    for (const name of ['Café Tortoni', 'Teatro Colón', 'Rosario', 'Córdoba', 'Mendoza']) {
      await pickPlace('Add a stop', name);
    }

    expect(screen.getByLabelText('Add a stop')).toBeDisabled();
  });
});

describe('options and facts', () => {
  it('plans again for walking', async () => {
    const findRoute = spyOnRouting(await renderPlannedRoute('Obelisco'));

    await pressControl('radio', 'Walk');

    expect(findRoute.mock.lastCall[0].mode).toBe('walk');
  });

  it('applies an avoid option chosen before a restart', async () => {
    const app = await renderPlannedRoute('Obelisco');
    await pressControl('checkbox', 'Tolls');

    const findRoute = spyOnRouting(await app.restartApp());
    await openPlanner('Teatro Colón');

    expect(findRoute.mock.lastCall[0].avoid).toEqual(['toll']);
  });

  it('warns of the ferry and both borders on the way to Ushuaia', async () => {
    await renderPlannedRoute('Ushuaia', {conditions: {position: RIO_GALLEGOS}});

    expect(screen.getByText('Ferry')).toBeOnTheScreen();
    expect(screen.getByText('2 border crossings')).toBeOnTheScreen();
  });

  it('lists what cannot be avoided before the other facts', async () => {
    await renderPlannedRoute('Ushuaia', {settings: {avoid: ['ferry']}});

    const [firstFact] = screen.getAllByText(/^(Toll on|No gravel|Ferry,)/);

    expect(firstFact).toHaveTextContent('Ferry, not avoidable');
  });

  it('lists a stretch with no fuel before a toll', async () => {
    await renderPlannedRoute('Ushuaia');

    const [firstFact] = screen.getAllByText(/^Toll on|no mapped fuel$/);

    expect(firstFact).toHaveTextContent(/no mapped fuel$/);
  });

  it('says when the route uses what the user avoids', async () => {
    await renderPlannedRoute('Ushuaia', {
      conditions: {position: RIO_GALLEGOS},
      settings: {avoid: ['ferry']},
    });

    expect(screen.getByText('Ferry, not avoidable')).toBeOnTheScreen();
  });
});

describe('steps and preview', () => {
  it('shows a pressed step on the map', async () => {
    await renderPlannedRoute('Obelisco');

    await pressButton(/^Head /);

    const [lon, lat] = getOverlayFeatures('route')[0].geometry.coordinates[0];
    expect(getMapProps().camera.center).toEqual({lat, lon});
  });

  it('moves the scrubber with a screen reader', async () => {
    await renderPlannedRoute('Obelisco');
    await openTab('Preview');

    await act(async () =>
      fireEvent(screen.getByLabelText('Position along the route'), 'accessibilityAction', {
        nativeEvent: {actionName: 'increment'},
      }),
    );

    expect(screen.getByLabelText('Position along the route')).toHaveAccessibilityValue({now: 10});
  });
});

describe('calculation', () => {
  it('aborts the search on Cancel', async () => {
    const findRoute = spyOnRouting(await renderOfflineApp()).mockReturnValueOnce(
      new Promise(() => {}),
    );
    await openPlanner('Obelisco');

    await pressButton('Cancel');

    expect(screen.getByText('Calculation cancelled')).toBeOnTheScreen();
    expect(findRoute.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('calculates again after an unexpected failure', async () => {
    spyOnRouting(await renderOfflineApp()).mockRejectedValueOnce(new Error('disk I/O error'));
    await openPlanner('Obelisco');

    await pressButton('Calculate again');

    expect(await waitForRoute()).toBeOnTheScreen();
  });

  it.each([
    ['no_route', 'No route found'],
    ['same_point', 'Start and destination are the same'],
    ['outside_coverage', 'Outside the map'],
  ])('explains the failure %s', async (code, message) => {
    spyOnRouting(await renderOfflineApp()).mockRejectedValue(new CodedError(code, code));

    await openPlanner('Obelisco');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('offers to change the start when the user is abroad', async () => {
    await renderOfflineApp({conditions: {position: MADRID}});
    await openPlanner('Obelisco');

    await pickPlace('Change start', 'Café Tortoni');

    expect(await waitForRoute()).toBeOnTheScreen();
  });

  it('offers the car for a walk that is too long', async () => {
    await renderPlannedRoute('Mendoza');
    await pressControl('radio', 'Walk');

    await pressButton('Go by car');

    expect(await waitForRoute()).toBeOnTheScreen();
  });
});

describe('start', () => {
  it('offers to route from the current location when From is elsewhere', async () => {
    await renderPlannedRoute('Obelisco');
    await pickPlace('From: My location', 'Café Tortoni');
    await waitForRoute();

    await pressButton('Start');
    await pressButton('Route from here');

    expect(screen.getByLabelText('From: My location')).toBeOnTheScreen();
  });

  it('starts from where the user has moved since planning', async () => {
    const app = await renderPlannedRoute('Obelisco');
    await app.emitFixes([PLAZA_DE_MAYO]);

    await pressStart();

    expect(app.container.navigationStore.getState().getGuidedRoute().from).toMatchObject(
      PLAZA_DE_MAYO,
    );
  });

  it('aborts the start when the user goes back during its calculation', async () => {
    const app = await renderPlannedRoute('Obelisco');
    await app.emitFixes([PLAZA_DE_MAYO]);
    const findRoute = spyOnRouting(app).mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Start');

    await pressButton('Back');

    expect(findRoute.mock.lastCall[1].signal.aborted).toBe(true);
  });

  it('plans from a chosen start with location denied, and asks for location instead of starting', async () => {
    await renderOfflineApp({conditions: {permission: 'denied'}});
    await openPlanner('Obelisco');

    await pickPlace('Choose a place instead', 'Café Tortoni');
    await waitForRoute();

    expect(screen.getByRole('button', {name: 'Enable location in Settings'})).toBeOnTheScreen();
  });
});
