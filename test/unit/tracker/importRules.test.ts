import {deflateRawSync} from 'node:zlib';

import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';

import {
  ImportError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ENTRY_COUNT,
} from '@domain/ImportExport/importErrors';
import {formatCoordinates} from '@utils/geo';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import {rejectWrites} from '../../support/failingStorage';
import {
  createGpx,
  createLibrary,
  createWaypoint,
  importContent,
  TIMED_TRACK,
  UNTIMED_ROUTE,
} from '../../support/trackFixtures';

const TRIP = createGpx(createWaypoint() + UNTIMED_ROUTE + TIMED_TRACK);

describe('entries', () => {
  it.each([
    '<wpt><name>Nada</name></wpt>',
    '<wpt lat="" lon=""/>',
    '<wpt lat="91" lon="0"/>',
    '<wpt lat="sur" lon="0"/>',
    '<trk><trkseg/></trk>',
    '<rte/>',
  ])('skips and counts %s', async entry => {
    expect(await importContent(createGpx(entry + createWaypoint()))).toMatchObject({
      bookmarks: [{name: 'Refugio'}],
      tracks: [],
      skippedCount: 1,
    });
  });

  it('skips and counts a point without coordinates, and keeps its track', async () => {
    const gpx = createGpx(TIMED_TRACK.replace('<trkseg>', '<trkseg><trkpt/>'));

    expect(await importContent(gpx)).toMatchObject({tracks: [{pointCount: 2}], skippedCount: 1});
  });

  it.each([
    ['name', 'name', 60],
    ['desc', 'note', 500],
  ])('shortens and reports a long waypoint %s', async (element, field, limit) => {
    const gpx = createGpx(createWaypoint(`<${element}>${'a'.repeat(limit + 1)}</${element}>`));

    expect(await importContent(gpx)).toMatchObject({
      bookmarks: [{[field]: `${'a'.repeat(limit - 1)}…`}],
      shortenedCount: 1,
    });
  });

  it('shortens a track name without splitting an emoji', async () => {
    const gpx = createGpx(TIMED_TRACK.replace('Subida', '🏔'.repeat(40)));

    expect(await importContent(gpx)).toMatchObject({
      tracks: [{name: `${'🏔'.repeat(29)}…`}],
      shortenedCount: 1,
    });
  });

  it('names an unnamed waypoint after its coordinates', async () => {
    const {bookmarks} = await importContent(createGpx(createWaypoint('')));

    expect(bookmarks[0].name).toBe(formatCoordinates({lat: -41.2, lon: -71.5}));
  });

  it('names an unnamed track after its file', async () => {
    const {tracks} = await importContent(
      createGpx(TIMED_TRACK.replace('Subida', ' ')),
      'Cerro López.GPX',
    );

    expect(tracks[0].name).toBe('Cerro López');
  });
});

describe('duplicates', () => {
  it('adds nothing when a file is imported twice', async () => {
    const library = createLibrary();
    await library.importContent(TRIP);

    expect(await library.importContent(TRIP)).toMatchObject({
      bookmarks: [],
      tracks: [],
      duplicateCount: 3,
    });
  });

  it('recognizes a track that was renamed', async () => {
    const library = createLibrary();
    const {tracks} = await library.importContent(TRIP);
    library.trackService.saveTrack({...tracks[0], name: 'Otro nombre'});

    expect((await library.importContent(TRIP)).tracks).toEqual([]);
  });

  it.each([
    ['on another day', TRIP.replaceAll('03-14', '03-15'), 1],
    ['in another place', TRIP.replaceAll('-71.5', '-70.5'), 2],
  ])('adds a track of the same shape %s', async (_description, gpx, expectedCount) => {
    const library = createLibrary();
    await library.importContent(TRIP);

    expect((await library.importContent(gpx)).tracks).toHaveLength(expectedCount);
  });
});

describe('rejected files', () => {
  it.each([
    ['empty_file', ''],
    ['malformed_xml', TRIP.slice(0, -20)],
    ['malformed_xml', TRIP.replace('</rte>', '</trk>')],
    ['malformed_xml', '<?xml version="1.0"?>'],
    ['unsupported_format', 'name,lat,lon\nRefugio,-41.2,-71.5'],
    ['unsupported_format', '<!DOCTYPE html><html><body><br></body></html>'],
    ['unsupported_format', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['invalid_encoding', createGpx('', 'EBCDIC')],
    ['invalid_encoding', Buffer.from(createGpx(createWaypoint('<name>Ñandú</name>')), 'latin1')],
    ['malformed_archive', zipSync({'doc.kml': strToU8(TRIP)}).slice(0, 120)],
    ['missing_document', zipSync({'photo.jpg': new Uint8Array(8)})],
  ])('reports %s and changes nothing (case %#)', async (code, content) => {
    const library = createLibrary();

    await expect(library.importContent(content)).rejects.toMatchObject({code});
    expect(library.listKeys()).toEqual([]);
  });

  it('rejects a file over the size limit without reading it', async () => {
    const file = {name: 'large.gpx', sizeBytes: MAX_IMPORT_BYTES + 1, readBytes: jest.fn()};

    await expect(createLibrary().service.importFile(file)).rejects.toMatchObject({
      code: 'file_too_large',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('rejects an archive that unzips past the size limit although it declares less', async () => {
    const deflated = deflateRawSync(Buffer.alloc(MAX_IMPORT_BYTES + 1), {level: 1});
    const kmz = zipSync({'doc.kml': [new Uint8Array(deflated), {level: 0}]});
    const [methodOffset, deflateMethod] = [8, 8];
    kmz[methodOffset] = deflateMethod;

    await expect(importContent(kmz)).rejects.toMatchObject({code: 'unzipped_too_large'});
  });

  it('rejects a file with more entries than the limit', async () => {
    const gpx = createGpx('<wpt lat="1" lon="1"/>'.repeat(MAX_IMPORT_ENTRY_COUNT + 1));

    await expect(importContent(gpx)).rejects.toMatchObject({code: 'too_many_entries'});
  });

  it('reports a file that cannot be read', async () => {
    const file = {
      name: 'cloud.gpx',
      sizeBytes: 1,
      readBytes: () => Promise.reject(new Error('offline')),
    };

    await expect(createLibrary().service.importFile(file)).rejects.toMatchObject({
      code: 'unreadable_file',
    });
  });

  it.each([0, 1, 2, 3])('changes nothing when track write %d fails', async failingIndex => {
    const library = createLibrary({
      history: rejectWrites(createMemoryStorage(), index => index === failingIndex),
    });

    await expect(library.importContent(TRIP)).rejects.toMatchObject({code: 'storage_write_failed'});
    expect(library.listKeys()).toEqual([]);
  });

  it('imports a damaged file or names the cause', async () => {
    const originals = fc.constantFrom(
      strToU8(TRIP),
      zipSync({'doc.gpx': [strToU8(TRIP), {mtime: '2026-03-14'}]}),
    );

    await fc.assert(
      fc.asyncProperty(originals, fc.nat(), fc.nat(255), (bytes, offset, value) =>
        importContent(bytes.with(offset % bytes.length, value)).then(
          () => true,
          error => error instanceof ImportError,
        ),
      ),
      {seed: 7, numRuns: 300},
    );
  });
});
