import type {KeyValueStorage} from '@services';

export function createMemoryStorage(initialEntries: Record<string, string> = {}): KeyValueStorage {
  const entries = new Map(Object.entries(initialEntries));

  return {
    getString: key => entries.get(key),
    setString: (key, value) => entries.set(key, value),
    removeKey: key => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}
