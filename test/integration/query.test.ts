import {spawnSync} from 'node:child_process';

import {SAMPLE_PACK_DIRECTORY} from '../../dev/sample/ensureSamplePack';
import {answerQuery} from '../../tools/query/answerQuery';
import {openSamplePack} from '../support/samplePack';

const pack = openSamplePack();
const position = {lat: -34.6037, lon: -58.3816};
const searchLine = JSON.stringify({type: 'search', query: 'Mendoza', biasPosition: position});

function runQueryCommand(packDirectory, input) {
  const commandLine = [
    '--jitless',
    'tools/runBundled.js',
    'tools/query/main.ts',
    '--pack',
    packDirectory,
  ];
  return spawnSync(process.execPath, commandLine, {input, encoding: 'utf8'});
}

it('prints one response per request of a file with a byte order mark and CRLF', () => {
  const {stdout} = runQueryCommand(
    SAMPLE_PACK_DIRECTORY,
    `\uFEFF${searchLine}\r\n\r\n${searchLine}\r\n`,
  );

  const responses = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(responses.map(({results}) => results[0].name)).toEqual(['Mendoza', 'Mendoza']);
});

it('exits with the path of a missing pack', () => {
  expect(runQueryCommand('no-such-pack', '')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no-such-pack'),
  });
});

it.each([
  ['text that is not JSON', '{"type":'],
  ['an unknown type', '{"type": "weather"}'],
  ['a missing field', '{"type": "route", "mode": "car"}'],
  [
    'a latitude out of range',
    JSON.stringify({type: 'route', mode: 'car', from: position, to: {lat: 91, lon: 0}}),
  ],
])('answers invalid_request for %s', async (_title, line) => {
  expect(await answerQuery(line, pack)).toMatchObject({error: {code: 'invalid_request'}});
});

it('answers with the code of an expected failure', async () => {
  const line = JSON.stringify({type: 'route', mode: 'car', from: position, to: position});

  expect(await answerQuery(line, pack)).toMatchObject({error: {code: 'same_point'}});
});
