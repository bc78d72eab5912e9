import * as library from 'react-native-permissions';

import {createAndroidPermissions} from '@native/androidPermissions';
import {iosPermissions} from '@native/iosPermissions';

import {createMemoryStorage} from '../../tools/common/memoryStorage';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const createStatuses = (fine, coarse) => ({
  'android.permission.ACCESS_FINE_LOCATION': fine,
  'android.permission.ACCESS_COARSE_LOCATION': coarse,
});

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  it.each([
    {fine: 'granted', coarse: 'granted', expected: 'granted'},
    {fine: 'denied', coarse: 'granted', expected: 'approximate'},
    {fine: 'denied', coarse: 'denied', expected: 'denied'},
    {fine: 'blocked', coarse: 'blocked', expected: 'denied'},
  ])(
    'reads the answer fine=$fine, coarse=$coarse as $expected',
    async ({fine, coarse, expected}) => {
      library.requestMultiple.mockResolvedValue(createStatuses(fine, coarse));
      const permissions = createAndroidPermissions(createMemoryStorage());

      expect(await permissions.requestLocationPermission()).toBe(expected);
    },
  );

  it('remembers a refusal across launches', async () => {
    const storage = createMemoryStorage();
    library.requestMultiple.mockResolvedValue(createStatuses('denied', 'denied'));
    library.checkMultiple.mockResolvedValue(createStatuses('denied', 'denied'));
    await createAndroidPermissions(storage).requestLocationPermission();

    expect(await createAndroidPermissions(storage).getLocationPermission()).toBe('denied');
  });

  it('reads an expired one-time grant as undetermined', async () => {
    const permissions = createAndroidPermissions(createMemoryStorage());
    library.requestMultiple.mockResolvedValue(createStatuses('granted', 'granted'));
    library.checkMultiple.mockResolvedValue(createStatuses('denied', 'denied'));
    await permissions.requestLocationPermission();

    expect(await permissions.getLocationPermission()).toBe('undetermined');
  });
});

describe('iOS', () => {
  it.each([
    {status: 'denied', expected: 'undetermined'},
    {status: 'blocked', expected: 'denied'},
    {status: 'granted', accuracy: 'reduced', expected: 'approximate'},
    {status: 'granted', accuracy: 'full', expected: 'granted'},
  ])('reads status $status as $expected', async ({status, accuracy, expected}) => {
    library.check.mockResolvedValue(status);
    library.checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await iosPermissions.getLocationPermission()).toBe(expected);
  });

  it('requests access while the app is in use', async () => {
    library.check.mockResolvedValue('denied');
    await iosPermissions.requestLocationPermission();

    expect(library.request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
  });
});
