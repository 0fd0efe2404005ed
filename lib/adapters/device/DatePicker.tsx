import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate } from '../../calendarDate';
import type { DatePickerProps } from '../types';

function parseRange({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

/**
 * The calendar reports a turn of its month wheel as a change, and reports no tap on the selected
 * day. So only the button picks a date.
 */
function InlineCalendar(props: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(props.value));
  return (
    <>
      <DateTimePicker
        {...parseRange(props)}
        mode="date"
        display="inline"
        value={selectedDate}
        locale={props.locale}
        accentColor={props.accentColor}
        accessibilityLabel={props.accessibilityLabel}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      {props.renderConfirmButton(() => props.onChange(toCalendarDate(selectedDate)))}
    </>
  );
}

/** The library's component would reset the open dialog to `value` on every render. */
function CalendarDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseRange(props),
      mode: 'date',
      value: parseISO(props.value),
      onValueChange: (_event, date) => props.onChange(toCalendarDate(date)),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <InlineCalendar {...props} /> : <CalendarDialog {...props} />;
}
