import {screen} from '@testing-library/react-native';

import {fillField, pressButton, renderApp} from '../support/renderApp';

it('finds the city of Mendoza on a fresh install in airplane mode', async () => {
  await renderApp({isFreshInstall: true, conditions: {isOnline: false}});
  await pressButton('Allow while using the app');

  await pressButton('Search Argentina');
  await fillField('Place, address or corner', 'Mendoza');

  const [firstResult] = await screen.findAllByRole('button', {name: /Mendoza/});
  expect(firstResult).toHaveTextContent(/MendozaCity/);
});
