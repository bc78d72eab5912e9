import type {Fix} from '@types';

import type {Unsubscribe} from './subscription';

/** `approximate` is a grant without precise location, too coarse for guidance and tracks. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied';

/** `provider_disabled` means that location is switched off for the whole phone. */
export type LocationErrorCode = 'permission_denied' | 'provider_disabled' | 'unavailable';

export interface LocationService {
  /** Starts the single high-accuracy watch, at about one fix per second. */
  watchPosition(onFix: (fix: Fix) => void, onError: (code: LocationErrorCode) => void): Unsubscribe;
}

export interface PermissionService {
  /** Never shows a system prompt. */
  getLocationPermission(): Promise<LocationPermission>;
  /** Requests "while using the app" access. */
  requestLocationPermission(): Promise<LocationPermission>;
  openAppSettings(): Promise<void>;
  /** Opens the phone-wide location switch, or the app's settings where the OS has no such link. */
  openLocationSettings(): Promise<void>;
}

export interface CompassService {
  /**
   * Reports the direction in which the user faces, at any tilt, in degrees clockwise from
   * magnetic north. Calls `onUnavailable` when the phone has no magnetometer.
   */
  watchHeading(onHeading: (magneticDeg: number) => void, onUnavailable: () => void): Unsubscribe;
}

export interface BackgroundNotification {
  title: string;
  description: string;
}

/** Keeps location and timers running with the screen locked. */
export interface BackgroundTaskService {
  /** Starts the task, or replaces its notification when it is already running. */
  startTask(notification: BackgroundNotification): Promise<void>;
  stopTask(): Promise<void>;
}
