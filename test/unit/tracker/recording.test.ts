import fc from 'fast-check';

import {
  appendTrackFix,
  createRecording,
  getCurrentSpeedMps,
  getElapsedMs,
  getRecordingChunks,
  pauseRecording,
  resumeRecording,
} from '@domain/Track/recording';
import {getAverageSpeedMps} from '@domain/Track/trackTotals';
import type {Fix} from '@types';
import {CAPITAL_POSITION, offsetPosition} from '@utils/geo';

import {appendFixes, replayRecording} from '../../../tools/common/replayRecording';
import {simulateActivity, SIMULATION_START_MS} from '../../../tools/common/simulateActivity';

const WALK = simulateActivity({speedMps: 2, durationS: 100});
const NEW_RECORDING = createRecording('id', 'walk', 0);

const getTotals = (fixes: Fix[]) => replayRecording(fixes).totals;

const changeFixes = (indexes: number[], changes: Partial<Fix>) =>
  WALK.map((fix, index) => (indexes.includes(index) ? {...fix, ...changes} : fix));

/** 100 m in 50 s, a rest, and another 100 m in 50 s. */
function simulateWalkWithRest(restS: number, hasReportedSpeed: boolean) {
  const rest = {hasReportedSpeed, startOffsetM: 100, startMs: SIMULATION_START_MS + 50_000};
  return [
    ...simulateActivity({hasReportedSpeed, speedMps: 2, durationS: 50}),
    ...simulateActivity({...rest, speedMps: 0, durationS: restS}),
    ...simulateActivity({
      ...rest,
      speedMps: 2,
      durationS: 50,
      startMs: rest.startMs + restS * 1000,
    }),
  ];
}

describe('pausing', () => {
  function recordWithPause() {
    const fixes = simulateActivity({speedMps: 2, durationS: 600});
    const paused = pauseRecording(appendFixes(NEW_RECORDING, fixes.slice(0, 51)), 50_000);
    const resumed = resumeRecording(appendFixes(paused, fixes.slice(51, 550)), 550_000);
    return pauseRecording(appendFixes(resumed, fixes.slice(550)), 600_000);
  }

  it('does not count 1 km travelled during a pause', () => {
    expect(recordWithPause().totals.distanceM).toBeCloseTo(200, 0);
  });

  it('starts a second segment after a pause', () => {
    expect(recordWithPause().openChunk.filter(point => point.isSegmentStart)).toHaveLength(2);
  });

  it('excludes the pause from the elapsed time', () => {
    expect(getElapsedMs(recordWithPause().header, 900_000)).toBe(100_000);
  });
});

