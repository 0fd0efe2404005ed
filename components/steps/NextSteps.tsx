import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseStep, CaseView } from '@/api/generated';
import { ListGroup, ListRow, Section, Text } from '@/components/ui';
import { isCaseFinished } from '@/lib/cases';
import { useTodayStore } from '@/store';

import { CalendarRow } from './CalendarRow';
import { CaseStepSheet } from './CaseStepSheet';
import { ClaimRow } from './ClaimRow';
import { StepRow } from './StepRow';

const COMPACT_STEP_COUNT = 3;

interface NextStepsProps {
  caseView: CaseView;
  /** Shows the first open steps and the claim, and the rest after a press. */
  isCompact?: boolean;
  /** Names the case, on a screen that shows several. */
  hasCaseName?: boolean;
}

export function NextSteps({ caseView, isCompact = false, hasCaseName }: NextStepsProps) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const [openCode, setOpenCode] = useState<CaseStep['code'] | null>(null);
  const { id, nextSteps, deadlineDate, claimFiledDate } = caseView;
  if (isCaseFinished(caseView)) return null;

  const isAfterClaim = ({ date }: CaseStep) => date !== null && date > deadlineDate;
  const earlySteps = nextSteps.filter((step) => !isAfterClaim(step));
  const firstSteps = earlySteps.filter(({ isDone }) => !isDone).slice(0, COMPACT_STEP_COUNT);
  const hasCalendarRow = !claimFiledDate && deadlineDate >= today;
  const hiddenCount = nextSteps.length - firstSteps.length + Number(hasCalendarRow);
  // A single step takes no more room than the row that would reveal it.
  const isCollapsed = !isExpanded && hiddenCount > 1;
  const openStep = nextSteps.find(({ code }) => code === openCode);

  const renderStep = (step: CaseStep) => (
    <StepRow
      key={step.code}
      step={step}
      isPressing={step.date !== null && !isAfterClaim(step)}
      onPress={() => setOpenCode(step.code)}
    />
  );

  return (
    <Section title={t('steps.title')}>
      {hasCaseName && (
        <Text variant="small" color="textMuted">
          {t('steps.forCase', { name: caseView.employerName ?? t('caseScreen.untitled') })}
        </Text>
      )}
      <ListGroup>
        {(isCollapsed ? firstSteps : earlySteps).map(renderStep)}
        <ClaimRow caseView={caseView} />
        {!isCollapsed && hasCalendarRow && <CalendarRow caseId={id} deadlineDate={deadlineDate} />}
        {!isCollapsed && nextSteps.filter(isAfterClaim).map(renderStep)}
        {isCollapsed && (
          <ListRow
            title={t('steps.showMore', { count: hiddenCount })}
            titleColor="primary"
            isExpanded={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      {openStep && <CaseStepSheet caseId={id} step={openStep} onClose={() => setOpenCode(null)} />}
    </Section>
  );
}
