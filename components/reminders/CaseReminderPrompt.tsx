import type { CaseView } from '@/api/generated';
import { isOwnerResponsible } from '@/lib/claimProgress';

import { ReminderPrompt } from './ReminderPrompt';

/** Asks about reminders while the owner still has to keep the case's deadline. */
export function CaseReminderPrompt({ caseView }: { caseView: CaseView }) {
  if (!isOwnerResponsible(caseView) || caseView.claimFiledDate) return null;
  return <ReminderPrompt deadlineDate={caseView.deadlineDate} />;
}
