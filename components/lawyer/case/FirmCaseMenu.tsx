import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openFacts } from '@/components/case/routes';
import { ReportSheet } from '@/components/chat/ReportSheet';
import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';

/** The lawyer's menu button in the header of a case. */
export function FirmCaseMenu({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions: SheetAction[] = [
    { label: t('facts.title'), icon: 'list', onPress: () => openFacts(caseView.id) },
    { label: t('report.action'), icon: 'flag', onPress: () => setOpenSheet('report') },
  ];

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('caseScreen.menuTitle', { reference: caseView.reference })}
        actions={actions}
      />
      <ReportSheet caseId={caseView.id} isOpen={openSheet === 'report'} onClose={closeSheet} />
    </>
  );
}
