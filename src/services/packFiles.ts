export interface BundledPackLocation {
  directory: string;
  /** False on Android, where SQLite and MapLibre cannot open an asset, so it must be copied. */
  isReadableInPlace: boolean;
}

export interface FileDownload {
  url: string;
  destinationPath: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** File operations for installing packs. Paths are absolute and use "/". */
export interface PackFileService {
  bundledPack: BundledPackLocation;
  /** Holds one subdirectory per installed pack. It may not exist yet. */
  packsDirectory: string;
  /** The `PACK_BASE_URL` build setting, or null when the build has none. */
  baseUrl: string | null;
  /** Also reads from `bundledPack.directory`. Rejects when the file is missing. */
  readTextFile(path: string): Promise<string>;
  /** Resolves to null when the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  /** Resolves to the SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  /** Also copies from `bundledPack.directory`. The destination's directory must exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves to the HTTP status. Rejects when the connection fails or `signal` aborts. */
  downloadFile(download: FileDownload): Promise<number>;
  /** Creates `path` and its parents, excluded from cloud backup. An existing path is kept. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
