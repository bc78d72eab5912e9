import {useTranslation} from 'react-i18next';

import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useFormatter} from '@hooks/useFormatter';
import {usePack} from '@hooks/usePack';
import {useServices} from '@hooks/useServices';
import {getPackSizeBytes} from '@infra/packManifest';

import type {StackScreenProps} from '../screenParams';

export function useMapPackScreen({navigation}: StackScreenProps<'MapPack'>) {
  const {t} = useTranslation();
  const {formatByteCount, formatDate} = useFormatter();
  const {device} = useServices();
  const {manifest} = usePack();
  const {state, activity, installedPack} = useMapPack();

  return {
    state,
    activity,
    region: manifest.region,
    isReleasePack: manifest.channel === 'release',
    details: [
      {label: t('mapPack.dataDate'), value: formatDate(manifest.dataDate)},
      {label: t('mapPack.version'), value: manifest.dataVersion},
      {label: t('mapPack.size'), value: formatByteCount(getPackSizeBytes(manifest))},
      {
        label: t('mapPack.installedAt'),
        value: installedPack && formatDate(installedPack.installedAt),
      },
      {label: t('mapPack.appVersion'), value: device.getAppVersion()},
    ],
    goBack: navigation.goBack,
  };
}
