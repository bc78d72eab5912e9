import {unavailableBilling, unavailableHotelSource} from '@native/unavailableVendors';

it.each(['purchase', 'restore', 'getToken'])('grants nothing from %s', async methodName => {
  expect(await unavailableBilling[methodName]()).toEqual({status: 'unavailable'});
});

it('rejects a hotel search with offers_unavailable', async () => {
  const search = unavailableHotelSource.search({lat: -34.6, lon: -58.4}, new Date(), new Date(), 2);

  await expect(search).rejects.toMatchObject({code: 'offers_unavailable'});
});
