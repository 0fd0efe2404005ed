import type { Control, FieldValues, Path } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import { useFormField } from './useFormField';

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  DateFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A `DateField` bound to a form whose validation messages are error codes. */
export function FormDateField<Values extends FieldValues>(props: FormDateFieldProps<Values>) {
  const { control, name, ...fieldProps } = props;
  const { ref, value, onChange, onBlur, error } = useFormField(control, name);
  return (
    <DateField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
