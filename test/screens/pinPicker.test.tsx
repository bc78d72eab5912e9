import {act, fireEvent, screen} from '@testing-library/react-native';

import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import {PALERMO} from '../../tools/common/positions';
import {
  openPlanner,
  renderOfflineApp,
  renderPlannedRoute,
  spyOnRouting,
  waitForRoute,
} from '../support/plannerActions';
import {pressButton} from '../support/renderApp';
import {dragMap, getMapProps} from '../support/testMapRenderer';

const AVENIDA_CORRIENTES = {lat: -34.60435, lon: -58.3916};
const MENDOZA = {lat: -32.8895, lon: -68.8458};

async function openPinPicker(controlLabel: string) {
  await pressButton(controlLabel);
  await pressButton('Choose on map');
}

describe('the first view', () => {
  it('is the place that is being changed', async () => {
    await renderPlannedRoute('Mendoza');

    await openPinPicker('To: Mendoza');

    expect(getDistanceM(getMapProps().camera.center, MENDOZA)).toBeLessThan(5000);
  });

  it("is the user's position for a new stop", async () => {
    await renderPlannedRoute('Obelisco');

    await openPinPicker('Add a stop');

    expect(getMapProps().camera.center).toEqual(PALERMO);
  });

  it('is the capital with location denied', async () => {
    await renderOfflineApp({conditions: {permission: 'denied'}});
    await openPlanner('Obelisco');

    await openPinPicker('Choose a place instead');

    expect(getMapProps().camera.center).toEqual(CAPITAL_POSITION);
  });
});

describe('moving the map', () => {
  beforeEach(async () => {
    await renderPlannedRoute('Obelisco');
    await openPinPicker('Add a stop');
  });

  it('names the address under the pin', async () => {
    await dragMap({center: AVENIDA_CORRIENTES});

    expect(await screen.findByText(/^Avenida Corrientes/)).toBeOnTheScreen();
  });

  it('allows no choice until the map stops', async () => {
    await act(async () => getMapProps().onUserGesture());

    expect(screen.getByRole('button', {name: 'Use this point'})).toBeDisabled();
  });

  it('keeps the point under the pin when the panel changes its height', async () => {
    await dragMap({center: AVENIDA_CORRIENTES});

    fireEvent(screen.getByText('Use this point'), 'layout', {
      nativeEvent: {layout: {width: 390, height: 240}},
    });

    expect(getMapProps().camera).toMatchObject({
      center: AVENIDA_CORRIENTES,
      padding: {bottom: 240},
    });
  });
});

describe('the chosen point', () => {
  it.each([
    ['Add a stop', {via: [AVENIDA_CORRIENTES]}],
    ['From: My location', {from: AVENIDA_CORRIENTES}],
    ['To: Obelisco', {to: AVENIDA_CORRIENTES}],
  ])('is routed after "%s"', async (controlLabel, expectedRequest) => {
    const findRoute = spyOnRouting(await renderPlannedRoute('Obelisco'));
    await openPinPicker(controlLabel);

    await dragMap({center: AVENIDA_CORRIENTES});
    await pressButton('Use this point');
    await waitForRoute();

    expect(findRoute.mock.lastCall[0]).toMatchObject(expectedRequest);
  });

  it('is discarded on Back', async () => {
    await renderPlannedRoute('Obelisco');
    await openPinPicker('To: Obelisco');
    await dragMap({center: AVENIDA_CORRIENTES});

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('To: Obelisco')).toBeOnTheScreen();
  });
});
