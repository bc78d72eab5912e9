export const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'] as const;
export const MINUTES_PER_DAY = 24 * 60;

/** Argentina has one time zone and no daylight saving time. */
const ARGENTINA_UTC_OFFSET_MS = -3 * 3_600_000;

const DAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_RANGE = `(?:PH|${DAY}(?:-${DAY})?)`;
const TIME_RANGE = '\\d{1,2}:[0-5]\\d-\\d{1,2}:[0-5]\\d';
const RULE_PATTERN = new RegExp(
  `^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*):? )?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);

/** Minutes from midnight. `endMinute` exceeds a day when the range runs past midnight. */
export interface TimeRange {
  startMinute: number;
  endMinute: number;
}

export interface OpeningHours {
  /** Monday first. A day with no range is closed. */
  rangesByWeekday: TimeRange[][];
  /** Null when the hours do not mention public holidays. */
  holidayRanges: TimeRange[] | null;
}

function parseTimeRanges(text: string): TimeRange[] {
  return (text.match(new RegExp(TIME_RANGE, 'g')) ?? []).map(range => {
    const [startHour, startMinutes, endHour, endMinutes] = range.split(/[:-]/).map(Number);
    const startMinute = startHour * 60 + startMinutes;
    const endMinute = endHour * 60 + endMinutes;
    return {startMinute, endMinute: endMinute + (endMinute <= startMinute ? MINUTES_PER_DAY : 0)};
  });
}

/** "Fr-Mo" gives the indexes of Friday, Saturday, Sunday and Monday. */
function parseWeekdayRange(text: string): number[] {
  const [first, last = first] = text
    .split('-')
    .map(day => WEEKDAYS.findIndex(name => name === day));
  return Array.from({length: ((last - first + 7) % 7) + 1}, (_, offset) => (first + offset) % 7);
}

/** Returns false when `rule` is not a plain weekly rule. */
function applyRule(hours: OpeningHours, rule: string, isAdditional: boolean): boolean {
  const match = RULE_PATTERN.exec(rule);
  if (!match) {
    return false;
  }
  const [, days = 'Mo-Su', times] = match;
  const ranges = parseTimeRanges(times);
  for (const dayRange of days.split(',')) {
    if (dayRange === 'PH') {
      hours.holidayRanges = ranges;
      continue;
    }
    for (const weekday of parseWeekdayRange(dayRange)) {
      const keptRanges = isAdditional && ranges.length > 0 ? hours.rangesByWeekday[weekday] : [];
      hours.rangesByWeekday[weekday] = [...keptRanges, ...ranges];
    }
  }
  return true;
}

/**
 * Parses the weekly subset of OpenStreetMap's `opening_hours`. Returns null for anything else, such
 * as seasons or comments. A rule after ";" replaces its days' hours; one after "," adds to them.
 */
export function parseOpeningHours(text: string): OpeningHours | null {
  const hours: OpeningHours = {rangesByWeekday: WEEKDAYS.map(() => []), holidayRanges: null};
  const ruleGroups = text
    .replace('24/7', '00:00-24:00')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    .replace(/(\d|off|closed),(?=[A-Z])/g, '$1\n')
    .trim()
    .split(';')
    .filter(Boolean);
  const isWeekly = ruleGroups.every(group =>
    group.split('\n').every((rule, index) => applyRule(hours, rule, index > 0)),
  );
  return isWeekly && ruleGroups.length > 0 ? hours : null;
}

/** Uses the weekly hours: the app has no calendar of public holidays. */
export function isOpenAt({rangesByWeekday}: OpeningHours, timestampMs: number): boolean {
  const localTime = new Date(timestampMs + ARGENTINA_UTC_OFFSET_MS);
  const today = (localTime.getUTCDay() + 6) % 7;
  const minuteOfDay = localTime.getUTCHours() * 60 + localTime.getUTCMinutes();
  const isOpenOn = (weekday: number, minute: number) =>
    rangesByWeekday[weekday].some(range => range.startMinute <= minute && minute < range.endMinute);
  return isOpenOn(today, minuteOfDay) || isOpenOn((today + 6) % 7, minuteOfDay + MINUTES_PER_DAY);
}

export interface WeekdayGroup {
  firstWeekday: number;
  lastWeekday: number;
  ranges: TimeRange[];
}

/** Merges consecutive days that have the same hours. */
export function groupWeekdays({rangesByWeekday}: OpeningHours): WeekdayGroup[] {
  const groups: WeekdayGroup[] = [];
  rangesByWeekday.forEach((ranges, weekday) => {
    const lastGroup = groups.at(-1);
    if (lastGroup && JSON.stringify(lastGroup.ranges) === JSON.stringify(ranges)) {
      lastGroup.lastWeekday = weekday;
    } else {
      groups.push({firstWeekday: weekday, lastWeekday: weekday, ranges});
    }
  });
  return groups;
}
