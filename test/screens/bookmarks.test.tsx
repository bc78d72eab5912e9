import {act, fireEvent, screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';

import {fillField, openTab, pressButton, renderApp} from '../support/renderApp';

async function openBookmarks() {
  const app = await renderApp({
    seedStorage({profile}) {
      const {createBookmark} = createBookmarkService(profile);
      createBookmark({name: 'Hotel base', note: 'Room 12', lat: -34.5983, lon: -58.3772});
      createBookmark({name: 'Cabaña', note: 'Río Manso', lat: -41.58, lon: -71.73});
    },
  });
  await openTab('Bookmarks');
  return app;
}

async function openEditor() {
  const app = await openBookmarks();
  await pressButton('Edit Hotel base');
  return app;
}

async function deleteWithAccessibilityAction() {
  const row = await screen.findByRole('button', {name: 'Room 12'});
  await act(async () =>
    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}),
  );
}

it('filters by the note, ignoring accents', async () => {
  await openBookmarks();

  await fillField('Filter bookmarks', 'rio');

  expect(screen.getByText('Cabaña')).toBeOnTheScreen();
  expect(screen.queryByText('Hotel base')).toBeNull();
});

it('opens a bookmark on the map', async () => {
  await openBookmarks();

  await pressButton('Room 12');

  expect(await screen.findByRole('heading', {name: 'Hotel base'})).toBeOnTheScreen();
});

it('shows an edit in the list', async () => {
  await openEditor();

  await fillField('Note', 'Room 14');
  await pressButton('Save');

  expect(await screen.findByText('Room 14')).toBeOnTheScreen();
});

it.each([
  ['Name', '', 'Enter a name'],
  ['Name', 'a'.repeat(61), 'Use 60 characters or fewer'],
  ['Note', 'a'.repeat(501), 'Use 500 characters or fewer'],
])('reports an invalid %s beside the field (%#)', async (label, text, expectedMessage) => {
  await openEditor();

  await fillField(label, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await openEditor();
  await fillField('Note', 'Room 14');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the stored note after Discard', async () => {
  await openEditor();
  await fillField('Note', 'Room 14');
  await pressButton('Back');

  await pressButton('Discard');

  expect(await screen.findByText('Room 12')).toBeOnTheScreen();
});

it('shows a failed write and keeps the typed text', async () => {
  const app = await openEditor();
  await fillField('Note', 'Room 14');
  await app.setConditions({isDiskFull: true});

  await pressButton('Save');

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Room 14');
});

it('deletes a bookmark through its accessibility action', async () => {
  await openBookmarks();

  await deleteWithAccessibilityAction();

  expect(screen.queryByText('Hotel base')).toBeNull();
});

it('restores a deleted bookmark on Undo', async () => {
  await openEditor();
  await pressButton('Delete bookmark');

  await pressButton('Undo');

  expect(await screen.findByText('Room 12')).toBeOnTheScreen();
});
