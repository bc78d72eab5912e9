import type {KeyValueStorage} from '@services';

/** Accepts `writeLimit` writes and fails every later one, as if the process had been killed. */
export function interruptStorage(storage: KeyValueStorage, writeLimit: number): KeyValueStorage {
  let writeCount = 0;

  function countWrite() {
    if (++writeCount > writeLimit) {
      throw new Error(`writeCount ${writeCount} exceeds writeLimit ${writeLimit}`);
    }
  }

  return {
    ...storage,
    setString(key, value) {
      countWrite();
      storage.setString(key, value);
    },
    removeKey(key) {
      countWrite();
      storage.removeKey(key);
    },
  };
}
