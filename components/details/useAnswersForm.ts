import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import {
  type Answers,
  type AnswerValues,
  createAnswersSchema,
  getReceivedDateOptions,
} from '@/lib/answers';
import { useTodayStore } from '@/store';

type AnswersForm = UseFormReturn<AnswerValues, unknown, Answers>;
export type AnswersControl = Control<AnswerValues, unknown, Answers>;

/** Pass `savedReceivedDate` when the answers of a stored case are corrected. */
export function useAnswersForm(
  defaultValues: AnswerValues,
  savedReceivedDate?: string,
): AnswersForm {
  const today = useTodayStore((state) => state.today);
  const schema = createAnswersSchema(getReceivedDateOptions(today, savedReceivedDate));
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
