import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ignoreApiError, toApiError } from '@/api/errors';
import type { CaseView } from '@/api/generated';
import { useAsyncAction, useToast } from '@/components/ui';
import { handoverSchema, type HandoverValues } from '@/lib/handover';
import { useDraftStore, useHandoverStore, useSessionStore } from '@/store';

const TEXT_FIELDS = ['name', 'postcode', 'phone', 'note'] as const;

/** The handover form, which saves each keystroke. `error` holds a failure that belongs to no field. */
export function useHandoverForm({ id, handover }: CaseView, onHandedOver: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const account = useSessionStore((state) => state.account);
  const refreshAccount = useSessionStore((state) => state.refreshAccount);
  const saveTexts = useHandoverStore((state) => state.saveTexts);
  const handOverCase = useHandoverStore((state) => state.handOverCase);
  const savedTexts = useHandoverStore((state) => state.textsByCaseId[id]);
  const hasRescan = useDraftStore((state) => id in state.draftsById) && !handover;
  const submitDraft = useDraftStore((state) => state.submitDraft);

  const { control, handleSubmit, setError, subscribe } = useForm<HandoverValues>({
    resolver: zodResolver(handoverSchema),
    defaultValues: {
      name: account?.displayName ?? handover?.clientName ?? '',
      postcode: account?.postcode ?? handover?.clientPostcode ?? '',
      phone: handover?.clientPhone ?? '',
      note: handover?.handoverNote ?? '',
      ...savedTexts,
      hasConsent: false,
    },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { hasConsent: _hasConsent, ...texts } }) => saveTexts(id, texts),
      }),
    [id, saveTexts, subscribe],
  );

  const { run, isPending, error } = useAsyncAction(async (values: HandoverValues) => {
    try {
      const pooledCaseId = await handOverCase(id, values);
      onHandedOver();
      showToast(t('handover.done'));
      // The server has saved the name and the postcode in the account.
      void refreshAccount().catch(ignoreApiError);
      if (pooledCaseId !== id) {
        router.replace({ pathname: '/cases/[caseId]', params: { caseId: pooledCaseId } });
      }
      if (hasRescan) await submitDraft(id, null);
    } catch (requestError) {
      const { fieldErrors } = toApiError(requestError);
      const invalidFields = TEXT_FIELDS.filter((field) => field in fieldErrors);
      if (invalidFields.length === 0) throw requestError;
      for (const field of invalidFields) {
        setError(field, { message: fieldErrors[field] }, { shouldFocus: true });
      }
    }
  });

  const submitForm = () => void handleSubmit((values) => run(values))();
  return { control, hasRescan, submitForm, isPending, error };
}
