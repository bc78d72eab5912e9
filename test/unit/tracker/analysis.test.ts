import {getEnclosingTicks, getTicksFromZero} from '@domain/Track/axisTicks';
import {createLineDecimator} from '@domain/Track/lineDecimator';
import {analyzeTrack} from '@domain/Track/trackAnalysis';
import {groupTracksByPeriod, summarizeWeek} from '@domain/Track/trackCalendar';
import {createOutlinePath} from '@domain/Track/trackOutline';
import {createFormatter, METERS_PER_MILE} from '@i18n/formatter';
import {formatPace, formatTrackDistance} from '@i18n/trackText';
import type {Track, TrackPoint} from '@types';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

import {offsetEastNorth} from '../../../tools/common/positions';

function createPoint(offsetM: number, timeS: number | null, isSegmentStart = false): TrackPoint {
  const timestampMs = timeS === null ? null : timeS * 1000;
  return {
    ...offsetPosition(CAPITAL_POSITION, 0, offsetM),
    timestampMs,
    speedMps: null,
    accuracyM: null,
    isSegmentStart,
  };
}

/** 1,500 m at 3 m/s, then 1,000 m at 5 m/s. */
const RUN = [createPoint(0, 0, true), createPoint(1500, 500), createPoint(2500, 700)];

const getSplitTimesS = (...parameters: Parameters<typeof analyzeTrack>) =>
  analyzeTrack(...parameters).splits.map(split => Math.round(split.movingTimeS));

describe('splits', () => {
  it('times each kilometre and the remainder', () => {
    expect(getSplitTimesS(RUN, 2500, 1000)).toEqual([333, 267, 100]);
  });

  it('uses miles for imperial units', () => {
    expect(getSplitTimesS(RUN, 2500, METERS_PER_MILE)).toEqual([522, 178]);
  });

  it('excludes a pause from its split', () => {
    const points = [
      createPoint(0, 0, true),
      createPoint(400, 100),
      createPoint(5000, 900, true),
      createPoint(5640, 1060),
    ];

    expect(getSplitTimesS(points, 1040, 1000)).toEqual([250]);
  });

  it('lengthens the splits of a 900 km track to keep them under 100', () => {
    const points = [createPoint(0, 0, true), createPoint(900_000, 36_000)];

    expect(analyzeTrack(points, 900_000, 1000).splitLengthM).toBe(10_000);
  });
});

describe('speed chart', () => {
  it('follows the speed along the track', () => {
    const {speedProfile} = analyzeTrack(RUN, 2500, 1000);

    expect([speedProfile[0].speedMps, speedProfile.at(-1)!.speedMps]).toEqual([
      expect.closeTo(3),
      expect.closeTo(5),
    ]);
  });

  it('finds a short sprint in a long track as the top speed', () => {
    const points = [
      createPoint(0, 0, true),
      createPoint(30_000, 10_000),
      createPoint(30_200, 10_025),
    ];

    expect(analyzeTrack(points, 30_200, 1000).topSpeedMps).toBeCloseTo(8);
  });

  it('has no samples without timestamps', () => {
    expect(
      analyzeTrack([createPoint(0, null, true), createPoint(900, null)], 900, 1000).speedProfile,
    ).toEqual([]);
  });

  it('encloses the speeds in round ticks', () => {
    expect(getEnclosingTicks(9, 11.4)).toEqual([8, 10, 12]);
  });

  it('has two ticks for a constant speed', () => {
    expect(getEnclosingTicks(5, 5)).toEqual([5, 6]);
  });

  it('marks round distances', () => {
    expect(getTicksFromZero(6.05)).toEqual([0, 2, 4, 6]);
  });
});

describe('lines', () => {
  const points = Array.from({length: 1000}, (_, index) =>
    createPoint(index, null, index % 333 === 0),
  );
  const line = createLineDecimator(50);
  points.forEach(line.addPoint);

  it('reduces a long line to the limit', () => {
    expect(line.getSegments().flat().length).toBeLessThanOrEqual(50);
  });

  it('keeps the ends of each segment of a reduced line', () => {
    const segment = line.getSegments()[1];

    expect([segment[0], segment.at(-1)]).toEqual([points[333], points[665]]);
  });

  it('draws an outline north up, centred and in proportion', () => {
    const corner = [
      [0, 0],
      [0, 100],
      [0, 200],
      [100, 200],
    ].map(([eastM, northM]) => offsetEastNorth(CAPITAL_POSITION, eastM, northM));

    expect(createOutlinePath([corner])).toBe('M25 100L25 0L75 0');
  });
});

describe('calendar', () => {
  const getMarchMs = (day: number) => new Date(2026, 2, day, 9).getTime();
  const saturdayMs = getMarchMs(14);
  const tracks = [14, 9, 9, 8, 1].map(
    day => ({startedAtMs: getMarchMs(day), distanceM: 1000, movingTimeS: 300} as Track),
  );

  it('groups tracks by this week, last week and then month', () => {
    const groups = groupTracksByPeriod(tracks, saturdayMs);

    expect(Array.from(groups, ([period, group]) => [period, group.length])).toEqual([
      ['thisWeek', 3],
      ['lastWeek', 1],
      [new Date(2026, 2, 1).getTime(), 1],
    ]);
  });

  it('sums the distance of each day from Monday', () => {
    expect(summarizeWeek(tracks, saturdayMs).days.map(day => day.distanceM)).toEqual([
      2000, 0, 0, 0, 0, 1000, 0,
    ]);
  });

  it('leaves a track without timestamps out of the week in which it was imported', () => {
    const route = {...tracks[0], startedAtMs: null, createdAtMs: saturdayMs};

    expect(summarizeWeek([route], saturdayMs).trackCount).toBe(0);
  });
});

describe('text', () => {
  it.each([
    [203.4, '203 m'],
    [999.6, '1.00 km'],
    [12_240, '12.2 km'],
    [646_200, '646 km'],
  ])('shows %d m as %s', (distanceM, expected) => {
    expect(formatTrackDistance(distanceM, createFormatter('en', 'metric'))).toBe(expected);
  });

  it('shows the pace per mile for imperial units', () => {
    expect(formatPace(3, createFormatter('en', 'imperial'))).toBe('8:56');
  });
});
