import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ApiError } from '@/api/errors';
import type { FirmCase } from '@/api/generated';
import { Button, Header, Screen, StatusView } from '@/components/ui';
import { useFirmCaseStore } from '@/store';

import { DeletedCaseCard } from '../mandates/DeletedCaseCard';

function UnavailableScreen({ title, children }: { title?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t('lawyer.toMandates')}
      variant="secondary"
      onPress={() => router.dismissTo('/mandates')}
    />
  );
  return (
    <Screen header={<Header title={title} />} footer={footer}>
      {children}
    </Screen>
  );
}

/** A case that was closed before its file was opened to the firm. */
export function DeclinedCase({ firmCase }: { firmCase: FirmCase }) {
  const { t } = useTranslation();
  return (
    <UnavailableScreen title={firmCase.clientName}>
      <StatusView
        icon="lock"
        tone="neutral"
        title={t('lawyer.declined.title')}
        message={t('lawyer.declined.message')}
      />
    </UnavailableScreen>
  );
}

/** A case that its client has deleted, or that was never the firm's. */
export function MissingCase({ caseId, error }: { caseId: string; error: ApiError }) {
  const { t } = useTranslation();
  const deletedList = useFirmCaseStore((state) => state.deletedList);
  // A reference is the start of the case's id.
  const deletedCase = useStore(deletedList, ({ items }) =>
    items.find(({ reference }) => caseId.toUpperCase().startsWith(reference)),
  );
  const isDeleted = deletedCase !== undefined || error.code === 'case_deleted';

  useEffect(() => {
    void deletedList.getState().refresh();
  }, [deletedList]);

  return (
    <UnavailableScreen>
      <StatusView
        icon={isDeleted ? 'trash-2' : 'file'}
        tone="neutral"
        title={t(isDeleted ? 'lawyer.deleted.title' : 'caseScreen.missingTitle')}
        message={t(isDeleted ? 'lawyer.deleted.message' : 'caseScreen.missingMessage')}
      />
      {deletedCase && <DeletedCaseCard deletedCase={deletedCase} />}
    </UnavailableScreen>
  );
}
