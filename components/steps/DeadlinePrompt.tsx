import type { CaseView } from '@/api/generated';
import { SelfFilingOffer } from '@/components/filing/SelfFilingOffer';
import { ReminderPrompt } from '@/components/reminders/ReminderPrompt';
import { isOwnerResponsible } from '@/lib/claimProgress';
import { useTodayStore } from '@/store';

interface DeadlinePromptProps {
  caseView: CaseView;
  /** Pass false for all but one of the cases on a screen. */
  hasReminderPrompt?: boolean;
}

/** What follows a case's countdown: the offer to file alone, and the question about reminders. */
export function DeadlinePrompt({ caseView, hasReminderPrompt = true }: DeadlinePromptProps) {
  const today = useTodayStore((state) => state.today);
  const hasRunningDeadline =
    isOwnerResponsible(caseView) && !caseView.claimFiledDate && caseView.deadlineDate > today;
  return (
    <>
      <SelfFilingOffer caseView={caseView} />
      {hasReminderPrompt && <ReminderPrompt hasRunningDeadline={hasRunningDeadline} />}
    </>
  );
}
