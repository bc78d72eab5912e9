import {addDays} from 'date-fns/addDays';
import {isSameDay} from 'date-fns/isSameDay';
import {ScrollView} from 'react-native';

import {Icon, ListRow, ModalSheet} from '@components';
import {useFormatter} from '@hooks/useFormatter';
import type {DatePickerProps} from '@services';

const DAY_COUNT = 30;

/** Lists the days from `minimumDate`, in place of the phone's calendar. */
export function FakeDatePicker({title, value, minimumDate, onConfirm, onCancel}: DatePickerProps) {
  const {formatDate} = useFormatter();
  const dates = Array.from({length: DAY_COUNT}, (_, index) => addDays(minimumDate, index));

  return (
    <ModalSheet title={title} onClose={onCancel}>
      <ScrollView>
        {dates.map((date, index) => (
          <ListRow
            key={index}
            testID={`date-option-${index}`}
            title={formatDate(date, 'PPPP')}
            trailing={isSameDay(date, value) && <Icon name="check" color="primary" />}
            hasDivider={index > 0}
            paddingHorizontal="lg"
            onPress={() => onConfirm(date)}
          />
        ))}
      </ScrollView>
    </ModalSheet>
  );
}
