import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import type { DatePickerProps } from '@/lib/adapters/types';
import { startTestApp } from '@/test/testApp';

import { Button } from './Button';
import { DateField } from './DateField';

function StartDateField() {
  const [text, setText] = useState('');
  return <DateField label="Start" value={text} onChangeText={setText} minimumDate="1950-01-01" />;
}

async function renderField() {
  const app = await startTestApp();
  app.adapters.DatePicker = function DatePicker({ onChange }: DatePickerProps) {
    return <Button label="Pick" onPress={() => onChange('2017-03-01')} />;
  };
  app.render(<StartDateField />);
  return screen.getByLabelText('Start');
}

// The Jest preset simulates text at 200%, which leaves no room for the weekday.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

test('adds the dots to typed digits and names the weekday', async () => {
  const input = await renderField();

  await userEvent.type(input, '01032017', { skipBlur: true });

  expect(input).toHaveDisplayValue('01.03.2017');
  expect(screen.getByText('Wednesday')).toBeVisible();
});

test('writes a short date out in full after editing', async () => {
  const input = await renderField();

  await userEvent.type(input, '1.3.17');

  expect(input).toHaveDisplayValue('01.03.2017');
});

test('shows no error while a date is half typed', async () => {
  const input = await renderField();

  await userEvent.type(input, '0103', { skipBlur: true });

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['31.02.2017', 'That month doesn’t have this day.'],
  ['01.03.1917', 'The date is too far in the past.'],
])('keeps %s and names what is wrong with it', async (text, expected) => {
  const input = await renderField();

  await userEvent.type(input, text);

  expect(input).toHaveDisplayValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('takes a date from the calendar', async () => {
  const input = await renderField();

  fireEvent.press(screen.getByRole('button', { name: 'Open calendar' }));
  fireEvent.press(screen.getByRole('button', { name: 'Pick' }));

  expect(input).toHaveDisplayValue('01.03.2017');
});
