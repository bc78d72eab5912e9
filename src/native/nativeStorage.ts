import {type Configuration, createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage, StorageService} from '@services';

import {getNoBackupDirectory} from './fileSystem';

function openInstance(configuration: Configuration): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error.
  const instance = createMMKV({...configuration, recoveryStrategy: 'recover-on-error'});
  return {
    getString: key => instance.getString(key),
    setString: (key, value) => instance.set(key, value),
    removeKey: key => instance.remove(key),
    getAllKeys: () => instance.getAllKeys(),
  };
}

/** The IDs and paths locate existing user data, so they must not change. */
export function createNativeStorage(): StorageService {
  return {
    profile: openInstance({id: 'profile'}),
    history: openInstance({id: 'history', path: `${getNoBackupDirectory()}/history`}),
  };
}
