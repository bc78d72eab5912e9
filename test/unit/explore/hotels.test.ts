import fc from 'fast-check';

import {getHttpsHost} from '@domain/Hotel/bookingUrl';
import {searchHotelOffers, sortHotelOffers} from '@domain/Hotel/hotelService';
import {changeCheckIn, changeCheckOut, countNights, createDefaultStay} from '@domain/Hotel/stay';
import {CAPITAL_POSITION} from '@utils/geo';

import {createFakeHotelSource} from '../../../dev/standIns/fakeHotelSource';

const defaultStay = createDefaultStay(new Date(2027, 0, 9, 23, 30));

afterEach(() => jest.useRealTimers());

it('keeps check-out after check-in through any date changes', () => {
  const dateArbitrary = fc.date({
    min: new Date(2027, 0),
    max: new Date(2028, 0),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(changeCheckIn, changeCheckOut), dateArbitrary)),
      changes => {
        const stay = changes.reduce(
          (current, [changeDate, date]) => changeDate(current, date),
          defaultStay,
        );

        expect(countNights(stay)).toBeGreaterThanOrEqual(1);
      },
    ),
    {seed: 1},
  );
});

it('keeps the number of nights when check-in moves', () => {
  const threeNights = changeCheckOut(defaultStay, new Date(2027, 0, 12));

  expect(changeCheckIn(threeNights, new Date(2027, 1, 1)).checkOut).toEqual(new Date(2027, 1, 4));
});

it('times out a search after 8 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  searchHotelOffers({search: () => new Promise(() => {})}, CAPITAL_POSITION, defaultStay).catch(
    onError,
  );

  await jest.advanceTimersByTimeAsync(7999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout'}));
});

it.each([
  ['nearest', ['h1', 'h2', 'h3', 'h4']],
  ['price', ['h3', 'h1', 'h4', 'h2']],
  ['stars', ['h2', 'h1', 'h4', 'h3']],
])('sorts offers by %s', async (order, expectedIds) => {
  const offers = (await createFakeHotelSource().search(CAPITAL_POSITION)).reverse();

  expect(sortHotelOffers(offers, order, CAPITAL_POSITION).map(({id}) => id)).toEqual(expectedIds);
});

it.each([
  ['https://example.test/b/h1', 'example.test'],
  ['https://partner.test@example.test/', 'example.test'],
  ['http://example.test/', null],
  ['file:///data/tracks', null],
  ['not a URL', null],
])('reads the https host of %s as %s', (url, expectedHost) => {
  expect(getHttpsHost(url)).toBe(expectedHost);
});
