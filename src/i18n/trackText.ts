import {isThisYear} from 'date-fns/isThisYear';

import type {Formatter, Measure} from './formatter';

const MISSING_VALUE = '–';

/** Finer than a route's distance: 203 m, 6.05 km, 12.2 km, 646 km. */
export function getTrackDistanceMeasure(distanceM: number, formatter: Formatter): Measure {
  const {shortUnit, shortUnitM, longUnit, longUnitM} = formatter.unitSystem;
  const shortValue = Math.round(distanceM / shortUnitM);
  if (shortValue < 1000) {
    return {value: formatter.formatNumber(shortValue), unit: shortUnit};
  }
  const longValue = distanceM / longUnitM;
  const fractionDigits = [9.995, 99.95].filter(limit => longValue < limit).length;
  return {value: formatter.formatNumber(longValue, fractionDigits), unit: longUnit};
}

export function formatTrackDistance(distanceM: number, formatter: Formatter): string {
  const {value, unit} = getTrackDistanceMeasure(distanceM, formatter);
  return `${value} ${unit}`;
}

export function getTrackSpeedMeasure(speedMps: number | null, formatter: Formatter): Measure {
  return speedMps === null
    ? {value: MISSING_VALUE, unit: formatter.unitSystem.speedUnit}
    : formatter.getSpeedMeasure(speedMps, 1);
}

/** The time per kilometre or mile: "5:48". */
export function formatPace(speedMps: number | null, formatter: Formatter): string {
  return speedMps
    ? formatter.formatStopwatch(Math.round(formatter.unitSystem.longUnitM / speedMps))
    : MISSING_VALUE;
}

export function formatTrackDate(dateMs: number, formatter: Formatter): string {
  return formatter.formatDate(dateMs, isThisYear(dateMs) ? 'EEE d MMM' : undefined);
}
