import type { Control, FieldValues, Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A `TextField` bound to a form whose validation messages are error codes. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>) {
  const { ref, value, onChange, onBlur, error } = useFormField(control, name);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
