/** Synchronous string storage. A write is atomic per key and throws when it fails. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}

export interface StorageService {
  /** Settings, bookmarks and caches. */
  profile: KeyValueStorage;
  /** Tracks and other location history. Excluded from cloud backup. */
  history: KeyValueStorage;
}

export interface SecureStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
