import {statSync} from 'node:fs';
import {mkdir, rename, rm, utimes, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {ReadableStream} from 'node:stream/web';

import {formatMegabytes} from '../../common/format';
import {formatErrorChain, InputError} from '../inputError';
import {type ReportProgress} from '../tasks/task';

const NOT_MODIFIED_STATUS = 304;

export interface DownloadOptions {
  cacheDirectory: string;
  reportProgress: ReportProgress;
  signal?: AbortSignal;
}

async function* readBody(response: Response, reportProgress: ReportProgress) {
  const totalBytes = Number(response.headers.get('Content-Length'));
  const totalText = totalBytes ? ` of ${formatMegabytes(totalBytes)}` : '';
  let receivedBytes = 0;
  for await (const chunk of response.body as ReadableStream<Uint8Array>) {
    receivedBytes += chunk.length;
    reportProgress(`${formatMegabytes(receivedBytes)}${totalText}`);
    yield chunk;
  }
}

/**
 * Returns the path of an up-to-date copy of `url` in the cache. The copy's modification time is
 * the server's, and only a complete download replaces it.
 */
export async function downloadFile(url: string, options: DownloadOptions): Promise<string> {
  const {cacheDirectory, reportProgress, signal} = options;
  const fileName = path.posix.basename(new URL(url).pathname);
  const filePath = path.join(cacheDirectory, fileName);
  const partialPath = `${filePath}.partial`;
  const cachedAt = statSync(filePath, {throwIfNoEntry: false})?.mtime;
  await mkdir(cacheDirectory, {recursive: true});
  try {
    const headers = cachedAt && {'If-Modified-Since': cachedAt.toUTCString()};
    const response = await fetch(url, {headers, signal});
    if (response.status === NOT_MODIFIED_STATUS) {
      reportProgress(`${fileName} is up to date`);
      return filePath;
    }
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    await writeFile(
      partialPath,
      readBody(response, status => reportProgress(`${fileName} ${status}`)),
    );
    const modifiedAt = new Date(response.headers.get('Last-Modified') ?? Date.now());
    await utimes(partialPath, modifiedAt, modifiedAt);
    await rename(partialPath, filePath);
    return filePath;
  } catch (error) {
    await rm(partialPath, {force: true});
    throw new InputError(`Download of ${url} failed: ${formatErrorChain(error)}`);
  }
}
