import {Platform} from 'react-native';

import {PACK_BASE_URL} from '@env';
import type {Services} from '@services';

import {AndroidDatePicker} from './AndroidDatePicker';
import {createAndroidPermissions} from './androidPermissions';
import {createHttpTransitSource} from './httpTransitSource';
import {IosDatePicker} from './IosDatePicker';
import {iosPermissions} from './iosPermissions';
import {createNativeBackgroundTask} from './nativeBackgroundTask';
import {nativeCompass} from './nativeCompass';
import {createNativeConnectivity} from './nativeConnectivity';
import {
  nativeAppState,
  nativeClipboard,
  nativeDevice,
  nativeKeepAwake,
  nativeLinks,
} from './nativeDevice';
import {nativeLocation} from './nativeLocation';
import {nativeMapRenderer} from './nativeMapRenderer';
import {nativePackDatabase} from './nativePackDatabase';
import {createNativePackFiles} from './nativePackFiles';
import {nativeSecureStorage} from './nativeSecureStorage';
import {nativeSharing} from './nativeSharing';
import {createNativeSpeech} from './nativeSpeech';
import {createNativeStorage} from './nativeStorage';
import {NativeWebView} from './NativeWebView';
import {parsePackBaseUrl} from './packBaseUrl';
import {unavailableBilling, unavailableHotelSource} from './unavailableVendors';

export function createNativeServices(): Services {
  const isAndroid = Platform.OS === 'android';
  const packBaseUrl = parsePackBaseUrl(PACK_BASE_URL);
  const storage = createNativeStorage();
  return {
    appState: nativeAppState,
    backgroundTask: createNativeBackgroundTask(),
    billing: unavailableBilling,
    clipboard: nativeClipboard,
    compass: nativeCompass,
    connectivity: createNativeConnectivity(),
    device: nativeDevice,
    hotelSource: unavailableHotelSource,
    keepAwake: nativeKeepAwake,
    links: nativeLinks,
    location: nativeLocation,
    mapRenderer: nativeMapRenderer,
    packDatabase: nativePackDatabase,
    packFiles: createNativePackFiles(packBaseUrl),
    permissions: isAndroid ? createAndroidPermissions(storage.history) : iosPermissions,
    secureStorage: nativeSecureStorage,
    sharing: nativeSharing,
    speech: createNativeSpeech(),
    storage,
    transitSource: createHttpTransitSource(packBaseUrl),
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    WebView: NativeWebView,
  };
}
