import {Linking} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';

import type {LocationPermission, PermissionService} from '@services';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

async function getLocationPermission(): Promise<LocationPermission> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status === 'granted') {
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }
  // The library's "denied" means not yet requested; a refusal is "blocked".
  return status === 'denied' ? 'undetermined' : 'denied';
}

export const iosPermissions: PermissionService = {
  getLocationPermission,

  async requestLocationPermission() {
    if ((await getLocationPermission()) === 'approximate') {
      await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY});
    } else {
      await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    }
    return getLocationPermission();
  },

  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => Linking.openSettings(),
};
