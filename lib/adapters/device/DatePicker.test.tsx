import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const JUST_AFTER_MIDNIGHT = new Date(2025, 2, 5, 0, 1);
const onChange = jest.fn();

const createPicker = () => (
  <DatePicker
    value="2025-03-10"
    locale="de"
    accessibilityLabel="Zugang"
    renderConfirmButton={(onPress) => <Button title="Fertig" onPress={onPress} />}
    onChange={onChange}
    onDismiss={jest.fn()}
  />
);

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(createPicker());
  });

  test('a change in the calendar alone picks no date', () => {
    fireEvent(screen.getByLabelText('Zugang'), 'valueChange', {}, JUST_AFTER_MIDNIGHT);

    expect(onChange).not.toHaveBeenCalled();
  });

  test('the button picks the selected day in local time', () => {
    fireEvent(screen.getByLabelText('Zugang'), 'valueChange', {}, JUST_AFTER_MIDNIGHT);
    fireEvent.press(screen.getByRole('button'));

    expect(onChange).toHaveBeenCalledWith('2025-03-05');
  });

  test('the day that is selected at first can be picked', () => {
    fireEvent.press(screen.getByRole('button'));

    expect(onChange).toHaveBeenCalledWith('2025-03-10');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(createPicker());
  });

  test('the dialog picks its day in local time', () => {
    const [options] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;

    options.onValueChange({}, JUST_AFTER_MIDNIGHT);

    expect(onChange).toHaveBeenCalledWith('2025-03-05');
  });

  test('another render leaves the open dialog alone', () => {
    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
