import {CAPITAL_POSITION} from '@utils/geo';

import {offsetEastNorth} from '../../../tools/common/positions';
import {replayRecording} from '../../../tools/common/replayRecording';
import {locateOnOval, simulateActivity} from '../../../tools/common/simulateActivity';

type Activity = Parameters<typeof simulateActivity>[0];

// The filter's constants were chosen on seeds 1 to 1,000.
const SEEDS = Array.from({length: 200}, (_, index) => 7_000_003 * (index + 1));

const measureDistanceM = (activity: Activity) =>
  replayRecording(simulateActivity(activity)).totals.distanceM;

function getPassRate(activity: Activity, minimumM: number, maximumM: number) {
  const distancesM = SEEDS.map(noiseSeed => measureDistanceM({...activity, noiseSeed}));
  return distancesM.filter(value => value >= minimumM && value <= maximumM).length / SEEDS.length;
}

describe.each([true, false])('with GPS noise and hasReportedSpeed %s', hasReportedSpeed => {
  it('measures a 200 m walk as 185 to 215 m for 95% of seeds', () => {
    const walk = {speedMps: 1.4, durationS: 200 / 1.4, hasReportedSpeed};

    expect(getPassRate(walk, 185, 215)).toBeGreaterThanOrEqual(0.95);
  });

  it('adds under 30 m in ten minutes at rest for 95% of seeds', () => {
    expect(
      getPassRate({speedMps: 0, durationS: 600, hasReportedSpeed}, 0, 30),
    ).toBeGreaterThanOrEqual(0.95);
  });

  it.each([3, 9])(
    'measures five laps of a 400 m oval at %d m/s within 3%% for 95%% of seeds',
    speedMps => {
      const laps = {speedMps, durationS: 2000 / speedMps, course: locateOnOval, hasReportedSpeed};

      expect(getPassRate(laps, 1940, 2060)).toBeGreaterThanOrEqual(0.95);
    },
  );
});

describe('with exact fixes', () => {
  it.each([
    [0.7, 1],
    [1.4, 1],
    [1.4, 30],
    [1.4, 900],
    [10, 1],
    [10, 60],
    [35, 1],
  ])('measures 1 km at %d m/s with a fix every %d s to the metre', (speedMps, intervalS) => {
    const activity = {speedMps, intervalS, durationS: 1000 / speedMps, hasReportedSpeed: false};

    expect(measureDistanceM(activity)).toBeCloseTo(1000, 0);
  });

  it.each([1.4, 3, 7])('loses under 4%% at %d m/s with a corner every 100 m', speedMps => {
    const getCoursePosition = (distanceM: number) => {
      const cornerM = Math.floor(distanceM / 200) * 100;
      const remainderM = distanceM % 200;
      return offsetEastNorth(
        CAPITAL_POSITION,
        cornerM + Math.min(100, remainderM),
        cornerM + Math.max(0, remainderM - 100),
      );
    };

    expect(
      measureDistanceM({speedMps, durationS: 1000 / speedMps, course: getCoursePosition}),
    ).toBeGreaterThan(960);
  });
});
