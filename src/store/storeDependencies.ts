import type {QueryClient} from '@tanstack/react-query';
import type {i18n} from 'i18next';

import type {Services} from '@services';

import type {EntitlementStore} from './entitlement.store';
import type {LocationStore} from './location.store';
import type {MapPackStore} from './mapPack.store';
import type {SettingsStore} from './settings.store';
import type {ToastStore} from './toast.store';

/** What the navigation and recording stores are built from. */
export interface StoreDependencies {
  services: Services;
  i18n: i18n;
  queryClient: QueryClient;
  entitlementStore: EntitlementStore;
  locationStore: LocationStore;
  mapPackStore: MapPackStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
  /** Tells the user that a change could not be stored. */
  reportWriteError(): void;
}
