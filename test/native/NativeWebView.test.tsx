import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {installNativeModule} from './support/nativeModule';

const webViewModule = installNativeModule('RNCWebViewModule', {
  shouldStartLoadWithLockIdentifier: jest.fn(),
});
const {NativeWebView} = require('@native/NativeWebView');

const callbacks = {onUrlChange: jest.fn(), onProgress: jest.fn(), onError: jest.fn()};
const isHttpsUrl = url => url.startsWith('https://');

function renderWebView(url = 'https://example.test/b/h1') {
  render(<NativeWebView url={url} isUrlAllowed={isHttpsUrl} {...callbacks} />);
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

function emitViewEvent(handlerName, nativeEvent) {
  act(() =>
    getNativeProps()[handlerName]({nativeEvent, persist() {}, isDefaultPrevented: () => false}),
  );
}

beforeEach(() => jest.clearAllMocks());

it('gives the page no message bridge and no file access', () => {
  renderWebView();

  expect(getNativeProps()).toMatchObject({messagingEnabled: false, allowFileAccess: false});
});

it('fails without loading a first URL that is not allowed', () => {
  renderWebView('http://example.test/b/h1');

  expect(screen.toJSON()).toBeNull();
  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

it.each([
  {url: 'https://example.test/pay', expected: true},
  {url: 'about:srcdoc', expected: true},
  {url: 'http://example.test/pay', expected: false},
])('answers $expected to a navigation to $url', ({url, expected}) => {
  renderWebView();
  emitViewEvent('onShouldStartLoadWithRequest', {url, lockIdentifier: 1});

  expect(webViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(expected, 1);
});

it('does not hand a blocked URL to another app', () => {
  renderWebView();
  emitViewEvent('onShouldStartLoadWithRequest', {url: 'partner://open', lockIdentifier: 1});

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('opens a new window in the same view', () => {
  renderWebView();
  emitViewEvent('onOpenWindow', {targetUrl: 'https://example.test/terms'});

  expect(getNativeProps().newSource.uri).toBe('https://example.test/terms');
});

it.each([
  {handlerName: 'onLoadingError', nativeEvent: {code: -1009, description: 'Offline'}},
  {handlerName: 'onHttpError', nativeEvent: {statusCode: 503}},
  {handlerName: 'onContentProcessDidTerminate', nativeEvent: {}},
])('reports $handlerName as an error', ({handlerName, nativeEvent}) => {
  renderWebView();
  emitViewEvent(handlerName, nativeEvent);

  expect(callbacks.onError).toHaveBeenCalledTimes(1);
});

it('keeps a page that answers a form with status 422', () => {
  renderWebView();
  emitViewEvent('onHttpError', {statusCode: 422});

  expect(callbacks.onError).not.toHaveBeenCalled();
});
