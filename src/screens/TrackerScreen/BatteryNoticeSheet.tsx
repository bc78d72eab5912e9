import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {BatteryNotice, Box, Button, ModalSheet} from '@components';

interface BatteryNoticeSheetProps {
  onAccept(): void;
  onDecline(): void;
}

export function BatteryNoticeSheet({onAccept, onDecline}: BatteryNoticeSheetProps) {
  const {t} = useTranslation();

  return (
    <ModalSheet title={t('tracker.battery.title')} onClose={onDecline}>
      <ScrollView>
        <Box paddingHorizontal="lg" paddingBottom="sm">
          <BatteryNotice />
        </Box>
      </ScrollView>
      <Box gap="xs" paddingHorizontal="lg" paddingBottom="xs">
        <Button icon="play-arrow" label={t('tracker.battery.accept')} onPress={onAccept} />
        <Button isCompact variant="text" label={t('common.notNow')} onPress={onDecline} />
      </Box>
    </ModalSheet>
  );
}
