import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {SUBTE_DRAWING} from '../../tools/pack/transit/schematic/subteDrawing';
import {pressButton} from '../support/renderApp';
import {findButton, openTransit} from '../support/transitActions';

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
