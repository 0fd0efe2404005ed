import { useTranslation } from 'react-i18next';

import type { CaseAnalysis } from '@/api/generated';
import { Notice } from '@/components/ui';

interface UnreadFactsNoticeProps {
  analysis: CaseAnalysis;
  onReview?: () => void;
}

/** The server reads end date, reason and works council only from what it takes for a dismissal. */
export function UnreadFactsNotice({ analysis, onReview }: UnreadFactsNoticeProps) {
  const { t } = useTranslation();
  const { facts, readFacts } = analysis;
  if (facts.documentKind !== 'dismissal' || readFacts.documentKind === 'dismissal') return null;
  return (
    <Notice
      tone="unclear"
      message={t('facts.unreadFacts')}
      action={onReview && { label: t('caseScreen.reviewDetails'), onPress: onReview }}
    />
  );
}
