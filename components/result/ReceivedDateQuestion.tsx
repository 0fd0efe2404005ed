import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { openCorrection } from '@/components/case/routes';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import { WarningCard } from '@/components/ui';
import { useDateConfirmationStore } from '@/store';
import { selectAreDatesConfirmed } from '@/store/dateConfirmations';

/** Asks the owner about a received date that the letter's own date makes unlikely. */
export function ReceivedDateQuestion({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const canCorrect = useCanCorrect(caseView);
  const isConfirmed = useDateConfirmationStore((state) => selectAreDatesConfirmed(state, caseView));
  const confirmDates = useDateConfirmationStore((state) => state.confirmDates);
  const question = caseView.analysis?.receivedDateQuestion;
  if (!question || isConfirmed || !canCorrect) return null;

  return (
    <WarningCard
      title={t('result.dateQuestionTitle')}
      message={question}
      action={{
        label: t('result.correctDate'),
        onPress: () => openCorrection(caseView.id, 'received'),
      }}
      dismissAction={{ label: t('result.confirmDate'), onPress: () => confirmDates(caseView) }}
    />
  );
}
