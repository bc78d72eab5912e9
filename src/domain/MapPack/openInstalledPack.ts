import type {OpenPack} from '@infra/openPack';
import {PACK_FILE_NAMES, type PackManifest} from '@infra/packManifest';
import type {PackDatabase, Services} from '@services';

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|not a database|corrupt/i;

function detectCorruption(database: PackDatabase, onCorruption: () => void): PackDatabase {
  function runQuery<Result>(query: () => Result): Result {
    try {
      return query();
    } catch (error) {
      if (CORRUPTION_PATTERN.test(String(error))) {
        onCorruption();
      }
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => runQuery(() => database.selectRows(sql, parameters)),
    selectBlob: (sql, parameters) => runQuery(() => database.selectBlob(sql, parameters)),
    close: () => database.close(),
  };
}

interface InstalledPackLocation {
  manifest: PackManifest;
  directory: string;
}

/** Opens a pack's databases. `onCorruption` is called when a query finds one damaged. */
export function openInstalledPack(
  {packDatabase, packFiles}: Pick<Services, 'packDatabase' | 'packFiles'>,
  {manifest, directory}: InstalledPackLocation,
  onCorruption: () => void,
): OpenPack {
  const openDatabase = (fileName: string) =>
    detectCorruption(packDatabase.openDatabase(`${directory}/${fileName}`), onCorruption);

  return {
    manifest,
    tilesPath: `${directory}/${PACK_FILE_NAMES.tiles}`,
    searchDatabase: openDatabase(PACK_FILE_NAMES.search),
    routingDatabase: openDatabase(PACK_FILE_NAMES.routing),
    readTextFile: path => packFiles.readTextFile(`${directory}/${path}`),
  };
}
