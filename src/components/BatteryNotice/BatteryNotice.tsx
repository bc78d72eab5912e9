import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {useServices} from '@hooks/useServices';
import {useToast} from '@hooks/useToast';

import {Banner} from '../Banner/Banner';
import {Box} from '../Box/Box';
import {Button} from '../Button/Button';
import type {IconName} from '../Icon/Icon';
import {IconTile} from '../IconTile/IconTile';
import {Row} from '../Row/Row';
import {Text} from '../Text/Text';

function NoticeTopic({icon, title, message}: {icon: IconName; title: string; message: string}) {
  return (
    <Row accessible gap="md" alignItems="flex-start">
      <IconTile icon={icon} />
      <Box flex={1} gap="xxs">
        <Text variant="itemTitle">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      </Box>
    </Row>
  );
}

/** Explains background GPS, before the first recording and again from Settings. */
export function BatteryNotice() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const showToast = useToast();

  const openSettings = () =>
    permissions
      .openAppSettings()
      .catch(() => showToast({message: t('tracker.battery.settings.openFailed'), tone: 'danger'}));

  return (
    <Box gap="lg">
      <Banner
        icon="battery-alert"
        title={t('tracker.battery.warningTitle')}
        message={t('tracker.battery.warningMessage')}
      />
      <NoticeTopic
        icon="gps-fixed"
        title={t('tracker.battery.background.title')}
        message={t('tracker.battery.background.message')}
      />
      <NoticeTopic
        icon="pause"
        title={t('tracker.battery.pause.title')}
        message={t('tracker.battery.pause.message')}
      />
      <NoticeTopic
        icon="battery-saver"
        title={t('tracker.battery.settings.title')}
        message={t(`tracker.battery.settings.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
      />
      <Button
        isCompact
        variant="tonal"
        icon="open-in-new"
        label={t('tracker.battery.settings.open')}
        onPress={openSettings}
      />
    </Box>
  );
}
