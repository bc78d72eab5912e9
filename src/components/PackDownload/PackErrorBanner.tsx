import {useTranslation} from 'react-i18next';

import {getRequiredBytes} from '@domain/MapPack/packSpace';
import {useMapPack} from '@domain/MapPack/useCases/useMapPack';
import {useFormatter} from '@hooks/useFormatter';

import {Banner} from '../Banner/Banner';

/** Names the cause of the last failed install and offers to repeat it. */
export function PackErrorBanner() {
  const {t} = useTranslation();
  const {formatByteCount} = useFormatter();
  const {failure, targetManifest} = useMapPack();

  if (!failure) {
    return null;
  }
  const size = targetManifest && formatByteCount(getRequiredBytes(targetManifest.files));
  const cause = t(`mapPack.errors.${failure.code}`, {size});

  return (
    <Banner
      icon="error-outline"
      tone="danger"
      title={t('mapPack.failedTitle')}
      message={failure.code === 'download_failed' ? `${cause} ${t('mapPack.resumeHint')}` : cause}
      action={{label: t('common.retry'), icon: 'refresh', onPress: failure.retryOperation}}
    />
  );
}
