import {createI18n, resolveLanguage} from '@i18n/createI18n';
import {createQueryClient} from '@infra/queryClient';
import {isStorageWriteError} from '@infra/recordCollection';
import type {Services} from '@services';

import {createCompassStore} from './compass.store';
import {createEntitlementStore} from './entitlement.store';
import {createLinkStore} from './link.store';
import {createLocationStore} from './location.store';
import {createMapPackStore} from './mapPack.store';
import {createNavigationStore} from './navigation.store';
import {createRecordingStore} from './recording.store';
import {createSettingsStore, type SettingsStore} from './settings.store';
import type {StoreDependencies} from './storeDependencies';
import {createToastStore} from './toast.store';

export type AppContainer = ReturnType<typeof createAppContainer>;

function createSettingsI18n(services: Services, settingsStore: SettingsStore) {
  const getLanguage = () =>
    resolveLanguage(settingsStore.getState().settings.language, services.device.getLanguageCodes());
  const i18n = createI18n(getLanguage());

  function syncLanguage(): void {
    if (i18n.language !== getLanguage()) {
      i18n.changeLanguage(getLanguage());
    }
  }

  settingsStore.subscribe(syncLanguage);
  services.appState.watchForeground(syncLanguage);
  return i18n;
}

/** Builds and starts the app's state, once per app or test. */
function createAppContainer(services: Services) {
  const toastStore = createToastStore();
  const settingsStore = createSettingsStore(services.storage.profile, reportWriteError);
  const i18n = createSettingsI18n(services, settingsStore);

  function showError(message: string): void {
    toastStore.getState().showToast({message, tone: 'danger'});
  }

  function reportWriteError(): void {
    showError(i18n.t('common.saveFailed'));
  }

  const dependencies: StoreDependencies = {
    services,
    i18n,
    queryClient: createQueryClient(services.connectivity, error => {
      if (isStorageWriteError(error)) {
        reportWriteError();
      }
    }),
    entitlementStore: createEntitlementStore(services, reportWriteError),
    locationStore: createLocationStore(services, () =>
      showError(i18n.t('common.location.backgroundFailed')),
    ),
    mapPackStore: createMapPackStore(services),
    settingsStore,
    toastStore,
    reportWriteError,
  };

  dependencies.mapPackStore.getState().loadPack();
  dependencies.entitlementStore
    .getState()
    .loadEntitlement()
    .catch(() => showError(i18n.t('upgrade.readFailed')));

  return {
    ...dependencies,
    compassStore: createCompassStore(services, dependencies.locationStore),
    linkStore: createLinkStore(),
    navigationStore: createNavigationStore(dependencies),
    recordingStore: createRecordingStore(dependencies),
  };
}

const containersByServices = new WeakMap<Services, AppContainer>();

/**
 * Android can destroy the activity while guidance or a recording continues. The app then mounts
 * again with the same `services`, and must find the same running stores.
 */
export function getAppContainer(services: Services): AppContainer {
  const container = containersByServices.get(services) ?? createAppContainer(services);
  containersByServices.set(services, container);
  return container;
}
