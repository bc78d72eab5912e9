import type {LatLon, TrackPoint} from '@types';
import {interpolatePosition} from '@utils/geo';

import {addPointToTotals, EMPTY_TOTALS, type TrackTotals} from './trackTotals';

/** A shorter remainder has no meaningful pace. */
const MIN_REMAINDER_FRACTION = 0.1;

export interface Split {
  distanceM: number;
  movingTimeS: number;
  /** The distance from the start of the track to the end of the split. */
  endOffsetM: number;
  /** Null for the remainder after the last whole split. */
  endPosition: LatLon | null;
}

/** Cuts a track into splits of `lengthM`, given its totals before and after each point. */
export function createSplitter(lengthM: number) {
  const splits: Split[] = [];
  let startOffsetM = 0;
  let startTimeS = 0;

  return {
    addLeg(from: TrackTotals, to: TrackTotals): void {
      while (from.lastPoint && to.lastPoint && to.distanceM >= startOffsetM + lengthM) {
        const endOffsetM = startOffsetM + lengthM;
        const fraction = (endOffsetM - from.distanceM) / (to.distanceM - from.distanceM);
        const endTimeS = from.movingTimeS + fraction * (to.movingTimeS - from.movingTimeS);
        const endPosition = interpolatePosition(from.lastPoint, to.lastPoint, fraction);
        splits.push({
          distanceM: lengthM,
          movingTimeS: endTimeS - startTimeS,
          endOffsetM,
          endPosition,
        });
        startOffsetM = endOffsetM;
        startTimeS = endTimeS;
      }
    },
    getSplits(totals: TrackTotals): Split[] {
      const remainder = {
        distanceM: totals.distanceM - startOffsetM,
        movingTimeS: totals.movingTimeS - startTimeS,
        endOffsetM: totals.distanceM,
        endPosition: null,
      };
      return remainder.distanceM < lengthM * MIN_REMAINDER_FRACTION
        ? splits
        : [...splits, remainder];
    },
  };
}

export function computeSplits(points: TrackPoint[], lengthM: number): Split[] {
  const splitter = createSplitter(lengthM);
  const totals = points.reduce((previous, point) => {
    const next = addPointToTotals(previous, point);
    splitter.addLeg(previous, next);
    return next;
  }, EMPTY_TOTALS);
  return splitter.getSplits(totals);
}

export function getSplitPositions(splits: Split[]): LatLon[] {
  return splits.flatMap(split => split.endPosition ?? []);
}
