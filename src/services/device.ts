import type {Settings} from '@types';

import type {Unsubscribe} from './subscription';

export interface DeviceService {
  getAppVersion(): string;
  /** ISO 639 codes, in the user's order of preference. */
  getLanguageCodes(): string[];
  /** For what the system draws inside the app: pickers, share sheets and bars. */
  applyTheme(theme: Settings['theme']): void;
}

export interface AppStateService {
  /** Calls `listener` with the current value, then on every change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwakeService {
  setKeepAwake(isEnabled: boolean): void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current value, then on every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
  /** Reports the URL that launched the app, if any, and each later one. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
}

export interface ClipboardService {
  copyText(text: string): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The UTF-8 content in order, so that a large export is never one string. */
  textChunks: Iterable<string>;
}

/** The system file picker and share sheet. Dismissing either is not an error. */
export interface SharingService {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
