import fc from 'fast-check';

import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  offsetPosition,
  projectOntoSegment,
} from '@utils/geo';
import {getCumulativeDistancesM, locateAlongPolyline} from '@utils/polyline';

const origin = {lat: -34.6, lon: -58.38};

it('measures one degree of latitude as 111.2 km', () => {
  expect(getDistanceM(origin, {lat: -35.6, lon: -58.38})).toBeCloseTo(111_195, 0);
});

it('offsets a position by the requested distance', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 359}),
      fc.integer({min: 1, max: 2000}),
      (bearingDeg, distanceM) => {
        expect(getDistanceM(origin, offsetPosition(origin, bearingDeg, distanceM))).toBeCloseTo(
          distanceM,
          0,
        );
      },
    ),
    {seed: 1},
  );
});

it('gives west a bearing of 270 degrees', () => {
  expect(getBearingDeg(origin, {lat: -34.6, lon: -58.381})).toBeCloseTo(270, 1);
});

it('takes the shorter rotation across north', () => {
  expect(getAngleDifferenceDeg(350, 10)).toBe(20);
});

it('clamps a projection to the end of the segment', () => {
  const point = offsetPosition(origin, 90, 150);

  expect(projectOntoSegment(point, origin, offsetPosition(origin, 90, 100))).toEqual({
    fraction: 1,
    distanceM: expect.closeTo(50, 1),
  });
});

it('locates an offset on the second segment of a polyline', () => {
  const corner = offsetPosition(origin, 0, 100);
  const polyline = [origin, corner, offsetPosition(corner, 90, 100)];

  const {position} = locateAlongPolyline(polyline, getCumulativeDistancesM(polyline), 130);

  expect(getDistanceM(corner, position)).toBeCloseTo(30, 1);
});
