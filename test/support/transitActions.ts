import {screen} from '@testing-library/react-native';

import type {TransitSource} from '@services';

import {UNSEEDED_NETWORK} from '../../dev/standIns/unseededNetwork';
import {fillField, openTab, pressButton, pressControl, renderApp} from './renderApp';

export const findButton = (name: string | RegExp) => screen.findByRole('button', {name});

export function createSource(overrides: Partial<TransitSource> = {}): TransitSource {
  return {
    isConfigured: true,
    fetchCityList: async () => [UNSEEDED_NETWORK],
    fetchCity: async () => UNSEEDED_NETWORK,
    ...overrides,
  };
}

export async function openTransit(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({isAdvanced: true, ...options});
  await openTab('Transit');
  await findButton('Go');
  return app;
}

export async function chooseRosario() {
  await pressButton('Buenos Aires, change city');
  await pressControl('radio', 'Rosario, Not downloaded');
}

export async function chooseStation(end: 'From' | 'To', name: string, lineName: string) {
  await pressButton(new RegExp(`^${end}: `));
  await fillField('Search stations', name);
  await pressButton(`${name}, Line ${lineName}`);
}

/** Each end is a station's name and the short name of its line. */
export async function planTransitTrip(from: [string, string], to: [string, string]) {
  await openTab('Transit');
  await chooseStation('From', ...from);
  await chooseStation('To', ...to);
  await pressButton('Go');
}
