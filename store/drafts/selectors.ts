import type { DraftState } from './store';

interface DraftDeadline {
  caseId: string;
  deadlineDate: string;
}

/** Whether signing out would lose pages or answers. */
export function selectHasUnsentDrafts({ draftsById }: DraftState): boolean {
  return Object.keys(draftsById).length > 0;
}

/** A draft's deadline is newer than that of a stored case with the same id. */
export function listDraftDeadlines(draftsById: DraftState['draftsById']): DraftDeadline[] {
  return Object.values(draftsById).flatMap(({ id, deadlineDate }) =>
    deadlineDate ? [{ caseId: id, deadlineDate }] : [],
  );
}
