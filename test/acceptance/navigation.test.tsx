import {screen, waitFor} from '@testing-library/react-native';

import {offsetPosition} from '@utils/geo';

import {renderGuidance, renderPlannedRoute} from '../support/plannerActions';
import {openTab, pressButton, pressControl} from '../support/renderApp';
import {getOverlayFeatures} from '../support/testMapRenderer';

const getCoordinates = (overlayId: string) => getOverlayFeatures(overlayId)[0].geometry.coordinates;

it('shows distance, time and steps for an offline car route to the Obelisco', async () => {
  await renderPlannedRoute('Obelisco');

  expect(screen.getByRole('heading', {name: /^\d+ min$/})).toBeOnTheScreen();
  expect(screen.getByText(/^\d\.\d km · arrive /)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /^Turn (left|right) onto /})).not.toHaveLength(0);
});

it('animates the preview marker from the start of the line to its end', async () => {
  await renderPlannedRoute('Obelisco');
  const line = getCoordinates('route');
  await openTab('Preview');
  expect(getCoordinates('puck')).toEqual(line[0]);

  await pressControl('radio', '×4');
  await pressButton('Play');

  await waitFor(() => expect(getCoordinates('puck')).not.toEqual(line[0]));
  expect(getCoordinates('puck')).not.toEqual(line.at(-1));
  await waitFor(() => expect(getCoordinates('puck')).toEqual(line.at(-1)), {timeout: 60_000});
});

it('speaks at 500 m and 150 m before a turn, and updates the speed', async () => {
  const app = await renderGuidance();

  await app.simulateTravel(300);

  const {spokenTexts} = app.getOutputs();
  const {speedMps} = app.container.locationStore.getState().fix;
  const index = spokenTexts.findIndex(text => text.startsWith('In 500 metres, turn'));
  expect(spokenTexts[index + 1]).toContain(spokenTexts[index].replace('500', '150'));
  expect(screen.getByLabelText(`Speed ${Math.round(speedMps * 3.6)} km/h`)).toBeOnTheScreen();
});

it('shows rerouting and draws a new line after 6 s at 60 m from the route', async () => {
  const app = await renderGuidance();
  await app.simulateTravel(60);
  const previousLine = getCoordinates('route');
  const {fix} = app.container.locationStore.getState();
  const position = offsetPosition(fix, fix.courseDeg + 90, 60);

  await app.emitFixes(
    [1, 2, 3, 4, 5, 6].map(second => ({...position, timestampMs: fix.timestampMs + second * 1000})),
  );

  expect(screen.getByText('Rerouting…')).toBeOnTheScreen();
  await waitFor(() => expect(getCoordinates('route')).not.toEqual(previousLine));
});
