import { parseISO, setHours } from 'date-fns';

import { i18n, type Language } from '@/locales';

import type { Reminder } from './adapters/types';
import { addCalendarDays } from './calendarDate';
import { isCaseFinished } from './cases';
import { type ClaimProgress, isOwnerResponsible } from './claimProgress';
import { formatDate } from './format';

const REMINDER_HOUR = 9;
const EARLY_FILING_DAYS_LEFT = [14, 7, 3];

/** iOS discards pending notifications beyond this count. */
export const MAX_REMINDER_COUNT = 64;

interface RemindedCase extends ClaimProgress {
  id: string;
  nextSteps: { date: string | null; isDone: boolean }[];
}

/** Holds dates only, so that nothing personal can reach the lock screen. */
export interface CaseDeadlines {
  caseId: string;
  /** Null while a firm holds the case, and once the claim is at the court. */
  deadlineDate: string | null;
  stepDates: string[];
}

/** A step that is due within the filing period is a short one. */
function listShortStepDates({ nextSteps, deadlineDate }: RemindedCase): string[] {
  const dates = nextSteps.flatMap(({ date, isDone }) =>
    date && date <= deadlineDate && !isDone ? [date] : [],
  );
  return [...new Set(dates)];
}

/** Returns the dates that the owner has to keep. A draft replaces the stored case of the same id. */
export function listCaseDeadlines(
  cases: RemindedCase[],
  drafts: { caseId: string; deadlineDate: string }[],
): CaseDeadlines[] {
  const handedOverIds = cases.filter(({ handover }) => handover).map(({ id }) => id);
  const openDrafts = drafts.filter(({ caseId }) => !handedOverIds.includes(caseId));
  const storedDeadlines = cases
    .filter((item) => !isCaseFinished(item))
    .filter(({ id }) => !openDrafts.some(({ caseId }) => caseId === id))
    .map((item) => ({
      caseId: item.id,
      deadlineDate: isOwnerResponsible(item) && !item.claimFiledDate ? item.deadlineDate : null,
      stepDates: listShortStepDates(item),
    }));
  return [...storedDeadlines, ...openDrafts.map((draft) => ({ ...draft, stepDates: [] }))];
}

function getTriggerTime(date: string, daysLeft: number): Date {
  return setHours(parseISO(addCalendarDays(date, -daysLeft)), REMINDER_HOUR);
}

/** The final reminder comes on the day before `date` or, once that time has passed, on `date`. */
function getFinalDaysLeft(date: string, now: Date): number {
  return getTriggerTime(date, 1) > now ? 1 : 0;
}

function planCaseReminders(deadlines: CaseDeadlines, language: Language, now: Date): Reminder[] {
  const { caseId, deadlineDate, stepDates } = deadlines;
  const t = i18n.getFixedT(language);
  const href = `/cases/${caseId}`;

  const filingReminders = deadlineDate
    ? [...EARLY_FILING_DAYS_LEFT, getFinalDaysLeft(deadlineDate, now)].map((daysLeft) => ({
        id: `${caseId}/filing/${daysLeft}`,
        triggerAt: getTriggerTime(deadlineDate, daysLeft),
        title:
          daysLeft === 0
            ? t('reminders.lastDayTitle')
            : t('reminders.filingTitle', { count: daysLeft }),
        body: t('reminders.filingBody', {
          date: formatDate(deadlineDate, language, 'longWithWeekday'),
        }),
        href,
      }))
    : [];
  const stepReminders = stepDates.map((date) => ({
    id: `${caseId}/step/${date}`,
    triggerAt: getTriggerTime(date, getFinalDaysLeft(date, now)),
    title: t('reminders.stepTitle'),
    body: t('reminders.stepBody', { date: formatDate(date, language, 'longWithWeekday') }),
    href,
  }));
  return [...filingReminders, ...stepReminders];
}

/** Returns the reminders after `now`, soonest first, each at 09:00 in the device's time zone. */
export function planReminders(
  deadlines: CaseDeadlines[],
  language: Language,
  now: Date,
): Reminder[] {
  return deadlines
    .flatMap((item) => planCaseReminders(item, language, now))
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
