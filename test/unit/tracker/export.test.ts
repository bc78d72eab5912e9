import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import fc from 'fast-check';

import {createBookmarkService} from '@domain/Bookmark/bookmarkService';

import {saveSimulatedTrack} from '../../../tools/common/saveSimulatedTrack';
import {locateOnOval, simulateActivity} from '../../../tools/common/simulateActivity';
import {
  createGpx,
  createLibrary,
  createWaypoint,
  importContent,
  TIMED_TRACK,
  UNTIMED_ROUTE,
} from '../../support/trackFixtures';

const SPECIAL_TEXT = 'Ñandú & <río>';

/** Parses with an independent, strict parser. */
const parseXml = (text: string) =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(text, 'text/xml').documentElement!;

function exportBookmark(name: string, note: string) {
  const library = createLibrary();
  createBookmarkService(library.storage.profile).createBookmark({
    name,
    note,
    lat: -34.6037,
    lon: -58.3816,
  });
  return library.exportText();
}

it('writes GPX 1.1 with waypoints before tracks', async () => {
  const library = createLibrary();
  await library.importContent(createGpx(TIMED_TRACK + createWaypoint()));

  const root = parseXml(library.exportText());

  expect([root.namespaceURI, root.getAttribute('version')]).toEqual([
    'http://www.topografix.com/GPX/1/1',
    '1.1',
  ]);
  expect([...root.children].map(child => child.tagName)).toEqual(['wpt', 'trk']);
});

it('keeps accents and markup characters of a bookmark in a round trip', async () => {
  const {bookmarks} = await importContent(exportBookmark(SPECIAL_TEXT, `${SPECIAL_TEXT}\n<b>]]>`));

  expect(bookmarks).toMatchObject([
    {name: SPECIAL_TEXT, note: `${SPECIAL_TEXT}\n<b>]]>`, lat: -34.6037, lon: -58.3816},
  ]);
});

it('keeps any printable note in a round trip', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({unit: 'grapheme'})), async note => {
      const {bookmarks} = await importContent(exportBookmark('Nota', note));
      expect(bookmarks[0].note).toBe(note.normalize().trim());
    }),
    {seed: 7},
  );
});

it('omits control characters, which XML cannot represent', () => {
  expect(exportBookmark('A\u0000B\ud83d', '')).toContain('<name>AB</name>');
});

it('keeps the name, activity and statistics of a recorded track in a round trip', async () => {
  const library = createLibrary();
  const fixes = simulateActivity({speedMps: 3, durationS: 300, course: locateOnOval, noiseSeed: 1});
  const track = saveSimulatedTrack(library.storage.history, {
    name: SPECIAL_TEXT,
    activity: 'cycle',
    fixes,
  });

  const {tracks} = await importContent(library.exportText());

  expect(tracks).toEqual([{...track, id: expect.any(String), createdAtMs: expect.any(Number)}]);
});

it('writes one trkseg per segment', async () => {
  const library = createLibrary();
  await library.importContent(
    createGpx(TIMED_TRACK.replace('</trkpt>', '</trkpt></trkseg><trkseg>')),
  );

  expect(parseXml(library.exportText()).getElementsByTagName('trkseg')).toHaveLength(2);
});

it('adds nothing when an export is imported into the same library', async () => {
  const library = createLibrary();
  saveSimulatedTrack(library.storage.history, {name: 'Vuelta'});
  await library.importContent(
    createGpx(`<wpt lat="-41.123456789" lon="-71.987654321"/>${UNTIMED_ROUTE}`),
  );

  expect(await library.importContent(library.exportText())).toMatchObject({
    bookmarks: [],
    tracks: [],
    duplicateCount: 3,
  });
});

it.each([
  [`../${SPECIAL_TEXT}`, 'nandu-rio.gpx'],
  ['🏔', 'track.gpx'],
])('shares the track "%s" as %s', (name, expected) => {
  const {storage, service} = createLibrary();

  expect(service.exportTrack(saveSimulatedTrack(storage.history, {name})).name).toBe(expected);
});
