import {strToU8, Zip, ZipDeflate, zipSync} from 'fflate';

import {
  createGpx,
  createKml,
  createWaypoint,
  importContent,
  TIMED_TRACK,
  UNTIMED_ROUTE,
} from '../../support/trackFixtures';

const POINT = '<Point><coordinates>-71.5,-41.2,800</coordinates></Point>';
const REFUGE = {name: 'Refugio', lat: -41.2, lon: -71.5};

const createPlacemark = (body: string) => `<Placemark><name>Refugio</name>${body}</Placemark>`;
const createLineString = (coordinates: string) =>
  `<LineString><coordinates>${coordinates}</coordinates></LineString>`;
const importGpx = (body: string) => importContent(createGpx(body));
const importPlacemark = (body: string) => importContent(createKml(createPlacemark(body)));

describe('GPX', () => {
  it.each(['1.0', '1.1'])('imports a waypoint of version %s as a bookmark', async version => {
    const namespace = `http://www.topografix.com/GPX/${version.replace('.', '/')}`;

    const {bookmarks} = await importContent(
      `<gpx version="${version}" xmlns="${namespace}">${createWaypoint()}</gpx>`,
    );

    expect(bookmarks).toMatchObject([REFUGE]);
  });

  it.each([
    ['<cmt>Comentario</cmt><desc>Descripción</desc>', 'Descripción'],
    ['<cmt>Comentario</cmt><desc/>', 'Comentario'],
  ])('takes the note from %s', async (fields, note) => {
    expect((await importGpx(createWaypoint(fields))).bookmarks).toMatchObject([{note}]);
  });

  it('imports a track with its activity and times', async () => {
    expect((await importGpx(TIMED_TRACK)).tracks).toMatchObject([
      {name: 'Subida', activity: 'walk', distanceM: expect.closeTo(1112, 0), movingTimeS: 600},
    ]);
  });

  it('counts no distance between the segments of a track', async () => {
    const segment =
      '<trkseg><trkpt lat="-41.2" lon="-71.5"/><trkpt lat="-41.21" lon="-71.5"/></trkseg>';

    const {tracks} = await importGpx(`<trk>${segment}${segment}</trk>`);

    expect(tracks[0].distanceM).toBeCloseTo(2224, 0);
  });

  it('imports a route as a track without time statistics', async () => {
    expect((await importGpx(UNTIMED_ROUTE)).tracks).toMatchObject([
      {name: 'Senda', pointCount: 2, startedAtMs: null, movingTimeS: 0},
    ]);
  });

  it.each(['2026-03-14T12:00:00', '2026-03-14T09:00:00-03:00', ' 2026-03-14 12:00:00.000Z '])(
    'reads the time "%s" as noon UTC',
    async time => {
      const {tracks} = await importGpx(TIMED_TRACK.replace('2026-03-14T12:00:00Z', time));

      expect(tracks[0].startedAtMs).toBe(Date.UTC(2026, 2, 14, 12));
    },
  );

  it('reads coordinates with a decimal comma', async () => {
    expect(
      (await importGpx('<wpt lat="-41,2" lon="-71,5"><name>Refugio</name></wpt>')).bookmarks,
    ).toMatchObject([REFUGE]);
  });

  it('reads elements with a namespace prefix', async () => {
    const gpx =
      '<g:gpx xmlns:g="urn:gpx"><g:wpt lat="-41.2" lon="-71.5"><g:name>Refugio</g:name></g:wpt></g:gpx>';

    expect((await importContent(gpx)).bookmarks).toMatchObject([REFUGE]);
  });

  it('decodes character references and CDATA', async () => {
    const {bookmarks} = await importGpx(
      createWaypoint('<name>&#209;&#x1F3D4; <![CDATA[&amp;]]></name>'),
    );

    expect(bookmarks[0].name).toBe('Ñ🏔 &amp;');
  });

  it('leaves entities that the document defines unexpanded', async () => {
    const gpx = `<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx>${createWaypoint(
      '<name>&a;</name>',
    )}</gpx>`;

    expect((await importContent(gpx)).bookmarks[0].name).toBe('&a;');
  });
});

