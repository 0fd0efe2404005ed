import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCase } from '@/components/case/routes';
import { openFiling } from '@/components/filing/routes';
import { HandoverSheet } from '@/components/handover/HandoverSheet';
import { ActionSheet, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { canHandOver } from '@/lib/handover';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

/** The step that keeps the filing deadline, by who is to take it. */
export function ClaimRow({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const { id, status, claimFiledDate, deadlineDate } = caseView;

  if (claimFiledDate) {
    return (
      <ListRow
        icon="check"
        tone="primary"
        title={t('filing.kinds.claim')}
        subtitle={t('steps.claim.filed', { date: formatDate(claimFiledDate, language) })}
        onPress={() => openFiling(id)}
      />
    );
  }
  if (status === 'accepted') {
    return (
      <ListRow
        icon="message-circle"
        tone="issue"
        title={t('steps.claim.askFirm')}
        subtitle={t('steps.claim.askFirmHint')}
        onPress={() => openCase(id, 'chat')}
      />
    );
  }
  if (canHandOver(caseView)) return <HandoverChoiceRow caseView={caseView} />;
  const topic = deadlineDate < today ? 'fileLate' : 'keepDeadline';
  return (
    <ListRow
      icon="file-text"
      tone="issue"
      title={t(`steps.claim.${topic}`)}
      subtitle={t(`steps.claim.${topic}Hint`)}
      onPress={() => openFiling(id)}
    />
  );
}

function HandoverChoiceRow({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'choice' | 'handover' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListRow
        icon="briefcase"
        tone="issue"
        title={t('steps.claim.handOver')}
        subtitle={t('steps.claim.orFileYourself')}
        onPress={() => setOpenSheet('choice')}
      />
      <ActionSheet
        title={t('steps.claim.choiceTitle')}
        isOpen={openSheet === 'choice'}
        onClose={closeSheet}
        actions={[
          {
            label: t('handover.title'),
            description: t('steps.claim.handOverHint'),
            icon: 'briefcase',
            onPress: () => setOpenSheet('handover'),
          },
          {
            label: t('filing.fileYourself'),
            description: t('filing.templateAndInstructions'),
            icon: 'file-text',
            onPress: () => openFiling(caseView.id),
          },
        ]}
      />
      <HandoverSheet caseView={caseView} isOpen={openSheet === 'handover'} onClose={closeSheet} />
    </>
  );
}
