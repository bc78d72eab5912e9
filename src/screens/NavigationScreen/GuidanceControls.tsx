import {useTranslation} from 'react-i18next';

import {Box, Button, IconButton, IconTile, Row} from '@components';
import {useIsFeatureLocked} from '@domain/Entitlement/useCases/useIsFeatureLocked';
import {getSpeedLimitKmh} from '@domain/Navigation/indexedRoute';
import type {NavSession} from '@domain/Navigation/navigationTypes';
import {useSettings} from '@hooks/useSettings';
import {shadows, sizes} from '@theme/metrics';

import {HeadingGauge} from './HeadingGauge';
import {SpeedGauge} from './SpeedGauge';
import {useGuidanceState} from './useGuidanceState';
import type {CameraMode} from './useNavigationScreen';

/** Larger than other map buttons, for a phone at arm's length in a moving car. */
const BUTTON_PROPS = {
  variant: 'floating',
  width: sizes.button,
  height: sizes.button,
  borderRadius: 'card',
} as const;
/** Room below the speed for the map's credit. */
const CREDIT_HEIGHT = 32;

function VoiceButton({onUpgrade}: {onUpgrade(): void}) {
  const {t} = useTranslation();
  const {isMuted, setMuted} = useGuidanceState();
  const {settings, updateSettings} = useSettings();
  const isLocked = useIsFeatureLocked({name: 'voice_guidance'});

  function unmuteVoice(): void {
    setMuted(false);
    if (!settings.voice) {
      updateSettings({voice: true});
    }
  }

  if (isLocked) {
    return (
      <Box>
        <IconButton
          {...BUTTON_PROPS}
          icon="volume-off"
          color="textSecondary"
          label={t('navigation.voice.locked')}
          onPress={onUpgrade}
        />
        <Box position="absolute" top={-4} right={-4} pointerEvents="none">
          <IconTile icon="lock" tone="accent" size={24} isRound />
        </Box>
      </Box>
    );
  }
  return isMuted || !settings.voice ? (
    <IconButton
      {...BUTTON_PROPS}
      icon="volume-off"
      color="danger"
      label={t('navigation.voice.unmute')}
      onPress={unmuteVoice}
    />
  ) : (
    <IconButton
      {...BUTTON_PROPS}
      icon="volume-up"
      label={t('navigation.voice.mute')}
      onPress={() => setMuted(true)}
    />
  );
}

interface GuidanceControlsProps {
  session: NavSession;
  hasFixTimedOut: boolean;
  cameraMode: CameraMode;
  onCameraModeChange(cameraMode: CameraMode): void;
  onUpgrade(): void;
}

export function GuidanceControls({
  session,
  hasFixTimedOut,
  cameraMode,
  onCameraModeChange,
  onUpgrade,
}: GuidanceControlsProps) {
  const {t} = useTranslation();
  const {indexedRoute, offsetM, isOnRoute, motion} = session;
  const hasLimit = isOnRoute && indexedRoute.route.mode === 'car';

  return (
    <Row
      alignItems="flex-end"
      justifyContent="space-between"
      paddingHorizontal="lg"
      paddingBottom="md"
      pointerEvents="box-none">
      <Box gap="sm" alignItems="flex-start" pointerEvents="box-none">
        {cameraMode !== 'follow' && (
          <Button
            isCompact
            icon="navigation"
            label={t('navigation.recentre')}
            style={shadows.floating}
            onPress={() => onCameraModeChange('follow')}
          />
        )}
        <SpeedGauge
          speedMps={hasFixTimedOut ? null : motion?.speedMps ?? null}
          limitKmh={hasLimit ? getSpeedLimitKmh(indexedRoute, offsetM) : null}
        />
        <Box height={CREDIT_HEIGHT} />
      </Box>
      <Box gap="sm" pointerEvents="box-none">
        {cameraMode !== 'overview' && (
          <IconButton
            {...BUTTON_PROPS}
            icon="route"
            label={t('navigation.overview')}
            onPress={() => onCameraModeChange('overview')}
          />
        )}
        <VoiceButton onUpgrade={onUpgrade} />
        <HeadingGauge session={session} />
      </Box>
    </Row>
  );
}
