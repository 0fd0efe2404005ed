import type { CaseView } from '@/api/generated';
import { isOwnerResponsible } from '@/lib/claimProgress';
import { useTodayStore } from '@/store';

import { ReminderPrompt } from './ReminderPrompt';

/** Asks about reminders while the owner still has to keep the case's deadline. */
export function CaseReminderPrompt({ caseView }: { caseView: CaseView }) {
  const today = useTodayStore((state) => state.today);
  const hasRunningDeadline =
    isOwnerResponsible(caseView) && !caseView.claimFiledDate && caseView.deadlineDate > today;
  return <ReminderPrompt hasRunningDeadline={hasRunningDeadline} />;
}
