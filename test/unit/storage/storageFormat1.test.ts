import {createBookmarkService} from '@domain/Bookmark/bookmarkService';
import {createEntitlementService} from '@domain/Entitlement/entitlementService';
import {createSettingsStore} from '@store/settings.store';

import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import keychain from '../../fixtures/storage-format-1/keychain.json';
import profile from '../../fixtures/storage-format-1/profile.json';

it('opens the bookmarks of storage format 1', () => {
  expect(createBookmarkService(createMemoryStorage(profile)).listBookmarks()).toEqual([
    {
      id: '6f1c2a9e-4b7d-4c58-9a31-0d2e8f5b7c14',
      name: 'Ñandú & <río>',
      note: 'Primera línea\nSegunda línea',
      lat: -41.1335,
      lon: -71.3103,
      createdAt: '2027-01-08T12:00:00.000Z',
      updatedAt: '2027-01-09T09:30:00.000Z',
    },
  ]);
});

it('opens the settings of storage format 1', () => {
  expect(
    createSettingsStore(createMemoryStorage(profile), jest.fn()).getState().settings,
  ).toMatchObject({
    units: 'imperial',
    voice: false,
    language: 'es',
    theme: 'dark',
    batteryNoticeSeen: true,
    firstRunCompleted: true,
    avoid: ['toll', 'unpaved'],
    mapLayers: {streets: true, transit: true, pois: false},
  });
});

it('opens the entitlement of storage format 1', async () => {
  const service = createEntitlementService({getSecret: async key => keychain[key]});

  expect(await service.readEntitlement()).toEqual({
    purchaseToken: 'fixture-token',
    verifiedAt: '2027-01-09T09:30:00.000Z',
  });
});
