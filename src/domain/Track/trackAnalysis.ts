import type {LatLon, TrackPoint} from '@types';

import {getRoundStep} from './axisTicks';
import {createLineDecimator, MAX_MAP_POINT_COUNT} from './lineDecimator';
import {createSplitter, type Split} from './splits';
import {addPointToTotals, EMPTY_TOTALS, getAverageSpeedMps} from './trackTotals';

const MAX_SPLIT_COUNT = 100;
const MAX_CHART_SAMPLE_COUNT = 32;
const MAX_TOP_SPEED_SAMPLE_COUNT = 2000;
/** Over a shorter distance, GPS noise dominates the speed. */
const MIN_SPEED_SAMPLE_LENGTH_M = 50;

export interface SpeedSample {
  offsetM: number;
  speedMps: number;
}

export interface TrackAnalysis {
  segments: LatLon[][];
  /** A whole number of kilometres or miles: one, unless the track is very long. */
  splitLengthM: number;
  splits: Split[];
  /** Empty for a track without moving time. */
  speedProfile: SpeedSample[];
  topSpeedMps: number;
}

function convertToSpeedSamples(splits: Split[]): SpeedSample[] {
  return splits.flatMap(split => {
    const speedMps = getAverageSpeedMps(split);
    return speedMps === null || split.distanceM < MIN_SPEED_SAMPLE_LENGTH_M
      ? []
      : {offsetM: split.endOffsetM - split.distanceM / 2, speedMps};
  });
}

/** Reads `points` once. `unitLengthM` is the user's kilometre or mile. */
export function analyzeTrack(
  points: Iterable<TrackPoint>,
  distanceM: number,
  unitLengthM: number,
): TrackAnalysis {
  const createSpeedSplitter = (maxSampleCount: number) =>
    createSplitter(Math.max(MIN_SPEED_SAMPLE_LENGTH_M, distanceM / maxSampleCount));
  const splitLengthM =
    unitLengthM * getRoundStep(Math.max(1, distanceM / unitLengthM / MAX_SPLIT_COUNT));
  const line = createLineDecimator(MAX_MAP_POINT_COUNT);
  const unitSplitter = createSplitter(splitLengthM);
  const chartSplitter = createSpeedSplitter(MAX_CHART_SAMPLE_COUNT);
  const topSpeedSplitter = createSpeedSplitter(MAX_TOP_SPEED_SAMPLE_COUNT);

  let totals = EMPTY_TOTALS;
  for (const point of points) {
    const nextTotals = addPointToTotals(totals, point);
    line.addPoint(point);
    unitSplitter.addLeg(totals, nextTotals);
    chartSplitter.addLeg(totals, nextTotals);
    topSpeedSplitter.addLeg(totals, nextTotals);
    totals = nextTotals;
  }

  const speedProfile = convertToSpeedSamples(chartSplitter.getSplits(totals));
  const fineProfile = convertToSpeedSamples(topSpeedSplitter.getSplits(totals));
  return {
    segments: line.getSegments(),
    splitLengthM,
    splits: unitSplitter.getSplits(totals),
    speedProfile,
    topSpeedMps: Math.max(0, ...[...speedProfile, ...fineProfile].map(sample => sample.speedMps)),
  };
}
