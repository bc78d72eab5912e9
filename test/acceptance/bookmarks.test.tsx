import {screen} from '@testing-library/react-native';

import {CAPITAL_POSITION} from '@utils/geo';

import {fillField, openTab, pressButton, renderApp} from '../support/renderApp';
import {longPressMap} from '../support/testMapRenderer';

async function saveBookmarkFromMap() {
  await renderApp();
  await longPressMap(CAPITAL_POSITION);
  await pressButton('Bookmark');
  await fillField('Name', 'Hotel base');
  await pressButton('Save');
  await pressButton('Close');
  await openTab('Bookmarks');
}

it('lists a bookmark saved from a long press', async () => {
  await saveBookmarkFromMap();

  expect(await screen.findByText('Hotel base')).toBeOnTheScreen();
});

it('restores the empty state when the only bookmark is deleted', async () => {
  await saveBookmarkFromMap();

  await pressButton('Edit Hotel base');
  await pressButton('Delete bookmark');

  expect(await screen.findByText('No bookmarks yet.')).toBeOnTheScreen();
  expect(screen.getByText('Long-press the map to add one.')).toBeOnTheScreen();
});
