import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';

import {ImportError} from '@domain/ImportExport/importErrors';
import {createImportExportService} from '@domain/ImportExport/importExportService';

import {createMemoryStorage} from './memoryStorage';

/** Imports a file from disk into an empty library. */
export async function importLocalFile(filePath: string) {
  const {size} = await stat(filePath).catch(cause => {
    throw new ImportError('unreadable_file', `Cannot read path "${filePath}": ${cause.code}`, {
      cause,
    });
  });
  const storage = {profile: createMemoryStorage(), history: createMemoryStorage()};
  return createImportExportService(storage).importFile({
    name: path.basename(filePath),
    sizeBytes: size,
    readBytes: () => readFile(filePath),
  });
}
