import type { DatePickerProps } from '@/lib/adapters/types';

export function DatePicker(props: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      value={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => (target.value ? props.onChange(target.value) : props.onDismiss())}
      style={{ minHeight: 44, fontSize: 16, colorScheme: 'light dark' }}
    />
  );
}
