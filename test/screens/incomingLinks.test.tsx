import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '../support/renderApp';

it('opens the Place sheet for a geo: link with a label', async () => {
  const app = await renderApp();

  await app.receiveUrl('geo:0,0?q=-32.8895,-68.8458(Punto de encuentro)');

  expect(await screen.findByRole('heading', {name: 'Punto de encuentro'})).toBeOnTheScreen();
});

it('searches for the text of a geo: link with no position', async () => {
  const app = await renderApp();

  await app.receiveUrl('geo:0,0?q=Teatro+Col%C3%B3n');

  expect(await screen.findByDisplayValue('Teatro Colón')).toBeOnTheScreen();
});

it('opens a link that arrived during the first run', async () => {
  const app = await renderApp({isFreshInstall: true});
  await app.receiveUrl('geo:0,0?q=-32.8895,-68.8458(Punto de encuentro)');

  await pressButton('Not now');

  expect(await screen.findByRole('heading', {name: 'Punto de encuentro'})).toBeOnTheScreen();
});

it('says when a link has no location', async () => {
  const app = await renderApp();

  await app.receiveUrl('geo:');

  expect(screen.getByText('That link has no location')).toBeOnTheScreen();
});
