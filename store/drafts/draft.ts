import type { CasePage, CaseView } from '@/api/generated';
import { type Answers, type AnswerValues, EMPTY_ANSWER_VALUES } from '@/lib/answers';
import { IMAGE_EXTENSIONS, type ImageType } from '@/lib/images';

export const MAX_PAGE_COUNT = 6;

/** A file on the phone. Its `id` is the upload's id, so changed content needs a new one. */
export type LocalPage =
  | { kind: 'image'; id: string; mimeType: ImageType; width: number; height: number }
  | { kind: 'pdf'; id: string; name: string };

/** A page that the case already has on the server. */
type StoredPage = { kind: 'stored' } & Pick<CasePage, 'id' | 'problem'>;

export type DraftPage = LocalPage | StoredPage;

export interface Submission {
  kind: 'submitted';
  /** Sent with every attempt, so that the server starts the analysis once. */
  requestId: string;
  answers: Answers | null;
}

interface Refusal {
  kind: 'refused';
  code: string;
  /** The page whose upload was refused. */
  pageId?: string;
  fieldErrors: Record<string, string>;
}

export interface Draft {
  /** The id of the case that the draft creates or changes. */
  id: string;
  pages: DraftPage[];
  /** The form as typed. Null in a rescan, which leaves the answers on the server as they are. */
  values: AnswerValues | null;
  /** Null in a rescan, and while `values` has no valid received date. */
  deadlineDate: string | null;
  /** Set before the first request, whose response may be lost. */
  mayExistOnServer: boolean;
  /** The `requestId` of the last submission whose answers the server has confirmed. */
  answeredRequestId?: string;
  status: { kind: 'editing' } | Submission | Refusal;
}

/** Returns an empty draft, or the rescan of `storedCase`. */
export function createDraft(id: string, storedCase: CaseView | undefined): Draft {
  return {
    id,
    pages:
      storedCase?.pages.map((page) => ({ kind: 'stored', id: page.id, problem: page.problem })) ??
      [],
    values: storedCase ? null : EMPTY_ANSWER_VALUES,
    deadlineDate: null,
    mayExistOnServer: storedCase !== undefined,
    status: { kind: 'editing' },
  };
}

export function getDraftDirectory(accountDirectory: string, draftId: string): string {
  return `${accountDirectory}/drafts/${draftId}`;
}

export function getPageFilePath(
  accountDirectory: string,
  draftId: string,
  page: LocalPage,
): string {
  const extension = page.kind === 'pdf' ? 'pdf' : IMAGE_EXTENSIONS[page.mimeType];
  return `${getDraftDirectory(accountDirectory, draftId)}/${page.id}.${extension}`;
}

/** Returns null if the draft has no deadline yet or it has passed. */
export function getRunningDeadlineDate({ deadlineDate }: Draft, today: string): string | null {
  return deadlineDate !== null && deadlineDate >= today ? deadlineDate : null;
}
