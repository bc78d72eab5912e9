import {statSync} from 'node:fs';

/** A failure that the user can correct. The command prints its message without a stack trace. */
export class InputError extends Error {
  name = 'InputError';
}

export function formatErrorChain(error: unknown): string {
  const {message, cause} = error as Error;
  return cause ? `${message}: ${formatErrorChain(cause)}` : message;
}

/** `description` names the file's role in messages, as "OSM file". Returns the size in bytes. */
export function checkInputFile(description: string, filePath: string): number {
  const stats = statSync(filePath, {throwIfNoEntry: false});
  if (!stats) {
    throw new InputError(`${description} ${filePath} does not exist`);
  }
  if (!stats.isFile()) {
    throw new InputError(`${description} ${filePath} is not a regular file`);
  }
  if (stats.size === 0) {
    throw new InputError(`${description} ${filePath} is empty`);
  }
  return stats.size;
}
