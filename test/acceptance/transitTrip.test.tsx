import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {planTransitTrip} from '../support/transitActions';

it('plans an offline trip between two lines, with one transfer and an estimated time', async () => {
  await renderApp({isAdvanced: true, conditions: {isOnline: false}});

  await planTransitTrip(['Plaza Italia', 'D'], ['San Juan', 'C']);

  expect(await screen.findByText(/^12 stops · 1 transfer · arrive/)).toBeOnTheScreen();
  expect(screen.getByText('28 min')).toBeOnTheScreen();
});
