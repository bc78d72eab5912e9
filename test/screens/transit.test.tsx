import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {createTransitService} from '@domain/Transit/transitService';

import {UNSEEDED_NETWORK} from '../../dev/standIns/unseededNetwork';
import {SUBTE_DRAWING} from '../../tools/pack/transit/schematic/subteDrawing';
import {fillField, openTab, pressButton, pressControl, renderApp} from '../support/renderApp';
import {openSamplePack} from '../support/samplePack';
import {getOverlayFeatures} from '../support/testMapRenderer';
import {chooseStation, planTransitTrip} from '../support/transitActions';

const REFRESH_PROMPT = 'This map is over 30 days old';

const findButton = name => screen.findByRole('button', {name});

function createSource(overrides = {}) {
  return {
    isConfigured: true,
    fetchCityList: async () => [UNSEEDED_NETWORK],
    fetchCity: async () => UNSEEDED_NETWORK,
    ...overrides,
  };
}

async function openTransit(options = {}) {
  const app = await renderApp({isAdvanced: true, ...options});
  await openTab('Transit');
  await findButton('Go');
  return app;
}

async function chooseRosario() {
  await pressButton('Buenos Aires, change city');
  await pressControl('radio', 'Rosario, Not downloaded');
}

describe('the diagram', () => {
  /** `x` and `y` are coordinates of the Subte drawing. */
  async function pressDiagram({x, y}) {
    const layout = {width: 390, height: 500};
    const {focus} = SUBTE_DRAWING;
    // The diagram starts at the font scale, which React Native's Jest preset sets to 2.
    const zoom = Dimensions.get('window').fontScale;
    const point = {
      x: (x - focus.x) * zoom + layout.width / 2,
      y: (y - focus.y) * zoom + layout.height / 2,
    };
    const diagram = screen.getByTestId('schematic');
    await act(async () => fireEvent(diagram, 'layout', {nativeEvent: {layout}}));
    await act(async () => fireGestureHandler(getByGestureTestId('schematic-tap'), [point]));
  }

  it('sets the destination from a pressed station', async () => {
    await openTransit();

    await pressDiagram({x: 266, y: 238});
    await pressButton('To here');

    expect(await findButton('To: Lavalle')).toBeOnTheScreen();
  });

  it('shows a pressed station on the map', async () => {
    await openTransit();

    await pressDiagram({x: 266, y: 238});
    await pressButton('Show on map');

    expect(await findButton('Route')).toBeOnTheScreen();
  });

  it('opens the station of an interchange whose name was pressed', async () => {
    await openTransit();

    await pressDiagram({x: 190, y: 358});

    expect(await screen.findByRole('heading', {name: '9 de Julio'})).toBeOnTheScreen();
  });

  it('names the one direction that Pasco serves', async () => {
    await openTransit();

    await pressDiagram({x: 130, y: 412});

    expect(await findButton('Line A, towards Plaza de Mayo')).toBeOnTheScreen();
  });
});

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

describe('the line list', () => {
  it('shows a free user the stations with their connections', async () => {
    await openTransit({isAdvanced: false});
    await pressButton('Lines');

    await pressButton(/^Line A,/);

    expect(await findButton('Lima · Connects with Line C')).toBeOnTheScreen();
  });

  it('lists the stations of the opposite direction after a reversal', async () => {
    await openTransit();
    await pressButton('Lines');
    await pressButton(/^Line A,/);

    await pressButton('Reverse direction');

    expect(screen.getByText(/^(Pasco|Alberti)$/)).toHaveTextContent('Pasco');
  });
});

describe('a city that the pack lacks', () => {
  it('shows that it is loading', async () => {
    await openTransit({
      services: {transitSource: createSource({fetchCity: () => new Promise(() => {})})},
    });

    await chooseRosario();

    expect(await screen.findByText('Loading the transit map')).toBeOnTheScreen();
  });

  it('is not downloaded while offline', async () => {
    const app = await openTransit();
    await app.setConditions({isOnline: false});

    await chooseRosario();

    expect(await screen.findByText('Transit map not downloaded')).toBeOnTheScreen();
  });

  it('downloads when the connection returns', async () => {
    const app = await openTransit();
    await app.setConditions({isOnline: false});
    await chooseRosario();

    await app.setConditions({isOnline: true});

    expect(await findButton('Go')).toBeOnTheScreen();
  });

  it('opens offline after a restart once it is downloaded', async () => {
    const app = await openTransit();
    await chooseRosario();
    await findButton('Go');
    await app.setConditions({isOnline: false});

    await app.restartApp();
    await openTab('Transit');
    await pressButton('Lines');

    expect(await findButton(/^Tren de Cercanías/)).toBeOnTheScreen();
  });
});

describe('a cache over 30 days old', () => {
  async function openStaleCity({transitSource = createSource(), isOnline = true} = {}) {
    const {services} = await renderApp({services: {transitSource}, conditions: {isOnline}});
    const storage = services.storage.profile;
    const service = createTransitService({storage, source: createSource(), pack: openSamplePack()});
    jest.useFakeTimers({now: new Date('2020-01-01')});
    await service.downloadCity(UNSEEDED_NETWORK.id);
    jest.useRealTimers();
    service.saveSelectedCityId(UNSEEDED_NETWORK.id);
    await openTab('Transit');
    await findButton('Go');
  }

  it('prompts until it is refreshed', async () => {
    await openStaleCity();

    await pressButton('Refresh');

    expect(await screen.findByText('Transit map updated')).toBeOnTheScreen();
    expect(screen.queryByText(REFRESH_PROMPT)).toBeNull();
  });

  it('stays in use after a malformed reply', async () => {
    await openStaleCity({transitSource: createSource({fetchCity: async () => ({})})});

    await pressButton('Refresh');

    expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
    expect(await findButton('Go')).toBeOnTheScreen();
  });

  it.each([
    ['offline', {isOnline: false}],
    ['with no source configured', {transitSource: createSource({isConfigured: false})}],
  ])('shows no prompt %s', async (_, options) => {
    await openStaleCity(options);

    expect(screen.queryByText(REFRESH_PROMPT)).toBeNull();
  });
});
