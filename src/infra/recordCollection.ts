import type {z} from 'zod';

import type {KeyValueStorage} from '@services';
import {CodedError, hasErrorCode} from '@utils/CodedError';
import {parseJson} from '@utils/json';

interface RecordCollectionOptions<Value> {
  /** Prefix of the storage keys, which are `<name>/<id>`. */
  name: string;
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 data to version 2, and so on. They run on read. */
  migrations?: ((data: unknown) => unknown)[];
}

export interface RecordCollection<Value> {
  /** Returns null when the record is missing or unreadable. */
  getRecord(id: string): Value | null;
  /** Includes the IDs of unreadable records. */
  listIds(): string[];
  /** Skips unreadable records. */
  listRecords(): Value[];
  /** Throws `storage_write_failed` when the storage rejects the write. */
  saveRecord(id: string, value: Value): void;
  removeRecord(id: string): void;
}

interface RecordEnvelope {
  version?: unknown;
  data?: unknown;
}

function runWrite(key: string, write: () => void): void {
  try {
    write();
  } catch (cause) {
    throw new CodedError('storage_write_failed', `Writing storage key "${key}" failed`, {cause});
  }
}

export function isStorageWriteError(error: unknown): boolean {
  return hasErrorCode(error, 'storage_write_failed');
}

/** Stores one versioned, validated record per key, so that a bad record affects no other. */
export function createRecordCollection<Value>(
  storage: KeyValueStorage,
  {name, schema, migrations = []}: RecordCollectionOptions<Value>,
): RecordCollection<Value> {
  const keyPrefix = `${name}/`;
  const currentVersion = migrations.length + 1;

  function decodeRecord(text: string): Value | null {
    const {version, data} = (parseJson(text) ?? {}) as RecordEnvelope;
    if (typeof version !== 'number' || version < 1 || version > currentVersion) {
      return null;
    }
    const migrated = migrations.slice(version - 1).reduce((value, migrate) => migrate(value), data);
    return schema.safeParse(migrated).data ?? null;
  }

  function getRecord(id: string): Value | null {
    const text = storage.getString(keyPrefix + id);
    return text === undefined ? null : decodeRecord(text);
  }

  function listIds(): string[] {
    return storage
      .getAllKeys()
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  /** Copies an unreadable record to its own key, where a later release can recover it. */
  function preserveUnreadableRecord(key: string): void {
    const text = storage.getString(key);
    if (text !== undefined && decodeRecord(text) === null) {
      storage.setString(`unreadable/${key}/${Date.now()}`, text);
    }
  }

  return {
    getRecord,
    listIds,
    listRecords: () =>
      listIds()
        .map(getRecord)
        .filter(record => record !== null),
    saveRecord(id, value) {
      const key = keyPrefix + id;
      // Validating first guarantees that every stored record can be read back.
      const text = JSON.stringify({version: currentVersion, data: schema.parse(value)});
      runWrite(key, () => {
        preserveUnreadableRecord(key);
        storage.setString(key, text);
      });
    },
    removeRecord(id) {
      const key = keyPrefix + id;
      runWrite(key, () => storage.removeKey(key));
    },
  };
}