describe('bad fixes', () => {
  it.each([0, 1, 50, 99, 100])('ignores fix %d when it is thousands of km away', index => {
    expect(
      Math.abs(getTotals(changeFixes([index], {lat: 0, lon: 0})).distanceM - 200),
    ).toBeLessThan(3);
  });

  it('counts no distance to several consecutive fixes thousands of km away', () => {
    expect(getTotals(changeFixes([50, 51, 52], {lat: 0, lon: 0})).distanceM).toBeCloseTo(192, 0);
  });

  it('ignores a single jump of 60 m', () => {
    expect(getTotals(changeFixes([50], offsetPosition(WALK[50], 90, 60))).distanceM).toBeCloseTo(
      200,
      0,
    );
  });

  it('ignores repeated timestamps', () => {
    const fixes = WALK.flatMap(fix => [fix, {...fix, ...offsetPosition(fix, 90, 30)}]);

    expect(getTotals(fixes)).toEqual(getTotals(WALK));
  });

  it('ignores out-of-order timestamps', () => {
    expect(getTotals(WALK.toSpliced(60, 0, ...WALK.slice(10, 20)))).toEqual(getTotals(WALK));
  });

  it.each([0, 50])('continues after fix %d is dated a year ahead', index => {
    const fixes = changeFixes([index], {timestampMs: SIMULATION_START_MS + 365 * 86_400_000});

    expect(getTotals(fixes).distanceM).toBeGreaterThan(195);
  });

  it('continues after a fix dated a minute ahead', () => {
    const fixes = changeFixes([50], {timestampMs: WALK[50].timestampMs + 60_000});

    expect(getTotals(fixes).distanceM).toBeCloseTo(200, 0);
  });

  it('continues after the clock is set back by an hour', () => {
    const fixes = WALK.map((fix, index) =>
      index > 50 ? {...fix, timestampMs: fix.timestampMs - 3_600_000} : fix,
    );

    expect(getTotals(fixes).distanceM).toBeCloseTo(198, 0);
  });

  it('ignores fixes less accurate than 50 m', () => {
    expect(getTotals(WALK.map(fix => ({...fix, accuracyM: 51}))).pointCount).toBe(0);
  });

  it('records a walk whose missing speed is reported as 0', () => {
    expect(getTotals(WALK.map(fix => ({...fix, speedMps: 0})))).toMatchObject({
      distanceM: expect.closeTo(200, 0),
      movingTimeS: 100,
    });
  });

  it('bridges a loss of signal with a straight line', () => {
    expect(getTotals(WALK.toSpliced(20, 60)).distanceM).toBeCloseTo(200, 0);
  });

  it('keeps finite totals for any sequence of fixes', () => {
    const fixArbitrary = fc
      .record({
        offsetM: fc.nat(300),
        timeS: fc.nat(2000),
        accuracyM: fc.nat(60),
        speedMps: fc.option(fc.nat(40)),
      })
      .map(({offsetM, timeS, ...fields}) => ({
        ...fields,
        ...offsetPosition(CAPITAL_POSITION, 0, offsetM),
        timestampMs: timeS * 1000,
        courseDeg: null,
      }));

    fc.assert(
      fc.property(fc.array(fixArbitrary, {maxLength: 40}), fixes => {
        const {distanceM, movingTimeS} = getTotals(fixes);
        return Number.isFinite(distanceM + movingTimeS);
      }),
      {seed: 7},
    );
  });
});

describe('points', () => {
  it('records none without real movement', () => {
    expect(getTotals(simulateActivity({speedMps: 1, durationS: 10})).pointCount).toBe(0);
  });

  it('reports exactly the points that each fix adds', () => {
    let recording = NEW_RECORDING;
    const addedPoints = simulateActivity({speedMps: 20, durationS: 600}).flatMap(fix => {
      const result = appendTrackFix(recording, fix);
      recording = result.recording;
      return result.addedPoints;
    });

    expect(addedPoints).toEqual(getRecordingChunks(recording).flat());
  });
});

describe('time and speed', () => {
  it.each([true, false])(
    'excludes a 30 s rest from the moving time (hasReportedSpeed %s)',
    hasSpeed => {
      expect(getTotals(simulateWalkWithRest(30, hasSpeed)).movingTimeS).toBeCloseTo(100, -1);
    },
  );

  it('counts an 8 s rest as moving time', () => {
    expect(getTotals(simulateWalkWithRest(8, true)).movingTimeS).toBe(108);
  });

  it('excludes the rest before Stop from the moving time', () => {
    expect(getTotals(simulateWalkWithRest(60, true).slice(0, 110)).movingTimeS).toBeCloseTo(50, -1);
  });

  it('gives the average speed as distance over moving time', () => {
    expect(getAverageSpeedMps(getTotals(WALK))).toBeCloseTo(2);
  });

  it('has no average speed without points', () => {
    expect(getAverageSpeedMps(getTotals([]))).toBeNull();
  });

  it('takes the current speed from the GPS', () => {
    expect(
      getCurrentSpeedMps(appendFixes(NEW_RECORDING, changeFixes([100], {speedMps: 2.4}))),
    ).toBe(2.4);
  });

  it('derives the current speed when the GPS reports none', () => {
    expect(
      getCurrentSpeedMps(appendFixes(NEW_RECORDING, changeFixes([100], {speedMps: null}))),
    ).toBeCloseTo(2);
  });
});
