import {createMMKV} from 'react-native-mmkv';

import {installBlobUtilModule} from './support/blobUtilModule';
import {installNativeModule, setPlatform} from './support/nativeModule';

// Under Jest, react-native-mmkv returns its own in-memory instances.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const {rootDirectory} = installBlobUtilModule();
const keychainEntries = new Map();
installNativeModule('RNKeychainManager', {
  async setGenericPasswordForOptions({service, storage}, username, password) {
    keychainEntries.set(service, {service, storage, username, password});
    return {service, storage};
  },
  getGenericPasswordForOptions: async ({service}) => keychainEntries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) => keychainEntries.delete(service),
});
const {nativeSecureStorage} = require('@native/nativeSecureStorage');
const {createNativeStorage} = require('@native/nativeStorage');

beforeEach(() => {
  jest.clearAllMocks();
  keychainEntries.clear();
});

describe('key-value storage', () => {
  it('keeps the history apart from the profile', () => {
    const {profile, history} = createNativeStorage();
    history.setString('track', 'Ruta 40');

    expect([profile.getString('track'), history.getString('track')]).toEqual([
      undefined,
      'Ruta 40',
    ]);
  });

  it('does not list a removed key', () => {
    const {profile} = createNativeStorage();
    profile.setString('first', '1');
    profile.setString('second', '2');
    profile.removeKey('first');

    expect(profile.getAllKeys()).toEqual(['second']);
  });

  it.each([
    {platform: 'android', historyPath: 'files/history'},
    {platform: 'ios', historyPath: 'Library/NoBackup/history'},
  ])('opens the files of earlier releases on $platform', ({platform, historyPath}) => {
    setPlatform(platform);
    createNativeStorage();

    expect(createMMKV.mock.calls.flat()).toEqual([
      {id: 'profile', recoveryStrategy: 'recover-on-error'},
      {
        id: 'history',
        path: `${rootDirectory}/${historyPath}`,
        recoveryStrategy: 'recover-on-error',
      },
    ]);
  });
});

describe('secure storage', () => {
  it('stores one secret per key', async () => {
    await nativeSecureStorage.setSecret('purchaseToken', 'token');
    await nativeSecureStorage.setSecret('other', 'value');

    expect(await nativeSecureStorage.getSecret('purchaseToken')).toBe('token');
  });

  it('resolves to null for a removed secret', async () => {
    await nativeSecureStorage.setSecret('purchaseToken', 'token');
    await nativeSecureStorage.removeSecret('purchaseToken');

    expect(await nativeSecureStorage.getSecret('purchaseToken')).toBeNull();
  });
});
