import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Gives the current file or suite a temporary directory. Returns a function that resolves in it. */
export function setUpTemporaryDirectory() {
  let directory: string;
  beforeAll(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'baqueano-test-'));
  });
  afterAll(() => rmSync(directory, {recursive: true}));
  return (...segments: string[]) => path.join(directory, ...segments);
}
