import {createStore, type StoreApi} from 'zustand/vanilla';

import type {
  BackgroundNotification,
  KeyValueStorage,
  LocationPermission,
  Unsubscribe,
} from '@services';
import type {LatLon, Settings} from '@types';

import type {BillingOutcome} from '../../test/support/fakeBilling';
import type {HotelOutcome} from './fakeHotelSource';

const STORAGE_KEY = 'conditions';

/** What a test or the preview's controls can change. */
export interface DeviceConditions {
  position: LatLon;
  permission: LocationPermission;
  /** The user's answer to the permission prompt. */
  permissionAnswer: LocationPermission;
  isLocationProviderEnabled: boolean;
  hasGpsSignal: boolean;
  /** Null for a phone with no magnetometer. */
  magneticHeadingDeg: number | null;
  isOnline: boolean;
  isForeground: boolean;
  languageCode: string;
  hasOfflineVoice: boolean;
  isSpeechFailing: boolean;
  billingOutcome: BillingOutcome;
  hotelOutcome: HotelOutcome;
  isWebPageFailing: boolean;
  /** Makes every storage and pack file write fail. */
  isDiskFull: boolean;
  isBundledPackCorrupt: boolean;
  /** Holds each pack file transfer until it is false again. */
  isPackTransferPaused: boolean;
}

/** What the app has asked the device to do. */
export interface DeviceOutputs {
  isGpsActive: boolean;
  isCompassActive: boolean;
  isKeepingAwake: boolean;
  theme: Settings['theme'];
  backgroundNotification: BackgroundNotification | null;
  spokenTexts: string[];
  openedUrls: string[];
  clipboardText: string | null;
  sharedTexts: string[];
  sharedFiles: {name: string; mimeType: string; text: string}[];
}

export interface SimulatedDevice {
  conditions: StoreApi<DeviceConditions>;
  outputs: StoreApi<DeviceOutputs>;
}

const DEFAULT_CONDITIONS: DeviceConditions = {
  // Plaza de Mayo.
  position: {lat: -34.6078, lon: -58.3735},
  permission: 'undetermined',
  permissionAnswer: 'granted',
  isLocationProviderEnabled: true,
  hasGpsSignal: true,
  magneticHeadingDeg: 320,
  isOnline: true,
  isForeground: true,
  languageCode: 'en',
  hasOfflineVoice: true,
  isSpeechFailing: false,
  billingOutcome: 'purchased',
  hotelOutcome: 'offers',
  isWebPageFailing: false,
  isDiskFull: false,
  isBundledPackCorrupt: false,
  isPackTransferPaused: false,
};

/** The conditions persist in `storage`, and there take precedence over `initialConditions`. */
export function createSimulatedDevice(
  storage: KeyValueStorage,
  initialConditions: Partial<DeviceConditions> = {},
): SimulatedDevice {
  const conditions = createStore<DeviceConditions>(() => ({
    ...DEFAULT_CONDITIONS,
    ...initialConditions,
    ...JSON.parse(storage.getString(STORAGE_KEY) ?? '{}'),
  }));
  conditions.subscribe(state => storage.setString(STORAGE_KEY, JSON.stringify(state)));

  const outputs = createStore<DeviceOutputs>(() => ({
    isGpsActive: false,
    isCompassActive: false,
    isKeepingAwake: false,
    theme: 'system',
    backgroundNotification: null,
    spokenTexts: [],
    openedUrls: [],
    clipboardText: null,
    sharedTexts: [],
    sharedFiles: [],
  }));

  return {conditions, outputs};
}

/** Calls `listener` with a condition's current value, then on every change. */
export function watchCondition<Name extends keyof DeviceConditions>(
  {conditions}: SimulatedDevice,
  name: Name,
  listener: (value: DeviceConditions[Name]) => void,
): Unsubscribe {
  listener(conditions.getState()[name]);
  return conditions.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}
