import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

const {fs} = BlobUtil;

/**
 * Returns a persistent directory whose subdirectories stay out of cloud backups. On iOS,
 * AppDelegate.swift creates and excludes it. On Android, the rules in res/xml back up only "mmkv".
 */
export function getNoBackupDirectory(): string {
  return Platform.OS === 'ios' ? `${fs.dirs.LibraryDir}/NoBackup` : fs.dirs.DocumentDir;
}

/** Unlike `fs.mkdir`, accepts an existing path. */
export async function createDirectory(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    await fs.mkdir(path);
  }
}

/** Unlike `fs.unlink` on Android, accepts a missing path. */
export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}
