import {useTranslation} from 'react-i18next';
import {Switch} from 'react-native';

import {Banner, Box, Card, Icon} from '@components';
import {useAppTheme} from '@hooks/useAppTheme';

import {LinkRow} from './LinkRow';
import {useVoiceSettings} from './useVoiceSettings';

export function VoiceSettings({onUpgrade}: {onUpgrade(): void}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const voice = useVoiceSettings();

  return (
    <Card>
      {voice.isLocked ? (
        <LinkRow
          icon="record-voice-over"
          title={t('settings.voice.label')}
          subtitle={t('settings.voice.locked')}
          trailing={<Icon name="lock" color="outline" size={20} />}
          onPress={onUpgrade}
        />
      ) : (
        <LinkRow
          role="switch"
          aria-label={t('settings.voice.label')}
          aria-checked={voice.isEnabled}
          icon="record-voice-over"
          title={t('settings.voice.label')}
          subtitle={t('settings.voice.description')}
          trailing={
            <Box aria-hidden pointerEvents="none">
              <Switch
                value={voice.isEnabled}
                thumbColor={colors.white}
                trackColor={{true: colors.primary, false: colors.outline}}
              />
            </Box>
          }
          onPress={() => voice.setEnabled(!voice.isEnabled)}
        />
      )}
      <LinkRow
        hasDivider
        icon="volume-up"
        title={t('settings.voice.test')}
        subtitle={t('settings.voice.testDescription')}
        trailing={<Icon name="play-arrow" color="primary" />}
        onPress={voice.testVoice}
      />
      {voice.isOfflineVoiceMissing && (
        <Banner
          icon="voice-over-off"
          title={t('settings.voice.missingTitle')}
          message={t('settings.voice.missingMessage')}
          margin="md"
          marginTop="none"
        />
      )}
    </Card>
  );
}
