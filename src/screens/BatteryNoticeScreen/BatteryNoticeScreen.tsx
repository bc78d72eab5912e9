import {useTranslation} from 'react-i18next';

import {BatteryNotice, Card, Screen, ScreenScrollView} from '@components';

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
