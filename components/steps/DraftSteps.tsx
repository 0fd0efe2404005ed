import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftClaimSheet } from '@/components/filing/DraftClaimSheet';
import { ReminderPrompt } from '@/components/reminders/ReminderPrompt';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { useTodayStore } from '@/store';
import { type Draft, getRunningDeadlineDate } from '@/store/drafts/draft';

import { CalendarRow } from './CalendarRow';
import type { StepContent } from './stepDisplay';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

const UNIVERSAL_STEP_CODES = ['job_seeker_registration', 'sign_nothing'] as const;

/** The steps that hold for everyone. Their texts are in the app, since a draft may be offline. */
export function DraftSteps({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const [openStep, setOpenStep] = useState<StepContent | null>(null);
  const [isClaimOpen, setIsClaimOpen] = useState(false);
  const deadlineDate = getRunningDeadlineDate(draft, today);
  const steps = UNIVERSAL_STEP_CODES.map((code) => ({
    ...t(`steps.universal.${code}`, { returnObjects: true }),
    code,
    date: null,
    isDone: false,
  }));

  return (
    <>
      {deadlineDate && <ReminderPrompt deadlineDate={deadlineDate} />}
      <Section title={t('steps.title')}>
        <ListGroup>
          {steps.map((step) => (
            <StepRow
              key={step.code}
              step={step}
              isPressing={step.code === 'job_seeker_registration'}
              onPress={() => setOpenStep(step)}
            />
          ))}
          <ListRow
            icon="file-text"
            tone="issue"
            title={t('filing.fileYourself')}
            subtitle={t('steps.claim.withoutCheck')}
            onPress={() => setIsClaimOpen(true)}
          />
          {deadlineDate && <CalendarRow caseId={draft.id} deadlineDate={deadlineDate} />}
        </ListGroup>
        {openStep && <StepSheet step={openStep} onClose={() => setOpenStep(null)} />}
        <DraftClaimSheet draft={draft} isOpen={isClaimOpen} onClose={() => setIsClaimOpen(false)} />
      </Section>
    </>
  );
}
