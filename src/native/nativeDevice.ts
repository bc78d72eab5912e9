import Clipboard from '@react-native-clipboard/clipboard';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Appearance, AppState, Linking} from 'react-native';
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
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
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

export const nativeLinks: LinkService = {
  openUrl: url => Linking.openURL(url),

  watchIncomingUrls(listener) {
    let isWatching = true;
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    Linking.getInitialURL().then(url => {
      if (url && isWatching) {
        listener(url);
      }
    });
    return () => {
      isWatching = false;
      subscription.remove();
    };
  },
};
