import {useTranslation} from 'react-i18next';

import {isNewerPack} from '@domain/MapPack/mapPackService';
import {getPackErrorCode} from '@domain/MapPack/packErrors';
import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useRemoteManifestCheck} from '@domain/MapPack/useCases/useRemoteManifestCheck';
import {useFormatter} from '@hooks/useFormatter';
import {useIsOnline} from '@hooks/useIsOnline';
import {useServices} from '@hooks/useServices';
import {getPackSizeBytes} from '@infra/packManifest';

import {Banner} from '../Banner/Banner';
import {Button} from '../Button/Button';

/** Offers the published pack: as an update when a pack is open, otherwise as a replacement. */
export function PackDownloadOffer() {
  const {t} = useTranslation();
  const {formatByteCount, formatDate} = useFormatter();
  const {baseUrl} = useServices().packFiles;
  const isOnline = useIsOnline();
  const {pack, downloadPack} = useMapPack();
  const {data: manifest, error, isPending, mutate: checkManifest} = useRemoteManifestCheck();

  if (baseUrl === null) {
    return (
      <Banner
        icon="system-update"
        tone="primary"
        title={t(pack ? 'mapPack.updatesWithApp' : 'mapPack.updateAppToRepair')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-off"
        title={t(pack ? 'mapPack.updatesNeedConnection' : 'mapPack.connectToRepair')}
      />
    );
  }
  if (error) {
    return (
      <Banner
        icon="error-outline"
        tone="danger"
        title={t('mapPack.checkFailedTitle')}
        message={t(`mapPack.errors.${getPackErrorCode(error)}`)}
        action={{label: t('common.retry'), icon: 'refresh', onPress: () => checkManifest()}}
      />
    );
  }
  if (!manifest) {
    return (
      <Button
        variant={pack ? 'tonal' : 'primary'}
        icon={pack ? 'refresh' : 'download'}
        label={t(pack ? 'mapPack.checkForUpdate' : 'mapPack.redownload')}
        isLoading={isPending}
        onPress={() => checkManifest()}
      />
    );
  }
  if (pack && !isNewerPack(manifest, pack.manifest)) {
    return <Banner icon="check-circle" tone="success" title={t('mapPack.upToDate')} />;
  }
  return (
    <Banner
      icon="cloud-download"
      tone="primary"
      title={t(pack ? 'mapPack.updateAvailable' : 'mapPack.redownloadReady')}
      message={t('mapPack.updateDetail', {date: formatDate(manifest.dataDate)})}
      action={{
        label: t('mapPack.download', {size: formatByteCount(getPackSizeBytes(manifest))}),
        icon: 'download',
        onPress: () => downloadPack(manifest),
      }}
    />
  );
}
