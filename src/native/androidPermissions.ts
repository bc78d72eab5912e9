import {Linking} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

import type {KeyValueStorage, LocationPermission, PermissionService} from '@services';

const REFUSAL_KEY = 'locationPermissionRefused';

export function createAndroidPermissions(storage: KeyValueStorage): PermissionService {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for precise location that omits approximate location.
  const locationPermissions = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

  // Android reports "never asked", "one-time grant expired" and "refused" alike, so a refusal is
  // stored until the next grant.
  function resolvePermission(statuses: Record<string, PermissionStatus>): LocationPermission {
    if (statuses[ACCESS_COARSE_LOCATION] !== 'granted') {
      return storage.getString(REFUSAL_KEY) ? 'denied' : 'undetermined';
    }
    storage.removeKey(REFUSAL_KEY);
    return statuses[ACCESS_FINE_LOCATION] === 'granted' ? 'granted' : 'approximate';
  }

  return {
    getLocationPermission: async () => resolvePermission(await checkMultiple(locationPermissions)),

    async requestLocationPermission() {
      const statuses = await requestMultiple(locationPermissions);
      if (statuses[ACCESS_COARSE_LOCATION] !== 'granted') {
        storage.setString(REFUSAL_KEY, 'true');
      }
      return resolvePermission(statuses);
    },

    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
