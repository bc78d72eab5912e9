export type MapPackState = 'missing' | 'downloading' | 'ready' | 'corrupt';

export interface MapPack {
  id: string;
  region: string;
  version: string;
  sizeBytes: number;
  /** ISO 8601. */
  installedAt: string;
  state: MapPackState;
}
