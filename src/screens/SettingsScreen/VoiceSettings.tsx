import {useTranslation} from 'react-i18next';

import {Banner, Card, Icon} from '@components';

import {LinkRow} from './LinkRow';
import {SwitchIndicator} from './SwitchIndicator';
import {useVoiceSettings} from './useVoiceSettings';

export function VoiceSettings({onUpgrade}: {onUpgrade(): void}) {
  const {t} = useTranslation();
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
          trailing={<SwitchIndicator isOn={voice.isEnabled} />}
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
