import {act, fireEvent, screen} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';

import {CodedError} from '@utils/CodedError';
import {CAPITAL_POSITION} from '@utils/geo';

import {createFakeHotelSource} from '../../dev/standIns/fakeHotelSource';
import {pressButton, pressControl, renderApp} from '../support/renderApp';
import {longPressMap} from '../support/testMapRenderer';

async function openHotels(search = createFakeHotelSource().search) {
  const app = await renderApp({services: {hotelSource: {search}}});
  await longPressMap(CAPITAL_POSITION);
  await pressButton('Hotels nearby');
  return app;
}

it('sorts the offers by price', async () => {
  await openHotels();

  await pressControl('checkbox', 'Lowest price');

  expect((await screen.findAllByText(/^USD/))[0]).toHaveTextContent('USD 54');
});

it('searches again with the chosen check-out date', async () => {
  const search = jest.fn().mockResolvedValue([]);
  await openHotels(search);

  await pressButton(/^Check-out/);
  await act(async () => fireEvent.press(screen.getByTestId('date-option-2')));

  const [, checkIn, checkOut] = search.mock.lastCall;
  expect(checkOut).toEqual(addDays(checkIn, 3));
});

it('searches again with the chosen number of guests', async () => {
  const search = jest.fn().mockResolvedValue([]);
  await openHotels(search);

  await pressButton('Guests: 2');
  await pressButton('Add a guest');
  await pressButton('Done');

  expect(search.mock.lastCall[3]).toBe(3);
});

it('shows an empty state when there is no offer', async () => {
  await openHotels(async () => []);

  expect(await screen.findByText('No offers for these dates')).toBeOnTheScreen();
});

it('shows the offers on Retry after a failed search', async () => {
  await openHotels(
    jest.fn(createFakeHotelSource().search).mockRejectedValueOnce(new Error('ECONNRESET')),
  );

  await pressButton('Retry');

  expect(await screen.findByText('Hotel Centro')).toBeOnTheScreen();
});

it('says on Retry that the phone is still offline', async () => {
  const app = await openHotels();
  await app.setConditions({isOnline: false});

  await pressButton('Retry');

  expect(screen.getByText(/^Still no connection/)).toBeOnTheScreen();
});

it('routes to a hotel from the pack when offers are unavailable', async () => {
  await openHotels(() => Promise.reject(new CodedError('offers_unavailable', 'No vendor')));
  await screen.findByText('Hotel offers are unavailable');

  await pressButton('Route');

  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

it('shows the host of the booking page', async () => {
  await openHotels();

  await pressButton('Book Hotel Centro');

  expect(screen.getByText('example.test')).toBeOnTheScreen();
});

it('loads the booking page on Retry after a failure', async () => {
  const app = await openHotels();
  await app.setConditions({isWebPageFailing: true});
  await pressButton('Book Hotel Centro');
  await app.setConditions({isWebPageFailing: false});

  await pressButton('Retry');

  expect(screen.getByText('https://example.test/b/h1')).toBeOnTheScreen();
});

it('refuses a booking link that is not https', async () => {
  const [offer] = await createFakeHotelSource().search(CAPITAL_POSITION);
  await openHotels(async () => [{...offer, bookingUrl: 'http://example.test/b/h1'}]);

  await pressButton('Book Hotel Centro');

  expect(screen.getByText('This booking link is not secure')).toBeOnTheScreen();
});
