import {getFollowCamera} from '@domain/Navigation/followCamera';
import {
  getGuidanceColorScheme,
  isOverSpeedLimit,
  selectHeadingDeg,
} from '@domain/Navigation/guidanceDisplay';
import {createIndexedRoute} from '@domain/Navigation/indexedRoute';
import {createMidpointMarker} from '@domain/Navigation/routeDrawing';
import {getPreviewSpeedMps} from '@domain/Navigation/routePreview';
import {shortenRoadName} from '@domain/Navigation/shortenRoadName';
import {CAPITAL_POSITION, getDistanceM} from '@utils/geo';

import {RIGHT_TURN_ROUTE, startGuidance, toPosition} from './guidanceFixtures';

function createMovingSession(speedMps: number, route = RIGHT_TURN_ROUTE) {
  const guidance = startGuidance(route);
  guidance.sendFix([8, speedMps], {speedMps, courseDeg: 10});
  return guidance.session;
}

describe('heading', () => {
  it.each([
    ['is the GPS course while driving', 'car', 15, 200, 10],
    ['is the compass in a car at rest', 'car', 0, 200, 200],
    ['is the compass on foot', 'walk', 2.5, 200, 200],
    ['is the GPS course on foot without a compass', 'walk', 1.4, null, 10],
  ] as const)('%s', (_title, mode, speedMps, compassDeg, expected) => {
    const session = createMovingSession(speedMps, {...RIGHT_TURN_ROUTE, mode});

    expect(selectHeadingDeg(session, compassDeg)).toBe(expected);
  });
});

describe('night map', () => {
  it.each([
    ['system', 'light', '12:00', 'light'],
    ['system', 'light', '19:50', 'light'],
    ['system', 'light', '20:30', 'dark'],
    ['system', 'light', '05:00', 'dark'],
    ['system', 'dark', '12:00', 'dark'],
    ['light', 'light', '23:00', 'light'],
  ] as const)(
    'with the %s theme showing %s at %s in January is %s',
    (themeSetting, appColorScheme, time, expected) => {
      const date = new Date(`2027-01-15T${time}:00-03:00`);

      expect(
        getGuidanceColorScheme({themeSetting, appColorScheme, position: CAPITAL_POSITION, date}),
      ).toBe(expected);
    },
  );
});

describe('follow camera', () => {
  it('aims at the point of the line where the next fix is expected', () => {
    const {center} = getFollowCamera(createMovingSession(15));

    expect(getDistanceM(center, toPosition([0, 30]))).toBeLessThan(1);
  });

  it('zooms out as the speed rises', () => {
    expect(getFollowCamera(createMovingSession(30)).zoom).toBeLessThan(
      getFollowCamera(createMovingSession(10)).zoom,
    );
  });
});

it.each([
  [62, false],
  [65, true],
])('treats %i km/h as over a limit of 60: %s', (speedKmh, expected) => {
  expect(isOverSpeedLimit(speedKmh / 3.6, 60)).toBe(expected);
});

it.each([1000, 3_000_000])('previews a route of %i m in 10 to 90 s', lengthM => {
  const durationS = lengthM / getPreviewSpeedMps(lengthM);

  expect(durationS).toBeGreaterThan(10);
  expect(durationS).toBeLessThan(90);
});

it("puts the travel time's bubble outside the route's bend", () => {
  const marker = createMidpointMarker(createIndexedRoute(RIGHT_TURN_ROUTE), '3 min');

  expect(marker.labelBearingDeg).toBeCloseTo(-45, 0);
});

it.each([
  ['Avenida Presidente Roque Sáenz Peña', 'Av. Pte. Roque Sáenz Peña'],
  ['Generala', 'Generala'],
])('shows "%s" as "%s"', (name, expected) => {
  expect(shortenRoadName(name)).toBe(expected);
});
