import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Box, Button, ModalSheet} from '@components';
import {useAppColorScheme} from '@hooks/useAppColorScheme';
import {useAppTheme} from '@hooks/useAppTheme';
import {useLanguage} from '@hooks/useLanguage';
import type {DatePickerProps} from '@services';

/** iOS has no date dialog, only a calendar view, so the app's own sheet presents it. */
export function IosDatePicker({title, value, minimumDate, onConfirm, onCancel}: DatePickerProps) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const colorScheme = useAppColorScheme();
  const language = useLanguage();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <ModalSheet title={title} onClose={onCancel}>
      <ScrollView bounces={false}>
        <Box alignItems="center">
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            minimumDate={minimumDate}
            locale={language}
            themeVariant={colorScheme}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </Box>
      </ScrollView>
      <Box paddingHorizontal="lg" paddingBottom="lg">
        <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
      </Box>
    </ModalSheet>
  );
}
