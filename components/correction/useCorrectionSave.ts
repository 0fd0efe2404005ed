import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseChanges } from '@/api/generated';
import { navigateBack, useAsyncAction, useToast } from '@/components/ui';
import { useCaseStore } from '@/store';

/** Saves changes to a case and then leaves the screen. After a failure the screen stays. */
export function useCorrectionSave(caseId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateCase = useCaseStore((state) => state.updateCase);
  const [isSaved, setIsSaved] = useState(false);

  const action = useAsyncAction(async (changes: CaseChanges) => {
    await updateCase(caseId, changes);
    showToast(t('facts.saved'));
    setIsSaved(true);
  });

  // The screen's `DiscardGuard` must render with `isSaved` first, or it would block the navigation.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return { ...action, isSaved };
}

export type CorrectionSave = ReturnType<typeof useCorrectionSave>;
