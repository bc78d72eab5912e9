import {mkdtempSync, readdirSync, readFileSync} from 'node:fs';

import {selectCorridorElements} from '../../../tools/pack/download/chileCorridor';
import {downloadFile} from '../../../tools/pack/download/downloadFile';
import {setUpTemporaryDirectory} from '../../support/temporaryDirectory';
import {createReader, createSquare, Extract} from './fixtures';
import {setUpSourceServer} from './sourceServer';

describe('downloadFile', () => {
  const resolvePath = setUpTemporaryDirectory();
  const server = setUpSourceServer();
  let options;

  beforeEach(() => {
    options = {cacheDirectory: mkdtempSync(resolvePath('cache-')), reportProgress: jest.fn()};
  });

  function runDownload(file) {
    server.files.set('extract.pbf', file);
    return downloadFile(server.getUrl('extract.pbf'), options);
  }

  it('reports its progress', async () => {
    await runDownload({content: Buffer.alloc(300_000)});

    expect(options.reportProgress).toHaveBeenLastCalledWith('extract.pbf 0.3 MB of 0.3 MB');
  });

  it('does not transfer an unchanged file again', async () => {
    await runDownload({content: 'first'});
    await runDownload({content: 'first'});

    expect(server.statusCodes.slice(-2)).toEqual([200, 304]);
  });

  it('replaces the cached file with a newer one', async () => {
    await runDownload({content: 'first'});

    const filePath = await runDownload({content: 'second', modifiedAt: '2026-02-01'});

    expect(readFileSync(filePath, 'utf8')).toBe('second');
  });

  it('caches nothing of an interrupted transfer', async () => {
    await expect(runDownload({content: 'first', isInterrupted: true})).rejects.toThrow('failed');

    expect(readdirSync(options.cacheDirectory)).toEqual([]);
  });

  it('names the URL and the status of a refusal', async () => {
    await expect(runDownload(undefined)).rejects.toThrow(/extract\.pbf failed: HTTP status 404/);
  });
});

it('takes from Chile only the roads and the ferry of the corridor to Tierra del Fuego', () => {
  const extract = new Extract();
  extract.addWay(
    [
      [-69.52, -52.15],
      [-69.55, -52.45],
    ],
    {highway: 'trunk', name: 'Corridor road'},
  );
  extract.addWay(
    [
      [-69.55, -52.45],
      [-69.52, -52.49],
    ],
    {route: 'ferry', name: 'Corridor ferry'},
  );
  extract.addWay(createSquare(-69.29, -52.78, 0.001), {building: 'yes', name: 'Corridor building'});
  extract.addWay(
    [
      [-70.65, -33.44],
      [-70.66, -33.45],
    ],
    {highway: 'trunk', name: 'Santiago road'},
  );

  const reader = createReader(selectCorridorElements([extract.elements]));

  expect([...reader.iterateWays(['name'])].map(way => way.tags.name)).toEqual([
    'Corridor road',
    'Corridor ferry',
  ]);
});

it("takes the corridor's fuel stations, mapped as points or as areas", () => {
  const extract = new Extract();
  extract.addNode([-69.29, -52.78], {amenity: 'fuel', name: 'Point'});
  extract.addWay(createSquare(-69.28, -52.77, 0.001), {amenity: 'fuel', name: 'Area'});
  extract.addNode([-70.65, -33.44], {amenity: 'fuel', name: 'Santiago'});

  const elements = selectCorridorElements([extract.elements]);

  expect(elements.flatMap(({tags}) => tags?.name ?? [])).toEqual(['Point', 'Area']);
});
