import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {es} from 'date-fns/locale/es';

import type {Language, Units} from '@types';
import {padTwoDigits} from '@utils/number';

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

const UNIT_SYSTEMS = {
  metric: {shortUnit: 'm', shortUnitM: 1, longUnit: 'km', longUnitM: 1000, speedUnit: 'km/h'},
  imperial: {
    shortUnit: 'ft',
    shortUnitM: METERS_PER_FOOT,
    longUnit: 'mi',
    longUnitM: METERS_PER_MILE,
    speedUnit: 'mph',
  },
} as const;

const LOCALES = {
  en: {tag: 'en-GB', dateLocale: enGB},
  es: {tag: 'es-AR', dateLocale: es},
};

/** A formatted number and its unit symbol, for layouts that style them differently. */
export interface Measure {
  value: string;
  unit: string;
}

export type Formatter = ReturnType<typeof createFormatter>;

function joinMeasure({value, unit}: Measure): string {
  return `${value} ${unit}`;
}

/** "12 min" or "2 h 11 min". A positive duration is at least "1 min". */
function formatDuration(durationS: number): string {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "5:48" or "1:04:30". */
function formatStopwatch(durationS: number): string {
  const totalSeconds = Math.floor(durationS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** Formats numbers, measures and dates in the user's language and units. */
export function createFormatter(language: Language, units: Units) {
  const unitSystem = UNIT_SYSTEMS[units];
  const locale = LOCALES[language];
  // Constructing an Intl.NumberFormat is slow under Hermes, so each is built once.
  const numberFormats: Intl.NumberFormat[] = [];

  function formatNumber(value: number, fractionDigits = 0): string {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale.tag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  /** Rounds for reading at a glance: 760 m, 7.2 km, 646 km. */
  function getDistanceMeasure(distanceM: number): Measure {
    const shortValue = Math.round(distanceM / unitSystem.shortUnitM / 10) * 10;
    if (shortValue < 1000) {
      return {value: formatNumber(shortValue), unit: unitSystem.shortUnit};
    }
    const longValue = distanceM / unitSystem.longUnitM;
    return {value: formatNumber(longValue, longValue < 9.95 ? 1 : 0), unit: unitSystem.longUnit};
  }

  function getSpeedMeasure(speedMps: number, fractionDigits = 0): Measure {
    const speed = (speedMps * 3600) / unitSystem.longUnitM;
    return {value: formatNumber(speed, fractionDigits), unit: unitSystem.speedUnit};
  }

  function formatByteCount(byteCount: number): string {
    const megabytes = byteCount / 1e6;
    return megabytes < 1000
      ? `${formatNumber(megabytes, megabytes < 10 ? 1 : 0)} MB`
      : `${formatNumber(megabytes / 1000, 1)} GB`;
  }

  /** Names the currency by its code, because "$" alone could be pesos or dollars. */
  function formatPrice(amount: number, currencyCode: string): string {
    return `${currencyCode} ${formatNumber(amount, Number.isInteger(amount) ? 0 : 2)}`;
  }

  /** `pattern` is a date-fns format string. */
  function formatDate(date: Date | number | string, pattern = 'd MMM yyyy'): string {
    return format(date, pattern, {locale: locale.dateLocale});
  }

  return {
    language,
    units,
    unitSystem,
    formatByteCount,
    formatClockTime: (date: Date | number | string) => formatDate(date, 'H:mm'),
    formatDate,
    formatDistance: (distanceM: number) => joinMeasure(getDistanceMeasure(distanceM)),
    formatDuration,
    formatNumber,
    formatPrice,
    formatSpeed: (speedMps: number, fractionDigits = 0) =>
      joinMeasure(getSpeedMeasure(speedMps, fractionDigits)),
    formatStopwatch,
    getDistanceMeasure,
    getSpeedMeasure,
  };
}
