import type {Measure} from '@i18n/formatter';

/** "12" or "2h05", in minutes. It fits a third of a row, and cannot be read as a clock time. */
export function getDurationMeasure(durationS: number): Measure {
  const minutes = Math.max(1, Math.round(durationS / 60));
  const value =
    minutes < 60
      ? String(minutes)
      : `${Math.floor(minutes / 60)}h${String(minutes % 60).padStart(2, '0')}`;
  return {value, unit: 'min'};
}
