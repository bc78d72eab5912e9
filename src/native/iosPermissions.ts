import {Linking} from 'react-native';
import {check, checkLocationAccuracy, PERMISSIONS, request} from 'react-native-permissions';

import type {LocationPermission, PermissionService} from '@services';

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
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    return getLocationPermission();
  },

  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => Linking.openSettings(),
};