describe('KML', () => {
  it('imports a Point as a bookmark', async () => {
    expect((await importPlacemark(POINT)).bookmarks).toMatchObject([REFUGE]);
  });

  it.each(['-71.5,-41.2,0 -71.5,-41.21,0', '\n\t-71.5, -41.2\n\t-71.5, -41.21\n'])(
    'imports the LineString %j as a track',
    async coordinates => {
      const {tracks} = await importPlacemark(createLineString(coordinates));

      expect(tracks).toMatchObject([{name: 'Refugio', distanceM: expect.closeTo(1112, 0)}]);
    },
  );

  it('imports a MultiGeometry as its points and one track with a segment per line', async () => {
    const line = createLineString('-71.5,-41.2 -71.5,-41.21');

    expect(
      await importPlacemark(`<MultiGeometry>${POINT}${line}${line}</MultiGeometry>`),
    ).toMatchObject({
      bookmarks: [REFUGE],
      tracks: [{pointCount: 4, distanceM: expect.closeTo(2224, 0)}],
    });
  });

  it('imports a gx:Track with its times', async () => {
    const {tracks} = await importPlacemark(`<gx:Track>
      <when>2026-03-14T12:00:00Z</when><when>2026-03-14T12:10:00Z</when>
      <gx:coord>-71.5 -41.2 800</gx:coord><gx:coord>-71.5 -41.21 810</gx:coord>
    </gx:Track>`);

    expect(tracks).toMatchObject([{distanceM: expect.closeTo(1112, 0), movingTimeS: 600}]);
  });

  it.each([
    '<![CDATA[<style>b {color: red}</style><b>Agua</b> y le&ntilde;a<br>Sin luz]]>',
    '&lt;p&gt;Agua y leña&lt;/p&gt;&lt;p&gt;Sin luz&lt;/p&gt;',
    '<b>Agua</b> y leña<br/>Sin luz',
  ])('reduces the description %s to plain text', async html => {
    const {bookmarks} = await importPlacemark(`<description>${html}</description>${POINT}`);

    expect(bookmarks[0].note).toBe('Agua y leña\nSin luz');
  });

  it.each([
    ['no geometry', ''],
    ['empty coordinates', '<Point><coordinates/></Point>'],
    ['ambiguous decimal commas', '<Point><coordinates>-71,5,-41,2</coordinates></Point>'],
    [
      'a polygon',
      '<Polygon><LinearRing><coordinates>0,0 0,1 1,1 0,0</coordinates></LinearRing></Polygon>',
    ],
  ])('skips and counts a placemark with %s', async (_description, geometry) => {
    expect(await importPlacemark(geometry)).toMatchObject({
      bookmarks: [],
      tracks: [],
      skippedCount: 1,
    });
  });
});

describe('KMZ', () => {
  const document = strToU8(createKml(createPlacemark(POINT)));

  it('imports the document and ignores images and macOS metadata', async () => {
    const binary = new Uint8Array(64);
    const kmz = zipSync({
      'images/icon.png': binary,
      '__MACOSX/._doc.kml': binary,
      'DOC.KML': document,
    });

    expect((await importContent(kmz)).bookmarks).toMatchObject([REFUGE]);
  });

  it('imports the documents that the main one links to', async () => {
    const index = strToU8(
      createKml('<NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink>'),
    );

    expect(
      (await importContent(zipSync({'doc.kml': index, 'files/a.kml': document}))).bookmarks,
    ).toMatchObject([REFUGE]);
  });

  it('imports an archive that was written as a stream, without sizes in its entry headers', async () => {
    const parts: Uint8Array[] = [];
    const zip = new Zip((_error, part) => parts.push(part));
    const entry = new ZipDeflate('doc.kml');
    zip.add(entry);
    entry.push(document, true);
    zip.end();

    expect((await importContent(Buffer.concat(parts))).bookmarks).toMatchObject([REFUGE]);
  });
});

describe('files as people save them', () => {
  const body = createWaypoint('<name>Ñandú</name><desc>Río\nabajo</desc>');

  it.each([
    ['a byte order mark', `\ufeff${createGpx(body)}`],
    ['CRLF line ends', createGpx(body).replaceAll('\n', '\r\n')],
    ['blank lines before the declaration', `\n\n${createGpx(body)}`],
    ['decomposed accents', createGpx(body).normalize('NFD')],
    ['ISO-8859-1', Buffer.from(createGpx(body, 'ISO-8859-1'), 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${createGpx(body, 'UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${createGpx(body, 'UTF-16')}`, 'utf16le').swap16()],
    ['UTF-8 declared as UTF-16', createGpx(body, 'utf-16')],
  ])('reads a file with %s', async (_description, content) => {
    expect((await importContent(content)).bookmarks).toMatchObject([
      {name: 'Ñandú', note: 'Río\nabajo'},
    ]);
  });

  it.each(['VIAJE.GPX', 'viaje.gpx.txt', 'viaje.kml', ''])(
    'reads GPX from a file named "%s"',
    async name => {
      expect((await importContent(createGpx(body), name)).bookmarks).toHaveLength(1);
    },
  );

  it('reads characters and tags that span two read chunks', async () => {
    const name = '€'.repeat(60);

    const {bookmarks} = await importGpx(createWaypoint(`<name>${name}</name>`).repeat(1000));

    expect(bookmarks.filter(bookmark => bookmark.name === name)).toHaveLength(1000);
  });
});
