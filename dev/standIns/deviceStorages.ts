import {createEntitlementService} from '@domain/Entitlement/entitlementService';
import type {KeyValueStorage, SecureStorage, StorageService} from '@services';
import {createSettingsStore} from '@store/settings.store';
import type {Settings} from '@types';

import {createMemoryStorage} from '../../tools/common/memoryStorage';
import {createSimulatedDevice, type DeviceConditions} from './simulatedDevice';

/** Everything that a simulated phone keeps across restarts. */
export interface DeviceStorages extends StorageService {
  /** The keychain, the file system and the device conditions. */
  system: KeyValueStorage;
}

/** The state of a phone before a test or a screenshot starts the app. */
export interface DeviceSetup {
  /** By default the first run is complete and location is granted. */
  isFreshInstall?: boolean;
  isAdvanced?: boolean;
  conditions?: Partial<DeviceConditions>;
  settings?: Partial<Settings>;
  seedStorage?(storage: StorageService): void;
}

export function createFakeKeychain(storage: KeyValueStorage): SecureStorage {
  return {
    getSecret: async key => storage.getString(`keychain/${key}`) ?? null,
    setSecret: async (key, value) => storage.setString(`keychain/${key}`, value),
    removeSecret: async key => storage.removeKey(`keychain/${key}`),
  };
}

function throwError(error: unknown): never {
  throw error;
}

export async function createDeviceStorages(setup: DeviceSetup): Promise<DeviceStorages> {
  const storages = {
    profile: createMemoryStorage(),
    history: createMemoryStorage(),
    system: createMemoryStorage(),
  };
  const permission = setup.isFreshInstall ? 'undetermined' : 'granted';

  createSimulatedDevice(storages.system).conditions.setState({permission, ...setup.conditions});
  createSettingsStore(storages.profile, throwError)
    .getState()
    .updateSettings({firstRunCompleted: !setup.isFreshInstall, ...setup.settings});
  if (setup.isAdvanced) {
    await createEntitlementService(createFakeKeychain(storages.system)).saveEntitlement(
      'seeded-purchase-token',
    );
  }
  setup.seedStorage?.(storages);
  return storages;
}
