import {screen} from '@testing-library/react-native';

import type {AppContainer} from '@store/createAppContainer';

import {PALERMO} from '../../tools/common/positions';
import {fillField, pressButton, renderApp} from './renderApp';

type Options = Parameters<typeof renderApp>[0];

const containers: AppContainer[] = [];

// A running session holds a timer, which would delay Jest's exit.
afterEach(() =>
  containers.splice(0).forEach(({navigationStore}) => navigationStore.getState().closeSession()),
);

export async function renderOfflineApp(options: Options = {}) {
  const app = await renderApp({
    ...options,
    conditions: {position: PALERMO, isOnline: false, ...options.conditions},
  });
  containers.push(app.container);
  return app;
}

/** Presses the control that opens Search, and then the first result for `name`. */
export async function pickPlace(controlLabel: string | RegExp, name: string) {
  await pressButton(controlLabel);
  await fillField('Place, address or corner', name);
  await pressButton(new RegExp(name));
}

export async function openPlanner(destinationName: string) {
  await pickPlace('Search Argentina', destinationName);
  await pressButton('Route');
}

export function spyOnRouting({container}: {container: AppContainer}) {
  return jest.spyOn(container.mapPackStore.getState().pack!.routingService, 'findRoute');
}

export const waitForRoute = () => screen.findByRole('tab', {name: 'Steps'});

export async function renderPlannedRoute(destinationName: string, options?: Options) {
  const app = await renderOfflineApp(options);
  await openPlanner(destinationName);
  await waitForRoute();
  return app;
}

export async function pressStart() {
  await waitForRoute();
  await pressButton('Start');
  await screen.findByRole('button', {name: 'End'});
}

/** Guides from Palermo to the Obelisco. */
export async function renderGuidance(options?: Options) {
  const app = await renderPlannedRoute('Obelisco', {isAdvanced: true, ...options});
  await pressStart();
  return app;
}
