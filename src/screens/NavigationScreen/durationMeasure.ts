import type {Measure} from '@i18n/formatter';

/** "12" min or "2:05" h: narrow enough for a third of a row. */
export function getDurationMeasure(durationS: number): Measure {
  const minutes = Math.max(1, Math.round(durationS / 60));
  return minutes < 60
    ? {value: String(minutes), unit: 'min'}
    : {value: `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`, unit: 'h'};
}
