import {Appearance, AppState, Linking} from 'react-native';

import {nativeAppState, nativeDevice, nativeLinks} from '@native/nativeDevice';

import {flushPromises} from './support/nativeModule';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'pt', countryCode: 'BR', languageTag: 'pt-BR', isRTL: false},
    {languageCode: 'es', countryCode: 'AR', languageTag: 'es-AR', isRTL: false},
  ],
}));

const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Linking.addEventListener.mockReturnValue({remove: jest.fn()});
});

it('lists the language codes in order of preference', () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(['pt', 'es']);
});

it.each([
  {theme: 'dark', expected: 'dark'},
  {theme: 'system', expected: 'unspecified'},
])('applies theme $theme as colour scheme $expected', ({theme, expected}) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeDevice.applyTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it.each([
  {state: 'active', expected: true},
  {state: 'inactive', expected: true},
  {state: 'background', expected: false},
])('reports app state $state as isForeground=$expected', ({state, expected}) => {
  nativeAppState.watchForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange(state);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('reports the launch URL and each later one', async () => {
  Linking.getInitialURL.mockResolvedValue('geo:-34.6,-58.4');
  nativeLinks.watchIncomingUrls(listener);
  await flushPromises();
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;
  emitUrl({url: 'geo:0,0?q=Mendoza'});

  expect(listener.mock.calls.flat()).toEqual(['geo:-34.6,-58.4', 'geo:0,0?q=Mendoza']);
});

it('reports nothing for a launch with no URL', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  nativeLinks.watchIncomingUrls(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

it('reports the launch URL again to the watch of a new activity', async () => {
  Linking.getInitialURL.mockResolvedValue('geo:-32.9,-68.8');
  const stopWatching = nativeLinks.watchIncomingUrls(listener);
  await flushPromises();
  stopWatching();

  nativeLinks.watchIncomingUrls(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledTimes(2);
});
