import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, ErrorNotice, FormTextField, useAsyncAction, useToast } from '@/components/ui';
import { personNameSchema } from '@/lib/handover';
import { useSessionStore } from '@/store';

const nameSchema = z.object({ displayName: personNameSchema });

export function LawyerNameForm() {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateAccount = useSessionStore((state) => state.updateAccount);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: '' },
  });
  const saving = useAsyncAction(async (changes: z.infer<typeof nameSchema>) => {
    await updateAccount(changes);
    showToast(t('lawyer.verification.nameSaved'));
  });
  const submitForm = () => void handleSubmit((changes) => saving.run(changes))();

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('lawyer.verification.name')}
        hint={t('lawyer.verification.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={saving.error} />
      <Button
        label={t('lawyer.verification.saveName')}
        isLoading={saving.isPending}
        onPress={submitForm}
      />
    </>
  );
}
