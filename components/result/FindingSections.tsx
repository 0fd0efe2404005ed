import { useTranslation } from 'react-i18next';

import type { CaseAnalysis } from '@/api/generated';
import { Notice, Section } from '@/components/ui';

import { FindingList } from './FindingList';

interface FindingSectionProps {
  caseId: string;
  analysis: CaseAnalysis;
}

export function AttackPointSection({
  caseId,
  analysis,
  title,
}: FindingSectionProps & { title: string }) {
  const { t } = useTranslation();
  if (analysis.attackPoints.length === 0) {
    return analysis.checks.length > 0 ? (
      <Notice title={t('result.noAttackPointsTitle')} message={t('result.noAttackPointsMessage')} />
    ) : null;
  }
  return (
    <Section title={title}>
      <FindingList caseId={caseId} analysis={analysis} findings={analysis.attackPoints} />
    </Section>
  );
}

export function CheckSection({ caseId, analysis }: FindingSectionProps) {
  const { t } = useTranslation();
  if (analysis.checks.length === 0) return null;
  return (
    <Section title={t('result.checks')}>
      <FindingList caseId={caseId} analysis={analysis} findings={analysis.checks} />
    </Section>
  );
}
