import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Box, MapCredit} from '@components';
import {getSpeedLimitKmh} from '@domain/Navigation/indexedRoute';
import type {NavSession} from '@domain/Navigation/navigationTypes';

import {GuidanceButton} from './GuidanceButton';
import {HeadingGauge} from './HeadingGauge';
import {SpeedGauge} from './SpeedGauge';
import type {CameraMode} from './useNavigationScreen';
import {VoiceButton} from './VoiceButton';

interface GuidanceControlsProps {
  session: NavSession;
  hasFixTimedOut: boolean;
  cameraMode: CameraMode;
  onCameraModeChange(cameraMode: CameraMode): void;
  onUpgrade(): void;
}

/** Fills the free map area. On a short one, the buttons wrap into a second column. */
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
    <Box flex={1} gap="sm" paddingHorizontal="lg" paddingVertical="sm" pointerEvents="box-none">
      <Box flex={1} justifyContent="flex-end" alignItems="flex-start" pointerEvents="box-none">
        <SpeedGauge
          speedMps={hasFixTimedOut ? null : motion?.speedMps ?? null}
          limitKmh={hasLimit ? getSpeedLimitKmh(indexedRoute, offsetM) : null}
        />
        <Box
          style={StyleSheet.absoluteFill}
          flexDirection="column-reverse"
          flexWrap="wrap-reverse"
          alignContent="flex-start"
          gap="sm"
          pointerEvents="box-none">
          <HeadingGauge session={session} />
          <VoiceButton onUpgrade={onUpgrade} />
          {cameraMode === 'follow' ? (
            <GuidanceButton
              icon="route"
              label={t('navigation.overview')}
              onPress={() => onCameraModeChange('overview')}
            />
          ) : (
            <GuidanceButton
              icon="navigation"
              color="onPrimary"
              backgroundColor="primary"
              label={t('navigation.recentre')}
              onPress={() => onCameraModeChange('follow')}
            />
          )}
        </Box>
      </Box>
      <MapCredit />
    </Box>
  );
}
