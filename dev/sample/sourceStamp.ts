import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** Records what a pack was built from. Paths are files or directories, relative to the root. */
interface SourceStamp {
  sourcePaths: string[];
  sha256: string;
}

const STAMP_FILE_NAME = 'source-stamp.json';

export function writeSourceStamp(
  packDirectory: string,
  rootDirectory: string,
  sourcePaths: string[],
): void {
  const stamp: SourceStamp = {sourcePaths, sha256: hashSources(rootDirectory, sourcePaths)};
  writeFileSync(path.join(packDirectory, STAMP_FILE_NAME), JSON.stringify(stamp));
}

/** False if the pack is missing, or a source was added, changed or removed since its build. */
export function isPackCurrent(packDirectory: string, rootDirectory: string): boolean {
  const stampPath = path.join(packDirectory, STAMP_FILE_NAME);
  if (!existsSync(stampPath)) {
    return false;
  }
  const stamp: SourceStamp = JSON.parse(readFileSync(stampPath, 'utf8'));
  return stamp.sha256 === hashSources(rootDirectory, stamp.sourcePaths);
}

function hashSources(rootDirectory: string, sourcePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of sourcePaths.flatMap(sourcePath =>
    listFiles(path.join(rootDirectory, sourcePath)),
  )) {
    hash.update(path.relative(rootDirectory, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function listFiles(sourcePath: string): string[] {
  const stats = statSync(sourcePath, {throwIfNoEntry: false});
  if (stats?.isDirectory()) {
    return readdirSync(sourcePath)
      .sort()
      .flatMap(name => listFiles(path.join(sourcePath, name)));
  }
  return stats ? [sourcePath] : [];
}
