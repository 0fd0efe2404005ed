import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ActionDialog, useToast } from '@/components/ui';
import { isDeadlineRunning } from '@/lib/cases';
import { useCaseStore, useTodayStore } from '@/store';

interface DeleteCaseDialogProps {
  caseView: CaseView;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteCaseDialog({ caseView, isOpen, onClose }: DeleteCaseDialogProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useTodayStore((state) => state.today);
  const deleteCase = useCaseStore((state) => state.deleteCase);

  async function confirmDeletion() {
    await deleteCase(caseView.id);
    router.dismissTo('/home');
    showToast(t('caseScreen.deleted'));
  }

  const firmName = caseView.handover?.firmName;
  const paragraphs = [
    t('caseScreen.deleteLoss'),
    caseView.status === 'handed_over' && t('caseScreen.deleteFromPool'),
    firmName && t('caseScreen.deleteWithFirm', { firmName }),
    isDeadlineRunning(caseView, today) && t('caseScreen.deleteDeadline'),
  ];

  return (
    <ActionDialog
      isOpen={isOpen}
      isDestructive
      title={t('caseScreen.deleteTitle')}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('caseScreen.deleteConfirm')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
