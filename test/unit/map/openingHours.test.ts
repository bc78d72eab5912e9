import fc from 'fast-check';

import {groupWeekdays, isOpenAt, parseOpeningHours} from '@domain/Place/openingHours';

it('groups consecutive days that have the same hours', () => {
  expect(groupWeekdays(parseOpeningHours('Mo-Fr 09:00-18:00; Sa 09:00-13:00'))).toEqual([
    {firstWeekday: 0, lastWeekday: 4, ranges: [{startMinute: 540, endMinute: 1080}]},
    {firstWeekday: 5, lastWeekday: 5, ranges: [{startMinute: 540, endMinute: 780}]},
    {firstWeekday: 6, lastWeekday: 6, ranges: []},
  ]);
});

it('reads hours with stray spaces like clean ones', () => {
  expect(parseOpeningHours(' Mo - Fr,  Su 9:00 - 13:00, 16:00-20:00 ; ')).toEqual(
    parseOpeningHours('Mo-Fr,Su 09:00-13:00,16:00-20:00'),
  );
});

it('keeps the hours of public holidays apart', () => {
  expect(parseOpeningHours('Mo-Su 10:00-18:00; PH off').holidayRanges).toEqual([]);
});

// 4 January 2027 is a Monday.
it.each([
  ['24/7', '2027-01-10T03:00', true],
  ['Mo-Fr 09:00-18:00', '2027-01-04T09:00', true],
  ['Mo-Fr 09:00-18:00', '2027-01-04T18:00', false],
  ['Mo-Fr 09:00-18:00', '2027-01-09T12:00', false],
  ['Mo-Sa 08:00-13:00,17:00-21:00', '2027-01-04T15:00', false],
  ['Su 20:00-03:00', '2027-01-04T02:00', true],
  ['Fr-Mo 10:00-12:00', '2027-01-10T11:00', true],
  ['Mo-Su 10:00-18:00; Mo off', '2027-01-04T11:00', false],
  ['Mo-Fr 08:00-12:00, Mo 16:00-20:00', '2027-01-04T09:00', true],
  ['Mo-Fr 08:00-12:00; Mo 16:00-20:00', '2027-01-04T09:00', false],
])('reports "%s" at %s Argentine time as open: %s', (text, time, expected) => {
  expect(isOpenAt(parseOpeningHours(text), Date.parse(`${time}-03:00`))).toBe(expected);
});

it.each(['', 'Dec-Mar 10:00-20:00', 'sunrise-sunset', 'Lunes a viernes de 9 a 18'])(
  'does not guess a weekly schedule from "%s"',
  text => {
    expect(parseOpeningHours(text)).toBeNull();
  },
);

it('returns null or seven days for any text', () => {
  const tokens = fc.constantFrom('Mo', 'Su', 'PH', '-', ',', ';', ' ', '09:00', '24/7', 'off', '"');

  fc.assert(
    fc.property(fc.string({unit: tokens}), text => {
      const hours = parseOpeningHours(text);
      return hours === null || hours.rangesByWeekday.length === 7;
    }),
    {seed: 1},
  );
});
