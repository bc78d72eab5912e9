import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  BackgroundNotification,
  LocationErrorCode,
  LocationPermission,
  Services,
  Unsubscribe,
} from '@services';
import type {Fix} from '@types';

/** An older fix is dropped when the app returns to the foreground. */
const MAX_FIX_AGE_MS = 120_000;

export type LocationStatus = LocationPermission | 'provider_disabled';

export interface LocationConsumer {
  onFix?(fix: Fix): void;
  /** When set, fixes continue in the background and the phone shows this notification. */
  backgroundNotification?: BackgroundNotification;
}

interface LocationState {
  /** Null until the permission has been read. Guidance and tracks need `granted`. */
  status: LocationStatus | null;
  /** The latest fix, or null before the first one and while location is off. */
  fix: Fix | null;
  /** Keeps the GPS watch running until the returned function is called. */
  acquireLocation(consumer?: LocationConsumer): Unsubscribe;
  requestPermission(): Promise<void>;
  /** Shows the permission prompt, or opens the system settings that `status` calls for. */
  enableLocation(): Promise<void>;
}

export type LocationStore = StoreApi<LocationState>;

type LocationServices = Pick<Services, 'appState' | 'backgroundTask' | 'location' | 'permissions'>;

/** Owns the single GPS watch and the background task, each held while a consumer needs it. */
export function createLocationStore(
  {appState, backgroundTask, location, permissions}: LocationServices,
  onBackgroundTaskError: (error: unknown) => void,
): LocationStore {
  const consumers = new Set<LocationConsumer>();
  let permission: LocationPermission = 'undetermined';
  let isForeground = true;
  let stopWatch: Unsubscribe | null = null;
  let shownNotification: BackgroundNotification | undefined;
  let hasBackgroundTaskFailed = false;
  // Starting and stopping are asynchronous; chaining keeps them in call order.
  let backgroundTaskQueue = Promise.resolve();

  const store = createStore<LocationState>((_set, get) => ({
    status: null,
    fix: null,
    acquireLocation(options) {
      const consumer = {...options};
      consumers.add(consumer);
      syncServices();
      return () => {
        consumers.delete(consumer);
        syncServices();
      };
    },
    async requestPermission() {
      setPermission(await permissions.requestLocationPermission());
    },
    enableLocation() {
      switch (get().status) {
        case 'denied':
        case 'approximate':
          return permissions.openAppSettings();
        case 'provider_disabled':
          return permissions.openLocationSettings();
        default:
          return get().requestPermission();
      }
    },
  }));

  function hasPermission(): boolean {
    return permission === 'granted' || permission === 'approximate';
  }

  function setPermission(nextPermission: LocationPermission): void {
    permission = nextPermission;
    // A watch that reported a disabled provider is dead, so it is replaced.
    if (store.getState().status === 'provider_disabled') {
      clearWatch();
    }
    const {fix} = store.getState();
    const isFixUsable = hasPermission() && fix && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
    store.setState({status: permission, fix: isFixUsable ? fix : null});
    syncServices();
  }

  function handleFix(fix: Fix): void {
    store.setState({fix, status: permission});
    [...consumers].forEach(consumer => consumer.onFix?.(fix));
  }

  function handleError(code: LocationErrorCode): void {
    if (code === 'permission_denied') {
      setPermission('denied');
    } else if (code === 'provider_disabled') {
      store.setState({status: 'provider_disabled', fix: null});
    }
  }

  function handleBackgroundTaskError(error: unknown): void {
    hasBackgroundTaskFailed = true;
    onBackgroundTaskError(error);
  }

  function clearWatch(): void {
    stopWatch?.();
    stopWatch = null;
  }

  function syncServices(): void {
    const activeConsumers = hasPermission() ? [...consumers] : [];
    const notification = activeConsumers.findLast(
      consumer => consumer.backgroundNotification,
    )?.backgroundNotification;

    // Android refuses to start the task from the background, so a failure is retried on return.
    if (notification !== shownNotification || (hasBackgroundTaskFailed && isForeground)) {
      hasBackgroundTaskFailed = false;
      shownNotification = notification;
      backgroundTaskQueue = backgroundTaskQueue
        .then(() =>
          notification ? backgroundTask.startTask(notification) : backgroundTask.stopTask(),
        )
        .catch(handleBackgroundTaskError);
    }

    if (notification || (isForeground && activeConsumers.length > 0)) {
      stopWatch ??= location.watchPosition(handleFix, handleError);
    } else {
      clearWatch();
    }
  }

  appState.watchForeground(async nextIsForeground => {
    isForeground = nextIsForeground;
    if (isForeground) {
      // The user may have changed the permission in the system settings.
      setPermission(await permissions.getLocationPermission());
    } else {
      syncServices();
    }
  });

  return store;
}
