import {resolveLanguage} from '@i18n/createI18n';
import {createFormatter} from '@i18n/formatter';

it.each([
  ['en', 'metric', 764, '760 m'],
  ['en', 'metric', 996, '1.0 km'],
  ['en', 'metric', 646_400, '646 km'],
  ['es', 'metric', 7240, '7,2 km'],
  ['es', 'metric', 3_040_000, '3.040 km'],
  ['en', 'imperial', 150, '490 ft'],
  ['en', 'imperial', 4000, '2.5 mi'],
])('in %s and %s units, formats %d m as %s', (language, units, distanceM, expected) => {
  expect(createFormatter(language, units).formatDistance(distanceM)).toBe(expected);
});

it.each([
  [10, '1 min'],
  [3590, '1 h'],
  [7860, '2 h 11 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(createFormatter('en', 'metric').formatDuration(durationS)).toBe(expected);
});

it('adds hours to a stopwatch past one hour', () => {
  expect(createFormatter('en', 'metric').formatStopwatch(3870)).toBe('1:04:30');
});

it('uses the first supported device language', () => {
  expect(resolveLanguage('system', ['pt', 'es', 'en'])).toBe('es');
});
