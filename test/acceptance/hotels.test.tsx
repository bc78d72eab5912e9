import {screen} from '@testing-library/react-native';

import {openTab, pressButton, renderApp} from '../support/renderApp';

it('says that hotel search needs a connection when offline', async () => {
  await renderApp({conditions: {isOnline: false}});
  await openTab('Explore');
  await pressButton('Buenos Aires');

  await pressButton('Hotels');

  expect(await screen.findByText('Hotel search needs a connection')).toBeOnTheScreen();
});
