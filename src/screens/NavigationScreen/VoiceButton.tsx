import {useTranslation} from 'react-i18next';

import {Box, IconTile} from '@components';
import {useIsFeatureLocked} from '@domain/Entitlement/useCases/useIsFeatureLocked';
import {useSettings} from '@hooks/useSettings';

import {GuidanceButton} from './GuidanceButton';
import {useGuidanceState} from './useGuidanceState';

export function VoiceButton({onUpgrade}: {onUpgrade(): void}) {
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
        <GuidanceButton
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
    <GuidanceButton
      icon="volume-off"
      color="danger"
      label={t('navigation.voice.unmute')}
      onPress={unmuteVoice}
    />
  ) : (
    <GuidanceButton
      icon="volume-up"
      label={t('navigation.voice.mute')}
      onPress={() => setMuted(true)}
    />
  );
}
