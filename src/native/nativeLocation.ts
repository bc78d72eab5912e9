import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';

import type {LocationErrorCode, LocationService} from '@services';
import type {Fix} from '@types';
import {getDistanceM} from '@utils/geo';

const PROVIDER_RETRY_DELAY_MS = 3000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  // Under `interval`, so that a 1 Hz fix that arrives early is not dropped.
  fastestInterval: 500,
  // GPS alone is enough: start without Google's "improve location accuracy" dialog.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

/** iOS reports a missing speed or course as a negative number. */
function readMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertPosition({coords, timestamp}: GeoPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: readMeasurement(coords.speed),
    courseDeg: readMeasurement(coords.heading),
  };
}

/**
 * Android reports a missing speed or course as 0. A run of zero speeds means "at rest" only while
 * the position stays within its accuracy of where the run began.
 */
function createAndroidZeroFilter(): (fix: Fix) => Fix {
  let restFix: Fix | null = null;
  return fix => {
    restFix = fix.speedMps === 0 ? restFix ?? fix : null;
    const isSpeedMissing = restFix !== null && getDistanceM(restFix, fix) > fix.accuracyM;
    return {
      ...fix,
      speedMps: isSpeedMissing ? null : fix.speedMps,
      courseDeg: fix.courseDeg === 0 ? null : fix.courseDeg,
    };
  };
}

function getErrorCode(error: GeoError): LocationErrorCode {
  if (error.code === PositionError.PERMISSION_DENIED) {
    return 'permission_denied';
  }
  return DeviceInfo.isLocationEnabledSync() ? 'unavailable' : 'provider_disabled';
}

export const nativeLocation: LocationService = {
  watchPosition(onFix, onError) {
    const filterAndroidZeros = createAndroidZeroFilter();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);

    function handlePosition(position: GeoPosition) {
      const fix = convertPosition(position);
      // iOS marks invalid coordinates with a negative accuracy.
      if (fix.accuracyM >= 0) {
        onFix(Platform.OS === 'android' ? filterAndroidZeros(fix) : fix);
      }
    }

    function handleError(error: GeoError) {
      const code = getErrorCode(error);
      // An Android watch that failed to start stays silent after location is switched on.
      if (Platform.OS === 'android' && code !== 'permission_denied') {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(restartWatch, PROVIDER_RETRY_DELAY_MS);
      }
      onError(code);
    }

    function restartWatch() {
      Geolocation.clearWatch(watchId);
      watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    }

    return () => {
      clearTimeout(retryTimer);
      Geolocation.clearWatch(watchId);
    };
  },
};
