import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ReportSheet } from '@/components/chat/ReportSheet';
import { openFiling } from '@/components/filing/routes';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';

import { openFacts } from './routes';

interface CaseMenuProps {
  caseView: CaseView;
  onDelete: () => void;
}

/** The owner's menu button in the header of a case. */
export function CaseMenu({ caseView, onDelete }: CaseMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const reportActions: SheetAction[] = caseView.handover?.acceptedAt
    ? [{ label: t('report.action'), icon: 'flag', onPress: () => setIsReportOpen(true) }]
    : [];

  const actions: SheetAction[] = [
    { label: t('caseScreen.reviewDetails'), icon: 'edit-3', onPress: () => openFacts(caseView.id) },
    { label: t('filing.fileYourself'), icon: 'file-text', onPress: () => openFiling(caseView.id) },
    { label: t('result.scanSecondDismissal'), icon: 'camera', onPress: () => router.push('/scan') },
    ...reportActions,
    { label: t('caseScreen.delete'), icon: 'trash-2', isDestructive: true, onPress: onDelete },
  ];

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('caseScreen.menuTitle', { reference: caseView.reference })}
        actions={actions}
      />
      <ReportSheet
        caseId={caseView.id}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
