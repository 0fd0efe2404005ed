import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { toApiError } from '@/api/errors';
import { requestEmailChange } from '@/api/generated';
import { useAsyncAction } from '@/components/ui';
import { emailSchema } from '@/lib/signIn';
import { useApi } from '@/store';

const formSchema = z.object({ email: emailSchema });

/** The form that requests a code for a new address. `error` is a failure that belongs to no field. */
export function useEmailChangeForm(onCodeSent: (email: string) => void) {
  const { client } = useApi();
  const { control, handleSubmit, setError } = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const { run, isPending, error } = useAsyncAction(async (email: string) => {
    try {
      await requestEmailChange({ client, body: { email } });
      onCodeSent(email);
    } catch (requestError) {
      const code = toApiError(requestError).fieldErrors.email;
      if (!code) throw requestError;
      setError('email', { message: code === 'email_unchanged' ? code : 'invalid_email' });
    }
  });

  const submitForm = () => void handleSubmit(({ email }) => run(email))();
  return { control, submitForm, isPending, error };
}
