import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { DeadlineBanner } from '@/components/case/DeadlineBanner';
import { DateField, SegmentedControl, Text, useFormField } from '@/components/ui';
import { getReceivedDateOptions } from '@/lib/answers';
import { addCalendarDays } from '@/lib/calendarDate';
import { formatDateInput, parseDateInput } from '@/lib/dateInput';
import { computeFilingDeadline } from '@/lib/deadline';
import { useTodayStore } from '@/store';

import type { AnswersControl } from './useAnswersForm';

type DayChoice = 'today' | 'yesterday' | 'other';

interface ReceivedDateFieldsProps {
  control: AnswersControl;
  /** As in `useAnswersForm`. */
  savedReceivedDate?: string;
}

/** The received date with its explanation, and the deadline as soon as the date is valid. */
export function ReceivedDateFields({ control, savedReceivedDate }: ReceivedDateFieldsProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const { value, onChange, onBlur, error } = useFormField(control, 'receivedDate');
  const inputRef = useRef<TextInput>(null);
  const [isOtherDayChosen, setIsOtherDayChosen] = useState(false);

  const options = getReceivedDateOptions(today, savedReceivedDate);
  const { date } = parseDateInput(value, options);
  const shortcutDates = { today, yesterday: addCalendarDays(today, -1) };

  // The keyboard would cover the deadline. A two-digit year may be the start of a longer one.
  const isTypedInFull = date !== undefined && value === formatDateInput(date);
  useEffect(() => {
    if (isTypedInFull) Keyboard.dismiss();
  }, [isTypedInFull]);

  function getDayChoice(): DayChoice | null {
    if (date === shortcutDates.today) return 'today';
    if (date === shortcutDates.yesterday) return 'yesterday';
    return value || isOtherDayChosen ? 'other' : null;
  }

  function chooseDay(choice: DayChoice) {
    if (choice !== 'other') return onChange(formatDateInput(shortcutDates[choice]));
    if (getDayChoice() !== 'other') onChange('');
    setIsOtherDayChosen(true);
    inputRef.current?.focus();
  }

  return (
    <>
      <Text color="textMuted">{t('details.received.explanation')}</Text>
      <SegmentedControl
        label={t('details.received.dayChoice')}
        isLabelHidden
        options={[
          { value: 'today', label: t('common.today') },
          { value: 'yesterday', label: t('common.yesterday') },
          { value: 'other', label: t('details.received.otherDay') },
        ]}
        value={getDayChoice()}
        onChange={chooseDay}
      />
      <DateField
        ref={inputRef}
        label={t('details.labels.receivedDate')}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        minimumDate={options.minimumDate}
        maximumDate={options.maximumDate}
        hint={t('details.received.hint')}
        error={error}
      />
      {date && <DeadlineBanner deadlineDate={computeFilingDeadline(date)} />}
    </>
  );
}
