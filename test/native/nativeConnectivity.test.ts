import {emitNativeEvent, flushPromises, installNativeModule} from './support/nativeModule';

// The iOS module reports no `isInternetReachable`, which is what triggers the library's probe.
installNativeModule('RNCNetInfo', {
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'cellular', isConnected: true, details: {}}),
});
const {createNativeConnectivity} = require('@native/nativeConnectivity');

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
const listener = jest.fn();

beforeEach(async () => {
  createNativeConnectivity().watchConnectivity(listener);
  await flushPromises();
});

it('reports the current connection', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reports a lost connection', () => {
  emitNativeEvent('netInfo.networkStatusDidChange', {
    type: 'none',
    isConnected: false,
    details: {},
  });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('sends no reachability probe', () => {
  expect(fetchSpy).not.toHaveBeenCalled();
});
