// The adapter tests replace a library's native half and run its real JavaScript. A library looks
// its native module up while loading, so a test installs the module and then requires the adapter.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

export function installNativeModule(name, methods) {
  NativeModules[name] = {addListener: jest.fn(), removeListeners: jest.fn(), ...methods};
  return NativeModules[name];
}

export function emitNativeEvent(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload);
}

export function setPlatform(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function flushPromises() {
  return new Promise(jest.requireActual('timers').setImmediate);
}
