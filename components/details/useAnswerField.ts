import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AnswerValues } from '@/lib/answers';
import { translateError } from '@/locales/translateError';

import type { AnswersControl } from './useAnswersForm';

/** Returns the field's binding and its translated `error`. */
export function useAnswerField<Name extends keyof AnswerValues>(
  control: AnswersControl,
  name: Name,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error && translateError(t, fieldState.error.message) };
}
