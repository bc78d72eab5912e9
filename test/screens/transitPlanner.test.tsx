import {screen} from '@testing-library/react-native';

import {UNSEEDED_NETWORK} from '../../dev/standIns/unseededNetwork';
import {fillField, pressButton} from '../support/renderApp';
import {getOverlayFeatures} from '../support/testMapRenderer';
import {
  chooseRosario,
  chooseStation,
  createSource,
  findButton,
  openTransit,
  planTransitTrip,
} from '../support/transitActions';

describe('the planner', () => {
  it('opens Upgrade for a free user', async () => {
    await openTransit({isAdvanced: false});

    await pressButton('Go');

    expect(await findButton(/^Purchase/)).toBeOnTheScreen();
  });

  it('asks for the missing station on Go', async () => {
    await openTransit();
    await chooseStation('From', 'Lima', 'A');

    await pressButton('Go');

    expect(await screen.findByText('Travel to')).toBeOnTheScreen();
  });

  it('swaps the stations', async () => {
    await openTransit();
    await chooseStation('From', 'Lima', 'A');

    await pressButton('Swap stations');

    expect(await findButton('To: Lima')).toBeOnTheScreen();
  });

  it('picks the nearest station', async () => {
    const app = await openTransit();
    await pressButton(/^From: /);
    await app.emitFixes([{lat: -34.6085, lon: -58.371}]);

    await pressButton(/Nearest to me/);

    expect(await findButton('From: Plaza de Mayo')).toBeOnTheScreen();
  });

  it('says when no station matches', async () => {
    await openTransit();
    await pressButton(/^From: /);

    await fillField('Search stations', 'xyz');

    expect(await screen.findByText('No station with that name')).toBeOnTheScreen();
  });

  it('draws each ride on the map in the colour of its line', async () => {
    await openTransit();

    await planTransitTrip(['Bulnes', 'D'], ['San Juan', 'C']);

    const colors = getOverlayFeatures('transitLegs').map(({properties}) => properties.color);
    expect(colors).toEqual(['#00835F', '#1D55B3']);
  });

  it('lists the stops of a ride on request', async () => {
    await openTransit();
    await planTransitTrip(['Moreno', 'C'], ['San Juan', 'C']);

    await pressButton('Ride 2 stops');

    expect(screen.getByText('Independencia')).toBeOnTheScreen();
  });

  it('expands the itinerary without a drag', async () => {
    await openTransit();
    await planTransitTrip(['Bulnes', 'D'], ['San Juan', 'C']);

    await pressButton('Expand the panel');

    expect(await findButton('Collapse the panel')).toBeOnTheScreen();
  });

  it('starts with a walk when the first train leaves from a connected station', async () => {
    await openTransit();

    await planTransitTrip(['Perú', 'A'], ['Bulnes', 'D']);

    expect(await screen.findByText('Walk from Perú (A) to Catedral (D)')).toBeOnTheScreen();
  });

  it('says when both stations are the same', async () => {
    await openTransit();

    await planTransitTrip(['Lima', 'A'], ['Lima', 'A']);

    expect(await screen.findByText('That is the same station')).toBeOnTheScreen();
  });

  it('says when there is no connection', async () => {
    const [line] = UNSEEDED_NETWORK.lines;
    const lines = [{...line, name: 'Línea X', routes: line.routes.slice(0, 1)}];
    const transitSource = createSource({fetchCity: async () => ({...UNSEEDED_NETWORK, lines})});
    await openTransit({services: {transitSource}});
    await chooseRosario();

    await planTransitTrip(['Roldán', 'X'], ['Funes', 'X']);

    expect(await screen.findByText('No connection between these stations')).toBeOnTheScreen();
  });
});
