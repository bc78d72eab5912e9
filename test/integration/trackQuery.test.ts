import {writeFileSync} from 'node:fs';

import {simulateActivity} from '../../tools/common/simulateActivity';
import {answerQuery} from '../../tools/query/answerQuery';
import {openSamplePack} from '../support/samplePack';
import {setUpTemporaryDirectory} from '../support/temporaryDirectory';
import {createGpx, createWaypoint, TIMED_TRACK} from '../support/trackFixtures';

const pack = openSamplePack();
const resolvePath = setUpTemporaryDirectory();
const sendQuery = (request: object) => answerQuery(JSON.stringify(request), pack);

it('measures the fixes of a track request', async () => {
  const fixes = simulateActivity({speedMps: 2, durationS: 100}).map(fix => ({
    ...fix,
    t: new Date(fix.timestampMs),
  }));

  expect(await sendQuery({type: 'track', activity: 'run', fixes})).toMatchObject({
    track: {distanceM: expect.closeTo(200, 0), movingTimeS: 100},
  });
});

it('lists the contents of the file of an import request', async () => {
  const filePath = resolvePath('trip.gpx');
  writeFileSync(filePath, createGpx(`${createWaypoint()}<wpt/>${TIMED_TRACK}`));

  expect(await sendQuery({type: 'import', path: filePath})).toMatchObject({
    bookmarks: [{name: 'Refugio', note: '', lat: -41.2, lon: -71.5}],
    tracks: [{name: 'Subida', distanceM: expect.closeTo(1112, 0), pointCount: 2}],
    skippedCount: 1,
  });
});

it('answers an import of a missing file with unreadable_file', async () => {
  const response = await sendQuery({type: 'import', path: resolvePath('missing.gpx')});

  expect(response).toMatchObject({error: {code: 'unreadable_file'}});
});
