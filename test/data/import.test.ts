import {readdirSync, readFileSync} from 'node:fs';

import {strToU8, zipSync} from 'fflate';

import {getDataPath} from '../support/testData';
import {createLibrary, importContent} from '../support/trackFixtures';

/** Counted from the elements in each file. */
const EXPECTED_COUNTS: Record<string, object> = {
  'around-visnjan-with-car.gpx': {bookmarkCount: 0, pointCount: 104, skippedCount: 0},
  'empty_ele.gpx': {bookmarkCount: 0, pointCount: 2, skippedCount: 0},
  'garmin-activity.gpx': {bookmarkCount: 0, pointCount: 988, skippedCount: 1},
  'gxmultitrack.kml': {bookmarkCount: 2, pointCount: 26, skippedCount: 0},
  'korita-zbevnica.gpx': {bookmarkCount: 2, pointCount: 871, skippedCount: 1},
  'route.gpx': {bookmarkCount: 0, pointCount: 55, skippedCount: 0},
  'run.gpx': {bookmarkCount: 0, pointCount: 206, skippedCount: 0},
  'styles.kml': {bookmarkCount: 1, pointCount: 0, skippedCount: 1},
};

const declareEncoding = (text: string, encoding: string) =>
  text.replace(/(encoding=["'])UTF-8/, `$1${encoding}`);

const VARIANTS: Record<string, (text: string) => string | Uint8Array> = {
  'a byte order mark': text => `\ufeff${text}`,
  'CRLF line ends': text => text.replace(/\r?\n/g, '\r\n'),
  'ISO-8859-1': text => Buffer.from(declareEncoding(text, 'ISO-8859-1'), 'latin1'),
  'UTF-16': text => Buffer.from(`\ufeff${declareEncoding(text, 'UTF-16')}`, 'utf16le'),
  'ZIP compression': text => zipSync({'doc.kml': strToU8(text)}),
};

/** Leaves out IDs and creation times. */
async function importNormalizedContent(content: string | Uint8Array, fileName: string) {
  const {bookmarks, tracks, ...counts} = await importContent(content, fileName);
  return {
    ...counts,
    bookmarks: bookmarks.map(({name, note, lat, lon}) => ({name, note, lat, lon})),
    tracks: tracks.map(track => ({...track, id: null, createdAtMs: null})),
  };
}

describe.each(readdirSync(getDataPath('gpx-kml')))('%s', fileName => {
  const text = readFileSync(getDataPath(`gpx-kml/${fileName}`), 'utf8');

  it('imports all its waypoints and track points', async () => {
    const {bookmarks, tracks, skippedCount} = await importContent(text, fileName);
    const pointCount = tracks.reduce((sum, track) => sum + track.pointCount, 0);

    expect({bookmarkCount: bookmarks.length, pointCount, skippedCount}).toEqual(
      EXPECTED_COUNTS[fileName],
    );
  });

  it.each(Object.keys(VARIANTS))('gives the same result with %s', async variant => {
    expect(await importNormalizedContent(VARIANTS[variant](text), fileName)).toEqual(
      await importNormalizedContent(text, fileName),
    );
  });

  it('gives the same result with an upper-case extension', async () => {
    const upperCaseName = fileName.replace(/\w+$/, extension => extension.toUpperCase());

    expect(await importNormalizedContent(text, upperCaseName)).toEqual(
      await importNormalizedContent(text, fileName),
    );
  });

  it('adds nothing when its export is imported', async () => {
    const library = createLibrary();
    await library.importContent(text, fileName);

    expect(await library.importContent(library.exportText())).toMatchObject({
      bookmarks: [],
      tracks: [],
    });
  });
});
