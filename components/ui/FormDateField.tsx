import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/locales/translateError';

import { DateField, type DateFieldProps } from './DateField';

interface FormDateFieldProps<Values extends FieldValues> extends Omit<
  DateFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A `DateField` bound to a form whose validation messages are error codes. */
export function FormDateField<Values extends FieldValues>(props: FormDateFieldProps<Values>) {
  const { t } = useTranslation();
  const { control, name, ...fieldProps } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && translateError(t, error.message)}
    />
  );
}
