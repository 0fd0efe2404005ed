import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPrompt } from '@/components/reminders/ReminderPrompt';
import { ListGroup, Section } from '@/components/ui';
import { useTodayStore } from '@/store';

import { CalendarRow } from './CalendarRow';
import type { StepContent } from './stepDisplay';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

const UNIVERSAL_STEP_CODES = ['job_seeker_registration', 'sign_nothing'] as const;

/** The steps that hold for everyone. Their texts are in the app, since a draft may be offline. */
export function DraftSteps({ deadlineDate }: { deadlineDate: string | null }) {
  const { t } = useTranslation();
  const today = useTodayStore((state) => state.today);
  const [openStep, setOpenStep] = useState<StepContent | null>(null);
  const hasRunningDeadline = deadlineDate !== null && deadlineDate >= today;
  const steps = UNIVERSAL_STEP_CODES.map((code) => ({
    ...t(`steps.universal.${code}`, { returnObjects: true }),
    code,
    date: null,
    isDone: false,
  }));

  return (
    <>
      <ReminderPrompt hasRunningDeadline={hasRunningDeadline} />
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
          {hasRunningDeadline && <CalendarRow deadlineDate={deadlineDate} />}
        </ListGroup>
        {openStep && <StepSheet step={openStep} onClose={() => setOpenStep(null)} />}
      </Section>
    </>
  );
}
