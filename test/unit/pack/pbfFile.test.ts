import {readFileSync, writeFileSync} from 'node:fs';

import fc from 'fast-check';

import {writeOsmPbf} from '../../../tools/common/writeOsmPbf';
import {openPbfFile, readPbfBlocks} from '../../../tools/pack/osm/pbfFile';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';

const ELEMENTS = [
  {type: 'node', id: 2 ** 34, lat: -34.6037, lon: -58.3816, tags: {name: 'Ñandú'}},
  {type: 'way', id: 7, refs: [2 ** 34, 5], tags: {highway: 'primary'}},
  {type: 'relation', id: 9, members: [{type: 'way', ref: 7, role: 'from'}], tags: {type: 'route'}},
];

const resolvePath = setUpTemporaryDirectory();
let validContent;

beforeAll(async () => {
  await writeOsmPbf(resolvePath('valid.osm.pbf'), ELEMENTS);
  validContent = readFileSync(resolvePath('valid.osm.pbf'));
});

function readContent(content) {
  writeFileSync(resolvePath('input.osm.pbf'), content);
  return [...readPbfBlocks(openPbfFile(resolvePath('input.osm.pbf')), () => {})].flat();
}

it('reads nodes, ways and relations', () => {
  expect(readContent(validContent)).toEqual(ELEMENTS);
});

it('names a missing file', () => {
  expect(() => openPbfFile(resolvePath('missing.pbf'))).toThrow(/missing\.pbf does not exist/);
});

it('rejects a directory', () => {
  expect(() => openPbfFile(resolvePath())).toThrow('is not a regular file');
});

it('rejects an empty file', () => {
  expect(() => readContent('')).toThrow('is empty');
});

it.each(['<?xml version="1.0"?><osm/>', '<!doctype html>', 'x'])(
  'rejects %s as not PBF',
  content => {
    expect(() => readContent(content)).toThrow('is not in the OSM PBF format');
  },
);

it('reports a file that ends anywhere inside a block as truncated', () => {
  const [, wayBlob] = openPbfFile(resolvePath('valid.osm.pbf')).dataBlobs;
  const lengths = fc.integer({
    min: wayBlob.offset + wayBlob.sizeBytes + 1,
    max: validContent.length - 1,
  });

  fc.assert(
    fc.property(lengths, length => {
      expect(() => readContent(validContent.subarray(0, length))).toThrow('is truncated');
    }),
    {seed: 1},
  );
});

it('reports the offset of a damaged block', () => {
  const damagedContent = Buffer.from(validContent).fill(0xff, validContent.length - 8);

  expect(() => readContent(damagedContent)).toThrow(/cannot be read at byte \d+/);
});
