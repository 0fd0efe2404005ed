import { countDaysLeft } from './deadline';

export interface CaseProgress {
  deadlineDate: string;
  claimFiledDate: string | null;
  handover: { outcome: string | null; successorCaseId: string | null } | null;
}

/** Whether the case needs no more action. After `no_mandate` the deadline is still the owner's to keep. */
export function isCaseFinished({ handover }: CaseProgress): boolean {
  if (!handover) return false;
  const isMandateEnded = handover.outcome !== null && handover.outcome !== 'no_mandate';
  return isMandateEnded || handover.successorCaseId !== null;
}

/** Whether a claim can still be filed in time, and none has been. */
export function isDeadlineRunning(progress: CaseProgress, today: string): boolean {
  return !progress.claimFiledDate && !isCaseFinished(progress) && progress.deadlineDate >= today;
}

function getUrgencyRank({ claimFiledDate, deadlineDate }: CaseProgress, today: string): number {
  if (claimFiledDate) return 2;
  return deadlineDate < today ? 1 : 0;
}

/** Orders running deadlines first, then passed ones, then filed claims; each nearest to `today` first. */
export function sortCasesByUrgency<Case extends CaseProgress>(
  cases: Case[],
  today: string,
): Case[] {
  const getDistance = ({ deadlineDate }: Case) => Math.abs(countDaysLeft(deadlineDate, today));
  return [...cases].sort(
    (first, second) =>
      getUrgencyRank(first, today) - getUrgencyRank(second, today) ||
      getDistance(first) - getDistance(second),
  );
}
