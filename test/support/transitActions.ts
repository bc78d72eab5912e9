import {fillField, openTab, pressButton} from './renderApp';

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
