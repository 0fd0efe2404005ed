import { z } from 'zod';

import { type CaseProgress, isCaseFinished } from './cases';
import { countDaysLeft, getDeadlineStatus } from './deadline';
import { parseDate } from './fieldSchemas';

export interface ClaimProgress extends CaseProgress {
  status: string;
  handover: (CaseProgress['handover'] & { isSelfFilingUrged: boolean }) | null;
}

export type SelfFilingReason = 'passed' | 'lastDay' | 'fewDaysLeft' | 'noFirm';

const REASONS_BY_STATUS = {
  open: null,
  urgent: 'fewDaysLeft',
  last_day: 'lastDay',
  passed: 'passed',
} as const;

/** Whether the case is open and no firm holds it, which includes a case closed with `no_mandate`. */
export function isOwnerResponsible(progress: ClaimProgress): boolean {
  return progress.status !== 'accepted' && !isCaseFinished(progress);
}

/** Returns why the deadline alone is a reason to file now, or null if it is far enough away. */
export function getDeadlineFilingReason(
  deadlineDate: string,
  today: string,
): SelfFilingReason | null {
  return REASONS_BY_STATUS[getDeadlineStatus(countDaysLeft(deadlineDate, today))];
}

/** Returns why the owner should file the claim alone now, or null if nothing presses. */
export function getSelfFilingReason(
  progress: ClaimProgress,
  today: string,
): SelfFilingReason | null {
  if (progress.claimFiledDate || !isOwnerResponsible(progress)) return null;
  const poolReason = progress.handover?.isSelfFilingUrged ? 'noFirm' : null;
  return getDeadlineFilingReason(progress.deadlineDate, today) ?? poolReason;
}

/** The form for the day on which the claim arrived at the court. Its messages are error codes. */
export function createClaimFilingSchema(receivedDate: string, today: string) {
  const filedDate = z
    .string()
    .transform((text, context) => parseDate(text, { today, maximumDate: today }, context))
    .refine((date) => date >= receivedDate, 'before_receipt');
  return z.object({ filedDate });
}
