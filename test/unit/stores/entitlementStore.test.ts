import {isFeatureLocked} from '@domain/Entitlement/featureLocks';
import {createEntitlementStore} from '@store/entitlement.store';

import {createFakeKeychain} from '../../../dev/standIns/deviceStorages';
import {createMemoryStorage} from '../../../tools/common/memoryStorage';
import {createFakeBilling} from '../../support/fakeBilling';

let secureStorage;
const onWriteError = jest.fn();

beforeEach(() => {
  secureStorage = createFakeKeychain(createMemoryStorage());
});

async function launchStore(outcome) {
  const store = createEntitlementStore(
    {billing: createFakeBilling(() => outcome), secureStorage},
    onWriteError,
  );
  await store.getState().loadEntitlement();
  return store;
}

async function purchaseUpgrade(outcome) {
  const store = await launchStore(outcome);
  await store.getState().purchaseUpgrade();
  return store.getState();
}

it('starts as a free user', async () => {
  expect((await launchStore('purchased')).getState().isAdvanced).toBe(false);
});

it.each(['cancelled', 'unavailable'])('grants nothing when a purchase is %s', async outcome => {
  expect((await purchaseUpgrade(outcome)).isAdvanced).toBe(false);
});

it('keeps a purchase across a restart while the store is unreachable', async () => {
  await purchaseUpgrade('purchased');

  expect((await launchStore('unavailable')).getState().isAdvanced).toBe(true);
});

it('removes a purchase that the store no longer has', async () => {
  await purchaseUpgrade('purchased');

  expect((await launchStore('cancelled')).getState().isAdvanced).toBe(false);
});

it('unlocks a paid purchase even when the keychain write fails', async () => {
  secureStorage.setSecret = jest.fn().mockRejectedValue(new Error('keychain is locked'));

  expect((await purchaseUpgrade('purchased')).isAdvanced).toBe(true);
});

it.each([
  [{name: 'voice_guidance'}, true],
  [{name: 'transit_planner'}, true],
  [{name: 'track_recording', savedTrackCount: 2}, false],
  [{name: 'track_recording', savedTrackCount: 3}, true],
])('for a free user, locks %j: %s', (feature, expected) => {
  expect(isFeatureLocked(feature, false)).toBe(expected);
});
