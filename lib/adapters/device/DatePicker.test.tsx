import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('a time just after local midnight is reported as that calendar date', () => {
  const onChange = jest.fn();
  render(
    <DatePicker
      value="2025-03-10"
      locale="de"
      accessibilityLabel="Zugang"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );

  fireEvent(screen.getByLabelText('Zugang'), 'valueChange', {}, new Date(2025, 2, 5, 0, 1));

  expect(onChange).toHaveBeenCalledWith('2025-03-05');
});
