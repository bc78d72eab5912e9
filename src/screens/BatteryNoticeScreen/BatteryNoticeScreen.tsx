import {useTranslation} from 'react-i18next';

import {Card, Screen, ScreenScrollView} from '@components';
import {BatteryNotice} from '@components/BatteryNotice/BatteryNotice';

import type {StackScreenProps} from '../screenParams';

export function BatteryNoticeScreen({navigation}: StackScreenProps<'BatteryNotice'>) {
  const {t} = useTranslation();

  return (
    <Screen title={t('tracker.battery.title')} onBack={navigation.goBack}>
      <ScreenScrollView>
        <Card padding="lg">
          <BatteryNotice />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
