import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {ThemeProvider} from '@shopify/restyle';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';

import {createI18n} from '@i18n/createI18n';
import {AndroidDatePicker} from '@native/AndroidDatePicker';
import {IosDatePicker} from '@native/IosDatePicker';
import {themes} from '@theme/theme';

jest.mock('@hooks/useAppColorScheme', () => ({useAppColorScheme: () => 'light'}));

const TODAY = new Date(2027, 0, 9);
const PICKED_DATE = new Date(2027, 0, 15);
const PICK_EVENT = {nativeEvent: {timestamp: PICKED_DATE.getTime(), utcOffset: -180}};

const createProps = () => ({
  title: 'Check-in',
  value: TODAY,
  minimumDate: TODAY,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

describe('Android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();

  beforeEach(() => jest.clearAllMocks());

  it('does not reopen the dialog when its parent renders', () => {
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('passes the picked date to the latest onConfirm', () => {
    const props = createProps();
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...props} />);
    openDialog.mock.lastCall[0].onValueChange(PICK_EVENT, PICKED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...createProps()} />).unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  function pickDateAndPress(buttonName) {
    const props = createProps();
    render(
      <I18nextProvider i18n={createI18n('en')}>
        <ThemeProvider theme={themes.light}>
          <IosDatePicker {...props} />
        </ThemeProvider>
      </I18nextProvider>,
    );
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', PICK_EVENT);
    fireEvent.press(screen.getByRole('button', {name: buttonName}));
    return props;
  }

  it('confirms the picked date on Done', () => {
    expect(pickDateAndPress('Done').onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('discards the picked date on Close', () => {
    const {onConfirm, onCancel} = pickDateAndPress('Close');

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
