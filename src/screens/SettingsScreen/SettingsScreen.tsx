import {useTranslation} from 'react-i18next';

import {Card, Screen, ScreenScrollView, SectionLabel} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import {joinDetails} from '@utils/text';

import type {StackScreenProps} from '../screenParams';
import {ChoiceSetting} from './ChoiceSetting';
import {LinkRow} from './LinkRow';
import {useSettingsScreen} from './useSettingsScreen';
import {VoiceSettings} from './VoiceSettings';

export function SettingsScreen(props: StackScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {settings, updateSettings, openScreen, isAdvanced, ...screen} = useSettingsScreen(props);

  return (
    <Screen title={t('settings.title')} onBack={screen.goBack}>
      <ScreenScrollView>
        <Card>
          <LinkRow
            icon="workspace-premium"
            tone="accent"
            title={t(isAdvanced ? 'upgrade.productName' : 'settings.upgrade')}
            subtitle={t(isAdvanced ? 'upgrade.ownedTitle' : 'settings.upgradeDescription')}
            onPress={() => openScreen('Upgrade')}
          />
        </Card>

        <SectionLabel>{t('settings.general')}</SectionLabel>
        <Card padding="md" gap="md">
          <ChoiceSetting
            label={t('settings.units.label')}
            values={['metric', 'imperial']}
            getValueLabel={units => t(`settings.units.${units}`)}
            value={settings.units}
            onChange={units => updateSettings({units})}
          />
          <ChoiceSetting
            label={t('settings.language.label')}
            values={['system', 'es', 'en']}
            getValueLabel={language => t(`settings.language.${language}`)}
            value={settings.language}
            onChange={language => updateSettings({language})}
          />
          <ChoiceSetting
            label={t('settings.theme.label')}
            values={['system', 'light', 'dark']}
            getValueLabel={theme => t(`settings.theme.${theme}`)}
            value={settings.theme}
            onChange={theme => updateSettings({theme})}
          />
        </Card>

        <SectionLabel>{t('settings.voice.section')}</SectionLabel>
        <VoiceSettings onUpgrade={() => openScreen('Upgrade')} />

        <SectionLabel>{t('settings.data')}</SectionLabel>
        <Card>
          <LinkRow
            icon="map"
            title={t('mapPack.title')}
            subtitle={joinDetails(
              t(`mapPack.states.${screen.packState}`),
              formatDate(screen.packManifest.dataDate),
            )}
            onPress={() => openScreen('MapPack')}
          />
          <LinkRow
            hasDivider
            icon="drive-folder-upload"
            title={t('settings.importExport')}
            subtitle={t('settings.importExportDescription')}
            onPress={() => openScreen('ImportExport')}
          />
          <LinkRow
            hasDivider
            icon="battery-alert"
            title={t('settings.battery')}
            subtitle={t('settings.batteryDescription')}
            onPress={() => openScreen('BatteryNotice')}
          />
          <LinkRow
            hasDivider
            icon="info"
            title={t('settings.about.title')}
            subtitle={t('settings.about.version', {version: screen.appVersion})}
            onPress={() => openScreen('About')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
