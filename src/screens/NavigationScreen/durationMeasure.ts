import type {Measure} from '@i18n/formatter';
import {padTwoDigits} from '@utils/number';

/** "12" or "2h05", in minutes. It fits a third of a row, and cannot be read as a clock time. */
export function getDurationMeasure(durationS: number): Measure {
  const minutes = Math.max(1, Math.round(durationS / 60));
  const value =
    minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}h${padTwoDigits(minutes % 60)}`;
  return {value, unit: 'min'};
}
