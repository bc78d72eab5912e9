import type {Measure} from '@i18n/formatter';
import {padTwoDigits} from '@utils/number';

/** "12 min" or "2:05 h", which fits a third of a row. */
export function getDurationMeasure(durationS: number): Measure {
  const minutes = Math.max(1, Math.round(durationS / 60));
  return minutes < 60
    ? {value: String(minutes), unit: 'min'}
    : {value: `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, unit: 'h'};
}
