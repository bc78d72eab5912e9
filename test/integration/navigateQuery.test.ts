import {offsetPosition} from '@utils/geo';

import {simulateTrip} from '../../tools/common/simulateTrip';
import {answerQuery} from '../../tools/query/answerQuery';
import {openSamplePack} from '../support/samplePack';

const pack = openSamplePack();
const request = {
  mode: 'car',
  from: {lat: -34.5887, lon: -58.4298},
  to: {lat: -34.6037, lon: -58.3816},
} as const;

async function createDrive() {
  return simulateTrip(await pack.routingService.findRoute(request), {noiseM: 5, seed: 1});
}

async function queryEvents(fixes, options = {}) {
  const trackPoints = fixes.map(({lat, lon, timestampMs}) => ({
    lat,
    lon,
    t: new Date(timestampMs).toISOString(),
    speedMps: null,
    accuracyM: 5,
  }));
  const line = JSON.stringify({type: 'navigate', ...request, ...options, fixes: trackPoints});
  return (await answerQuery(line, pack)).events;
}

it('reports guiding and then arrival for a drive along the route', async () => {
  const events = await queryEvents(await createDrive());

  expect(events.flatMap(({state}) => state ?? [])).toEqual(['guiding', 'arrived']);
});

it('reports a reroute at the fix that completes 5 s off the route', async () => {
  const fixes = (await createDrive())
    .slice(0, 70)
    .map((fix, index) => (index < 60 ? fix : {...fix, ...offsetPosition(request.from, 200, 500)}));

  const events = await queryEvents(fixes);

  expect(events.filter(({state}) => state)).toEqual([
    {fixIndex: 0, state: 'guiding'},
    {fixIndex: 65, state: 'rerouting'},
    {fixIndex: 65, state: 'guiding'},
  ]);
});

it("announces in the request's language and units", async () => {
  const events = await queryEvents(await createDrive(), {language: 'es', units: 'imperial'});

  expect(events).toContainEqual({
    fixIndex: expect.any(Number),
    announcement: expect.stringMatching(/^En 500 pies, doblá/),
  });
});
