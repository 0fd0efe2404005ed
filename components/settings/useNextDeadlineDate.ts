import { isDeadlineRunning } from '@/lib/cases';
import { useCaseStore, useDraftStore, useTodayStore } from '@/store';
import { listDraftDeadlines } from '@/store/drafts/selectors';

/** Returns the soonest filing deadline that is still running, of all cases and drafts. */
export function useNextDeadlineDate(): string | undefined {
  const today = useTodayStore((state) => state.today);
  const casesById = useCaseStore((state) => state.casesById);
  const draftsById = useDraftStore((state) => state.draftsById);

  const runningCases = Object.values(casesById).filter((item) => isDeadlineRunning(item, today));
  return [...runningCases, ...listDraftDeadlines(draftsById)]
    .map(({ deadlineDate }) => deadlineDate)
    .filter((deadlineDate) => deadlineDate >= today)
    .sort()[0];
}
