import {useIsAdvanced} from '@domain/Entitlement/useCases/useIsAdvanced';
import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {usePack} from '@hooks/usePack';
import {useServices} from '@hooks/useServices';
import {useSettings} from '@hooks/useSettings';

import type {StackScreenProps} from '../screenParams';

type LinkedScreenName = 'About' | 'BatteryNotice' | 'ImportExport' | 'MapPack' | 'Upgrade';

export function useSettingsScreen({navigation}: StackScreenProps<'Settings'>) {
  return {
    ...useSettings(),
    isAdvanced: useIsAdvanced(),
    packManifest: usePack().manifest,
    packState: useMapPack().state,
    appVersion: useServices().device.getAppVersion(),
    openScreen: (name: LinkedScreenName) => navigation.navigate(name),
    goBack: navigation.goBack,
  };
}
