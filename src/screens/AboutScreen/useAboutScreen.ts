import {useOpenUrl} from '@hooks/useOpenUrl';
import {usePack} from '@hooks/usePack';
import {useServices} from '@hooks/useServices';

import type {StackScreenProps} from '../screenParams';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function useAboutScreen({navigation}: StackScreenProps<'About'>) {
  const openUrl = useOpenUrl();

  return {
    appVersion: useServices().device.getAppVersion(),
    packSources: usePack().manifest.sources,
    openOsmCopyright: () => openUrl(OSM_COPYRIGHT_URL),
    goBack: navigation.goBack,
  };
}
