import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, Linking} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import {getLocales} from 'react-native-localize';

import type {
  AppStateService,
  ClipboardService,
  DeviceService,
  KeepAwakeService,
  LinkService,
} from '@services';

export const nativeDevice: DeviceService = {
  getAppVersion: () => DeviceInfo.getVersion(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};

export const nativeAppState: AppStateService = {
  watchForeground(listener) {
    // An "inactive" iOS app is still visible, under a system prompt or the control centre.
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};

export const nativeKeepAwake: KeepAwakeService = {
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};

export const nativeClipboard: ClipboardService = {
  copyText: text => Clipboard.setString(text),
};

/** The system returns the launch URL again to every later watch. */
let reportedLaunchUrl: string | null = null;

export const nativeLinks: LinkService = {
  openUrl: url => Linking.openURL(url),

  watchIncomingUrls(listener) {
    let isWatching = true;
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    Linking.getInitialURL().then(url => {
      if (url && url !== reportedLaunchUrl && isWatching) {
        reportedLaunchUrl = url;
        listener(url);
      }
    });
    return () => {
      isWatching = false;
      subscription.remove();
    };
  },
};
