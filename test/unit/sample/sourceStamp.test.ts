import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {isPackCurrent, writeSourceStamp} from '../../../dev/sample/sourceStamp';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();
let directory;

const writeSource = (filePath, text) => writeFileSync(path.join(directory, filePath), text);

beforeEach(() => {
  directory = mkdtempSync(resolvePath('sources-'));
  mkdirSync(path.join(directory, 'tables'));
  writeSource('tables/streets.psv', 'Florida');
  writeSource('builder.ts', 'export {}');
  writeSourceStamp(directory, directory, ['tables', 'builder.ts']);
});

it('keeps a pack current when a file that is not a source changes', () => {
  writeSource('screen.tsx', 'export {}');

  expect(isPackCurrent(directory, directory)).toBe(true);
});

it.each([
  ['changed', () => writeSource('tables/streets.psv', 'Lavalle')],
  ['added', () => writeSource('tables/areas.psv', '')],
  ['removed', () => rmSync(path.join(directory, 'builder.ts'))],
])('reports a pack as stale when a source is %s', (_, editSources) => {
  editSources();

  expect(isPackCurrent(directory, directory)).toBe(false);
});

it('reports a missing pack as stale', () => {
  expect(isPackCurrent(path.join(directory, 'missing'), directory)).toBe(false);
});
