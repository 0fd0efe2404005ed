import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { useAdapters } from '@/lib/adapters/context';
import { formatDateInput, insertDateSeparators, parseDateInput } from '@/lib/dateInput';
import { formatDate } from '@/lib/format';
import { translateError } from '@/locales/translateError';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField } from './TextField';
import { spacing, useIsLargeText, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  label: string;
  /** The text as typed, so that a half-typed date is never taken for none. See `parseDateInput`. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** `yyyy-MM-dd` */
  minimumDate?: string;
  /** `yyyy-MM-dd` */
  maximumDate?: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the field's own message about text that is no date in the allowed range. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function DateField({ minimumDate, maximumDate, error, onBlur, ...props }: DateFieldProps) {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { DatePicker } = useAdapters();
  const today = useTodayStore((state) => state.today);
  const isLargeText = useIsLargeText();
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { date, errorCode } = parseDateInput(value, { today, minimumDate, maximumDate });
  const hasOwnError = errorCode !== undefined && errorCode !== 'required' && !isEditing;
  const hasWeekday = date !== undefined && value === formatDateInput(date) && !isLargeText;

  function finishEditing() {
    setIsEditing(false);
    if (date && value !== formatDateInput(date)) onChangeText(formatDateInput(date));
    onBlur?.();
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        inputMode="decimal"
        autoComplete="off"
        placeholder={t('common.datePlaceholder')}
        error={error ?? (hasOwnError ? translateError(t, errorCode) : undefined)}
        onChangeText={(text) => onChangeText(insertDateSeparators(text, value))}
        onFocus={() => setIsEditing(true)}
        onBlur={finishEditing}
        suffix={
          <Touchable
            aria-label={t('common.openCalendar')}
            accessibilityHint={label}
            aria-expanded={isPickerOpen}
            onPress={togglePicker}
            style={styles.calendarButton}
          >
            {hasWeekday && (
              <Text variant="small" color="textMuted">
                {formatDate(date, language, 'weekdayName')}
              </Text>
            )}
            <Icon name="calendar" color="textMuted" />
          </Touchable>
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={date ?? (maximumDate && maximumDate < today ? maximumDate : today)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={language}
          accentColor={colors.primary}
          accessibilityLabel={label}
          renderConfirmButton={(onPress) => (
            <Button label={t('common.done')} variant="secondary" size="compact" onPress={onPress} />
          )}
          onChange={(pickedDate) => {
            setIsPickerOpen(false);
            onChangeText(formatDateInput(pickedDate));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  calendarButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
});
