import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {dayFlavor} from '@domain/MapStyle/dayFlavor';
import {createOverlayResolver} from '@domain/MapStyle/overlays/overlay';
import {createRouteLine} from '@domain/MapStyle/overlays/routeOverlays';
import {nativeMapRenderer} from '@native/nativeMapRenderer';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

import {createAllOverlays, createTestStyle} from '../unit/map/styleFixtures';

// The library's own JavaScript runs here; only its native modules are replaced.
const mockNativeMap = {setStop: jest.fn(), queryRenderedFeaturesWithBounds: jest.fn()};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const subscribe = () => ({remove() {}});
  const mapModule = new Proxy({}, {get: (_target, name) => mockNativeMap?.[name] ?? subscribe});
  return {
    ...registry,
    getEnforcing: name => (name.startsWith('MLRN') ? mapModule : registry.getEnforcing(name)),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({findNodeHandle: () => 1}));

const {MapView} = nativeMapRenderer;
const PADDING = {top: 100, right: 0, bottom: 300, left: 0};
const CAMERA = {
  center: CAPITAL_POSITION,
  zoom: 15,
  padding: PADDING,
  durationMs: 400,
  easing: 'ease',
};
const VIEW_STATE = {center: [-58, -34], zoom: 9, bearing: 30, pitch: 10};

const getNativeProps = (name: string) => screen.UNSAFE_getByType(name).props;
const getStops = () => mockNativeMap.setStop.mock.calls.map(([, stop]) => stop);

function emitMapEvent(name: string, nativeEvent = {}) {
  return act(async () => getNativeProps('MLRNMapView')[name]({nativeEvent}));
}

function renderMap(overrides = {}) {
  const props = {
    mapStyle: createTestStyle(),
    camera: CAMERA,
    overlays: [],
    pressableLayerIds: ['pois_major'],
    pressRadius: 12,
    ...overrides,
  };
  render(<MapView {...props} />);
  fireEvent(screen.root, 'layout');
  return changes => screen.rerender(<MapView {...props} {...changes} />);
}

beforeEach(() => jest.clearAllMocks());

it('starts at the first camera without a movement', async () => {
  renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  expect(getNativeProps('MLRNCamera').initialViewState).toStrictEqual({
    center: [-58.3816, -34.6037],
    zoom: 15,
    padding: PADDING,
  });
  expect(getStops()).toEqual([]);
});

it('holds a movement until the style has loaded', async () => {
  const updateMap = renderMap();

  updateMap({camera: {...CAMERA, zoom: 10}});
  expect(getStops()).toEqual([]);

  await emitMapEvent('onDidFinishLoadingStyle');
  expect(getStops()).toMatchObject([{zoom: 10, duration: 400, easing: 'ease'}]);
});

it('repeats a movement that equals the previous one', async () => {
  const updateMap = renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  updateMap({camera: {...CAMERA}});

  expect(getStops()).toHaveLength(1);
});

it('changes the pitch before the zoom on iOS', async () => {
  const updateMap = renderMap();
  await emitMapEvent('onDidFinishLoadingStyle');

  updateMap({camera: {...CAMERA, pitchDeg: 50}});

  expect(getStops().map(({pitch, zoom}) => [pitch, zoom])).toEqual([
    [50, undefined],
    [50, 15],
  ]);
});

it('applies a pitched first camera again on iOS', async () => {
  renderMap({camera: {...CAMERA, pitchDeg: 50}});

  await emitMapEvent('onDidFinishLoadingStyle');

  expect(getStops().at(-1)).toMatchObject({pitch: 50, zoom: 15});
});

it('hands every overlay layer to the native map, below its slot', () => {
  const overlays = createAllOverlays();
  const expected = overlays.flatMap(({id: source, layers, beforeLayerId: beforeId}) =>
    layers.map(({id}) => ({id, source, beforeId})),
  );

  renderMap({overlays});

  expect(screen.UNSAFE_getAllByType('MLRNLayer').map(({props}) => props)).toMatchObject(expected);
});

it('does not serialize the route again when the driven distance changes', () => {
  const routeLine = createRouteLine([CAPITAL_POSITION, offsetPosition(CAPITAL_POSITION, 0, 900)]);
  const getOverlays = drivenM =>
    routeLine.getDrivenOverlays(drivenM).map(createOverlayResolver(dayFlavor));
  const updateMap = renderMap({overlays: getOverlays(100)});
  const toJSON = jest.fn();
  Object.assign(getOverlays(100)[0].data, {toJSON});

  updateMap({overlays: getOverlays(200)});

  expect(toJSON).not.toHaveBeenCalled();
});

it('reports a press with the pressable features around the finger', async () => {
  const onPress = jest.fn();
  const features = [{properties: {kind: 'cafe'}}];
  mockNativeMap.queryRenderedFeaturesWithBounds.mockResolvedValue(features);
  renderMap({onPress});

  await emitMapEvent('onPress', {lngLat: [-58, -34], point: [100, 200]});

  const [, box, layerIds] = mockNativeMap.queryRenderedFeaturesWithBounds.mock.lastCall;
  expect([box.flat(), layerIds]).toEqual([[88, 188, 112, 212], ['pois_major']]);
  expect(onPress).toHaveBeenCalledWith({position: {lat: -34, lon: -58}, features});
});

it('reports a gesture only for a movement that the user started', async () => {
  const onUserGesture = jest.fn();
  renderMap({onUserGesture});

  await emitMapEvent('onRegionWillChange', {...VIEW_STATE, userInteraction: false});
  await emitMapEvent('onRegionWillChange', {...VIEW_STATE, userInteraction: true});

  expect(onUserGesture).toHaveBeenCalledTimes(1);
});

it('reports the viewport when a movement ends', async () => {
  const onViewportIdle = jest.fn();
  renderMap({onViewportIdle});

  await emitMapEvent('onRegionDidChange', VIEW_STATE);

  expect(onViewportIdle).toHaveBeenCalledWith({
    center: {lat: -34, lon: -58},
    zoom: 9,
    bearingDeg: 30,
    pitchDeg: 10,
  });
});

it('encodes a space in the path of the tiles', () => {
  expect(nativeMapRenderer.getTileSource('/Application Support/tiles.mbtiles').url).toBe(
    'mbtiles:///Application%20Support/tiles.mbtiles',
  );
});
