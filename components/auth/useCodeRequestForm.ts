import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { toApiError } from '@/api/errors';
import { useAsyncAction } from '@/components/ui';
import { codeRequestSchema, type CodeRequestValues } from '@/lib/signIn';
import { useSessionStore } from '@/store';

/** The form that requests a sign-in code. `error` holds a failure that belongs to no field. */
export function useCodeRequestForm(onCodeSent: () => void) {
  const requestCode = useSessionStore((state) => state.requestCode);
  const { control, handleSubmit, setError, setValue, clearErrors } = useForm<CodeRequestValues>({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const hasInviteCode = useWatch({ control, name: 'inviteCode' }) !== undefined;

  const { run, isPending, error } = useAsyncAction(async (values: CodeRequestValues) => {
    try {
      await requestCode(values.email, values.inviteCode);
      onCodeSent();
    } catch (requestError) {
      const { fieldErrors } = toApiError(requestError);
      if (fieldErrors.email) setError('email', { message: 'invalid_email' });
      else if (fieldErrors.inviteCode) setError('inviteCode', { message: 'invalid_invite' });
      else throw requestError;
    }
  });

  function toggleInviteCode() {
    clearErrors('inviteCode');
    setValue('inviteCode', hasInviteCode ? undefined : '');
  }

  const submitForm = () => void handleSubmit((values) => run(values))();
  return { control, hasInviteCode, toggleInviteCode, submitForm, isPending, error };
}
