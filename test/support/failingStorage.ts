import type {KeyValueStorage} from '@services';

/** Rejects each write or removal for which `isRejected`, given its index, is true. */
export function rejectWrites(
  storage: KeyValueStorage,
  isRejected: (writeIndex: number) => boolean,
): KeyValueStorage {
  let writeCount = 0;

  function checkWrite(key: string) {
    if (isRejected(writeCount++)) {
      throw new Error(`Write of key "${key}" rejected`);
    }
  }

  return {
    ...storage,
    setString(key, value) {
      checkWrite(key);
      storage.setString(key, value);
    },
    removeKey(key) {
      checkWrite(key);
      storage.removeKey(key);
    },
  };
}

/** Accepts `writeLimit` writes and fails every later one, as if the process had been killed. */
export function interruptStorage(storage: KeyValueStorage, writeLimit: number): KeyValueStorage {
  return rejectWrites(storage, writeIndex => writeIndex >= writeLimit);
}
