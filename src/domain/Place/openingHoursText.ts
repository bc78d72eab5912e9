import type {TFunction} from 'i18next';

import {padTwoDigits} from '@utils/number';

import {
  groupWeekdays,
  MINUTES_PER_DAY,
  parseOpeningHours,
  type TimeRange,
  type WeekdayGroup,
  WEEKDAYS,
} from './openingHours';
import {splitTagValues} from './placeLinks';

const MONTHS = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
] as const;
const KEYWORDS = [...WEEKDAYS, ...MONTHS, 'PH', 'off', 'sunrise', 'sunset'] as const;

function formatMinute(minute: number): string {
  const hour = Math.floor((minute > MINUTES_PER_DAY ? minute - MINUTES_PER_DAY : minute) / 60);
  return `${hour}:${padTwoDigits(minute % 60)}`;
}

function formatRanges(ranges: TimeRange[], t: TFunction): string {
  const texts = ranges.map(({startMinute, endMinute}) =>
    endMinute - startMinute === MINUTES_PER_DAY
      ? t('map.hours.allDay')
      : `${formatMinute(startMinute)}–${formatMinute(endMinute)}`,
  );
  return texts.join(', ') || t('map.hours.off');
}

function formatWeekdays({firstWeekday, lastWeekday}: WeekdayGroup, t: TFunction): string {
  if (lastWeekday - firstWeekday + 1 === WEEKDAYS.length) {
    return t('map.hours.everyDay');
  }
  const weekdays = [...new Set([firstWeekday, lastWeekday])];
  return weekdays.map(weekday => t(`map.hours.${WEEKDAYS[weekday]}`)).join('–');
}

function translateKeywords(rule: string, t: TFunction): string {
  return rule.replace(/[A-Za-zÀ-ÿ]+/g, word => {
    const keyword = KEYWORDS.find(candidate => candidate === word);
    return keyword ? t(`map.hours.${keyword}`) : word;
  });
}

/** One line per group of days. Hours that are not weekly keep their mapped wording. */
export function formatOpeningHours(text: string, t: TFunction): string[] {
  const hours = parseOpeningHours(text);
  if (!hours) {
    return splitTagValues(text).map(rule => translateKeywords(rule, t));
  }
  const lines = groupWeekdays(hours).map(
    group => `${formatWeekdays(group, t)}: ${formatRanges(group.ranges, t)}`,
  );
  const {holidayRanges} = hours;
  return holidayRanges
    ? [...lines, `${t('map.hours.PH')}: ${formatRanges(holidayRanges, t)}`]
    : lines;
}
