import {useTranslation} from 'react-i18next';

import {Box, Card, Icon, type IconName} from '@components';
import {useLocationStatus} from '@hooks/useLocation';

import {GuidanceText} from './GuidanceText';
import {useGuidanceState} from './useGuidanceState';

function Warning({icon, label}: {icon: IconName; label: string}) {
  return (
    <Card
      isFloating
      role="alert"
      flexDirection="row"
      alignItems="center"
      gap="sm"
      paddingHorizontal="md"
      paddingVertical="sm"
      borderRadius="pill"
      backgroundColor="accent">
      <Icon name={icon} color="onAccent" size={18} />
      <GuidanceText variant="label" color="onAccent">
        {label}
      </GuidanceText>
    </Card>
  );
}

export function GuidanceWarnings() {
  const {t} = useTranslation();
  const {hasFixTimedOut, hasSpeechFailed, isMuted} = useGuidanceState();
  const {status} = useLocationStatus();

  return (
    <Box
      position="absolute"
      top={0}
      gap="sm"
      alignItems="flex-start"
      paddingHorizontal="lg"
      paddingTop="sm"
      pointerEvents="none">
      {hasFixTimedOut && status === 'granted' && (
        <Warning icon="gps-not-fixed" label={t('navigation.status.noFix')} />
      )}
      {hasSpeechFailed && !isMuted && (
        <Warning icon="volume-off" label={t('navigation.status.speechFailed')} />
      )}
    </Box>
  );
}
