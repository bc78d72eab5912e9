import type {Services} from '@services';

import {version} from '../../package.json';
import {type SimulatedDevice, watchCondition} from './simulatedDevice';

/** The stand-ins that only read a device condition or record an output. */
export function createDeviceServices(device: SimulatedDevice) {
  const {conditions, outputs} = device;

  async function openUrl(url: string): Promise<void> {
    outputs.setState(({openedUrls}) => ({openedUrls: [...openedUrls, url]}));
  }

  const urlListeners = new Set<(url: string) => void>();

  const services = {
    appState: {watchForeground: listener => watchCondition(device, 'isForeground', listener)},
    backgroundTask: {
      startTask: async backgroundNotification => outputs.setState({backgroundNotification}),
      stopTask: async () => outputs.setState({backgroundNotification: null}),
    },
    clipboard: {copyText: clipboardText => outputs.setState({clipboardText})},
    compass: {
      watchHeading(onHeading, onUnavailable) {
        outputs.setState({isCompassActive: true});
        const unsubscribe = watchCondition(device, 'magneticHeadingDeg', headingDeg =>
          headingDeg === null ? onUnavailable() : onHeading(headingDeg),
        );
        return () => {
          outputs.setState({isCompassActive: false});
          unsubscribe();
        };
      },
    },
    connectivity: {watchConnectivity: listener => watchCondition(device, 'isOnline', listener)},
    device: {
      getAppVersion: () => version,
      applyTheme: theme => outputs.setState({theme}),
      getLanguageCodes: () => [conditions.getState().languageCode],
    },
    keepAwake: {setKeepAwake: isKeepingAwake => outputs.setState({isKeepingAwake})},
    links: {
      openUrl,
      watchIncomingUrls(listener) {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
      },
    },
    permissions: {
      getLocationPermission: async () => conditions.getState().permission,
      async requestLocationPermission() {
        const permission = conditions.getState().permissionAnswer;
        conditions.setState({permission});
        return permission;
      },
      openAppSettings: () => openUrl('settings:app'),
      openLocationSettings: () => openUrl('settings:location'),
    },
    speech: {
      async speakText(text) {
        if (conditions.getState().isSpeechFailing) {
          throw new Error('speakText failed because isSpeechFailing is true');
        }
        outputs.setState(({spokenTexts}) => ({spokenTexts: [...spokenTexts, text]}));
      },
      stopSpeaking: async () => {},
      hasOfflineVoice: async () => conditions.getState().hasOfflineVoice,
    },
  } satisfies Partial<Services>;

  return {
    services,
    receiveUrl: (url: string) => urlListeners.forEach(listener => listener(url)),
  };
}
