import {act, fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInWeek} from 'date-fns/constants';

import {saveSimulatedTrack} from '../../tools/common/saveSimulatedTrack';
import {SIMULATION_START_MS} from '../../tools/common/simulateActivity';
import {fillField, pressButton} from '../support/renderApp';
import {getOverlayFeatures} from '../support/testMapRenderer';
import {listTrackKeys, openTracks, seedTracks, startRun} from '../support/trackerFlows';

const withOneTrack = {seedStorage: seedTracks(1)};

async function openTrackDetail(options: Parameters<typeof openTracks>[0] = {}) {
  const app = await openTracks({...withOneTrack, ...options});
  await pressButton(/Vuelta 1/);
  await screen.findByText('Splits');
  return app;
}

async function deleteFromList() {
  const card = await screen.findByRole('button', {name: /Vuelta 1/});
  await act(async () =>
    fireEvent(card, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}),
  );
}

async function renameTrack(name: string) {
  await pressButton('Rename track');
  await fillField('Name', name);
  await pressButton('Save');
}

afterEach(() => jest.restoreAllMocks());

describe('Tracks', () => {
  it('shows the type, date, distance and duration of a track', async () => {
    await openTracks(withOneTrack);

    expect(await screen.findByRole('button', {name: /Vuelta 1/})).toHaveTextContent(
      /2\.40 km.*Run · .*14 Mar.*13:20/,
    );
  });

  it('lists all of a free user’s tracks beyond the limit', async () => {
    await openTracks({seedStorage: seedTracks(5)});

    expect(await screen.findAllByText(/^Vuelta/)).toHaveLength(5);
  });

  it('moves a track out of this week when the app returns a week later', async () => {
    const app = await openTracks(withOneTrack);
    const returnAt = async (nowMs: number) => {
      await app.setConditions({isForeground: false});
      jest.spyOn(Date, 'now').mockReturnValue(nowMs);
      await app.setConditions({isForeground: true});
    };
    await returnAt(SIMULATION_START_MS);
    expect(screen.getByText('This week')).toBeOnTheScreen();

    await returnAt(SIMULATION_START_MS + millisecondsInWeek);

    expect(screen.getByText('Last week')).toBeOnTheScreen();
  });

  it('leads back to a first recording that is still running', async () => {
    await startRun();
    await pressButton('Tracks');

    await pressButton('Show the recording');

    expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  });

  it('shows the empty state after the last track is deleted', async () => {
    await openTracks(withOneTrack);

    await deleteFromList();

    expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
  });

  it('restores a deleted track with its line on Undo', async () => {
    await openTracks(withOneTrack);
    await deleteFromList();

    await pressButton('Undo');
    await pressButton(/Vuelta 1/);
    await screen.findByText('Splits');

    expect(getOverlayFeatures('track')).toHaveLength(1);
  });

  it('erases the points when the offer to undo ends', async () => {
    const app = await openTracks(withOneTrack);
    await deleteFromList();

    await act(async () => app.container.toastStore.getState().hideToast());

    expect(listTrackKeys(app.services.storage)).toEqual([]);
  });
});

describe('Track detail', () => {
  it('describes the speed chart', async () => {
    await openTrackDetail();

    expect(screen.getByRole('img', {name: /^Speed along the track, from/})).toBeOnTheScreen();
  });

  it('uses miles for imperial units', async () => {
    await openTrackDetail({settings: {units: 'imperial'}});

    expect(screen.getByText('1.49 mi')).toBeOnTheScreen();
    expect(screen.getByText('min per mi')).toBeOnTheScreen();
  });

  it('shows the splits of a ride as speeds', async () => {
    await openTrackDetail({
      seedStorage: ({history}) =>
        saveSimulatedTrack(history, {name: 'Vuelta 1', activity: 'cycle'}),
    });

    expect(screen.getAllByText('10.8')).not.toHaveLength(0);
  });

  it('shows a new name there and in the list', async () => {
    await openTrackDetail();

    await renameTrack('Costanera');
    expect(await screen.findByRole('heading', {name: 'Costanera'})).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('button', {name: /Costanera/})).toBeOnTheScreen();
  });

  it.each([
    ['Enter a name', ' '],
    ['Use 60 characters or fewer', 'a'.repeat(61)],
  ])('rejects a name with "%s"', async (message, name) => {
    await openTrackDetail();

    await renameTrack(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the typed name when it cannot be saved', async () => {
    const app = await openTrackDetail();
    await app.setConditions({isDiskFull: true});

    await renameTrack('Costanera');

    expect(await screen.findAllByText(/^Could not save/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Costanera');
  });

  it('returns to the list after Delete', async () => {
    await openTrackDetail();

    await pressButton('Delete track');

    expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
  });

  it('shares the track as GPX', async () => {
    const app = await openTrackDetail();

    await pressButton('Share as GPX');

    expect(app.getOutputs().sharedFiles).toEqual([
      {
        name: 'vuelta-1.gpx',
        mimeType: 'application/gpx+xml',
        text: expect.stringContaining('<trk><name>Vuelta 1</name>'),
      },
    ]);
  });
});
