import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerProps
}: DatePickerProps) {
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      onValueChange={(_event, date) => onChange(lightFormat(date, 'yyyy-MM-dd'))}
    />
  );
}
