import {useTranslation} from 'react-i18next';

import {useLocationStatus} from '@hooks/useLocation';

import {Banner} from '../Banner/Banner';
import type {BoxProps} from '../Box/Box';

/** Explains why precise location is unavailable and offers the fix. Empty when it is available. */
export function LocationRequiredBanner(props: BoxProps) {
  const {t} = useTranslation();
  const {status, enableLocation} = useLocationStatus();

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="location-off"
      title={t(status === 'approximate' ? 'common.location.approximate' : 'common.location.off')}
      message={t('common.location.required')}
      action={{
        label: t(status === 'undetermined' ? 'common.location.allow' : 'common.location.enable'),
        onPress: enableLocation,
      }}
      {...props}
    />
  );
}
