import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/locales/translateError';

/** Binds a field of a form whose validation messages are error codes. `error` is translated. */
export function useFormField<Values extends FieldValues, Name extends Path<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error && translateError(t, fieldState.error.message) };
}
