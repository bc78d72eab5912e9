import {clampNumber} from '@utils/number';

export const COLLAPSED_INDEX = 0;
export const RESTING_INDEX = 1;
export const EXPANDED_INDEX = 2;

const RESTING_FRACTION = 0.7;
/** Keeps the three heights distinct and positive, as `BottomSheet` requires. */
const MIN_STEP = 24;

interface SheetMeasures {
  maxHeight: number;
  headerHeight: number;
  /** 0 until it is measured. */
  contentHeight: number;
}

/** Returns the collapsed, resting and expanded heights. A sheet with little content rests lower. */
export function getSnapHeights({maxHeight, headerHeight, contentHeight}: SheetMeasures): number[] {
  const collapsedHeight = clampNumber(headerHeight, MIN_STEP, maxHeight - 2 * MIN_STEP);
  const fittingHeight = contentHeight > 0 ? headerHeight + contentHeight : Infinity;
  const restingHeight = Math.min(fittingHeight, maxHeight * RESTING_FRACTION);
  return [collapsedHeight, Math.max(restingHeight, collapsedHeight + MIN_STEP), maxHeight];
}
