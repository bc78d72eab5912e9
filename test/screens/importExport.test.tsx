import {act, screen} from '@testing-library/react-native';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';

import {openTab, pressButton, renderApp} from '../support/renderApp';
import {seedTracks} from '../support/trackerFlows';
import {
  createGpx,
  createPickedFile,
  createWaypoint,
  importContent,
  TIMED_TRACK,
  UNTIMED_ROUTE,
} from '../support/trackFixtures';

type Options = Parameters<typeof renderApp>[0];

const TRIP = createGpx(`${createWaypoint()}<wpt/>${UNTIMED_ROUTE}${TIMED_TRACK}`);

async function openImportExport(options: Options = {}) {
  const app = await renderApp(options);
  await openTab(app.container.i18n.t('common.tabs.Bookmarks'));
  await pressButton(app.container.i18n.t('settings.importExport'));
  return app;
}

async function importFile(content: string, options: Options = {}) {
  await openImportExport({...options, pickFile: async () => createPickedFile(content)});
  await pressButton('Choose a file');
}

describe('import', () => {
  it('states the size limit', async () => {
    await openImportExport();

    expect(screen.getByText('GPX, KML or KMZ, up to 100 MB')).toBeOnTheScreen();
  });

  it('summarizes what was added and skipped', async () => {
    await importFile(TRIP);

    expect(await screen.findByRole('button', {name: /Bookmarks added/})).toHaveTextContent(/1/);
    expect(screen.getByRole('button', {name: /Tracks added/})).toHaveTextContent(/2/);
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  it('reports shortened text', async () => {
    await importFile(createGpx(createWaypoint(`<name>${'a'.repeat(61)}</name>`)));

    expect(await screen.findByText('Shortened')).toBeOnTheScreen();
  });

  it('reports that a second import adds nothing', async () => {
    await importFile(TRIP);
    await screen.findByText('Import complete');

    await pressButton('Choose a file');

    expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  });

  it('shows the new bookmarks in their list', async () => {
    await importFile(TRIP);

    await pressButton(/Bookmarks added/);

    expect(await screen.findByText('Refugio')).toBeOnTheScreen();
  });

  it('shows no time statistics for a track without timestamps', async () => {
    await importFile(TRIP);

    await pressButton(/Tracks added/);
    await pressButton(/Senda/);

    expect(await screen.findByText('No times in this track')).toBeOnTheScreen();
    expect(screen.queryByText(/Moving time|km\/h/)).toBeNull();
  });

  it('imports every track for a free user who is at the limit', async () => {
    await importFile(TRIP, {seedStorage: seedTracks(3)});

    expect(await screen.findByText('1 bookmark · 5 tracks')).toBeOnTheScreen();
  });

  it('names the cause when a file is malformed', async () => {
    await importFile(TRIP.slice(0, -10));

    expect(await screen.findByText(/XML is damaged or incomplete/)).toBeOnTheScreen();
  });

  it('shows no result when the picker is dismissed', async () => {
    await openImportExport();

    await pressButton('Choose a file');

    expect(await screen.findByText(/^Bring places and tracks/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('is disabled while there is nothing to export', async () => {
    await openImportExport();

    expect(screen.getByRole('button', {name: 'Export all as GPX'})).toBeDisabled();
  });

  it('includes all of a free user’s tracks beyond the limit', async () => {
    const app = await openImportExport({seedStorage: seedTracks(5)});
    await screen.findByText(/5 tracks/);

    await pressButton('Export all as GPX');

    expect(app.getOutputs().sharedFiles[0].text.match(/<trk>/g)).toHaveLength(5);
  });

  it('survives a round trip in a language with decimal commas', async () => {
    const bookmark = {name: 'Ñandú & <río>', note: '', lat: -34.6037, lon: -58.3816};
    const app = await openImportExport({
      settings: {language: 'es'},
      seedStorage: ({profile}) => createBookmarkService(profile).createBookmark(bookmark),
    });

    await pressButton('Exportar todo en GPX');
    const {bookmarks} = await act(() => importContent(app.getOutputs().sharedFiles[0].text));

    expect(bookmarks).toMatchObject([bookmark]);
  });

  it('reports a failure to write the file', async () => {
    const app = await openImportExport({seedStorage: seedTracks(1)});
    jest.spyOn(app.services.sharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await screen.findByText(/1 track/);

    await pressButton('Export all as GPX');

    expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
  });
});
