import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useRef} from 'react';

import type {DatePickerProps} from '@services';

/** The system dialog, opened once: opening it again would reset the user's selection. */
export function AndroidDatePicker(props: DatePickerProps) {
  const latestProps = useRef(props);

  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: latestProps.current.value,
      minimumDate: latestProps.current.minimumDate,
      onValueChange: (_event, date) => latestProps.current.onConfirm(date),
      onDismiss: () => latestProps.current.onCancel(),
      onError: () => latestProps.current.onCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
