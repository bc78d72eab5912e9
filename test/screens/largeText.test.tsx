import {act, screen} from '@testing-library/react-native';

import {openTab, pressButton, renderApp} from '../support/renderApp';
import {setFontScale} from '../support/setFontScale';

it('keeps the guide listed when the text size changes its column count', async () => {
  await renderApp();
  await openTab('Explore');

  await act(async () => setFontScale(2));

  expect(await screen.findByRole('button', {name: 'Bariloche'})).toBeOnTheScreen();
});

describe('at 200% text', () => {
  beforeEach(() => setFontScale(2));

  it('offers the actions of the first run', async () => {
    await renderApp({isFreshInstall: true});

    await pressButton('Not now');

    expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
  });

  it('wraps the choices of a setting', async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByLabelText('Language')).toHaveStyle({flexWrap: 'wrap'});
  });
});
