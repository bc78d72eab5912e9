import type {PackDatabase} from '@services';

import type {PackManifest} from './packManifest';

/** An installed pack, ready for reading. A pack switch replaces the whole object. */
export interface OpenPack {
  manifest: PackManifest;
  /** Absolute path of the MBTiles file. */
  tilesPath: string;
  searchDatabase: PackDatabase;
  routingDatabase: PackDatabase;
  /** Reads a UTF-8 file by its path in the manifest. */
  readTextFile(path: string): Promise<string>;
}
