import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { CaseBanner } from '@/components/case/CaseBanner';
import { openCase } from '@/components/case/routes';
import { Notice, Paragraphs, Text, TitledCard } from '@/components/ui';
import { isCaseFinished } from '@/lib/cases';
import { countDaysLeft, getDeadlineStatus } from '@/lib/deadline';
import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useTodayStore } from '@/store';

import { listNotes } from './notes';

/** The deadline and the notes about it. A finished case names the date without an alarm. */
export function ResultDeadline({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const { analysis, claimFiledDate, deadlineDate } = caseView;
  const successorCaseId = caseView.handover?.successorCaseId;

  if (successorCaseId) {
    return (
      <Notice
        icon="archive"
        message={t('result.continuedElsewhere')}
        action={{ label: t('result.openSuccessor'), onPress: () => openCase(successorCaseId) }}
      />
    );
  }
  if (isCaseFinished(caseView) && !claimFiledDate) {
    const date = formatDate(deadlineDate, language, 'longWithWeekday');
    return (
      <Notice
        icon="calendar"
        title={t('result.finishedDeadline', { date })}
        message={t('result.finishedMessage')}
      />
    );
  }

  const status = getDeadlineStatus(countDaysLeft(deadlineDate, today));
  const footer = !claimFiledDate && status !== 'passed' && (
    <Text variant="small" color={status === 'open' ? 'onBannerMuted' : 'onBanner'}>
      {t('result.deadlineKeepsRunning')}
    </Text>
  );
  return (
    <>
      <CaseBanner caseView={caseView} footer={footer} />
      {analysis &&
        listNotes(analysis, 'deadline').map((note) =>
          note.code === 'late_admission' ? (
            <TitledCard
              key={note.code}
              icon="life-buoy"
              tone="issue"
              title={t('result.lateAdmission')}
            >
              <Paragraphs>{note.text}</Paragraphs>
            </TitledCard>
          ) : (
            <Notice key={note.code} tone="issue" message={note.text} />
          ),
        )}
    </>
  );
}
