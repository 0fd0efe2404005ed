import { ApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { CaseView, PageInfo } from '@/api/generated';
import { createUploadOptions } from '@/api/upload';
import type { Answers } from '@/lib/answers';

import type { AccountScope } from '../accountScope';
import {
  type Draft,
  type DraftPage,
  getPageFilePath,
  type LocalPage,
  type Submission,
} from './draft';

/** The failure of one page's upload. */
export class PageUploadError extends ApiError {
  constructor(
    readonly pageId: string,
    cause: ApiError,
  ) {
    super(cause.code, cause.message, { status: cause.status, cause });
  }
}

interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

/** A PDF is one page of the draft and several on the server. */
function isServerPageOf(page: DraftPage, serverPage: PageInfo): boolean {
  return page.id === (page.kind === 'stored' ? serverPage.id : serverPage.uploadId);
}

/** Creates the case of `draft`, or replaces its answers. */
export async function sendAnswers(
  { client }: AccountScope['api'],
  { id, mayExistOnServer }: Draft,
  answers: Answers,
  signal?: AbortSignal,
): Promise<CaseView> {
  const { data } = await sdk.createCase({ client, signal, body: { ...answers, id } });
  // A repeated creation keeps the answers of the first one.
  if (!mayExistOnServer) return data;
  return (await sdk.updateCase({ client, signal, path: { case_id: id }, body: answers })).data;
}

/**
 * Makes the server's case equal to `draft` and starts its analysis. Every request is idempotent
 * and is derived from the server's current state, so an attempt can fail at any point and be repeated.
 */
export async function uploadDraft(
  { api, adapters, directory }: AccountScope,
  draft: Draft,
  { requestId, answers }: Submission,
  { signal, onProgress }: UploadOptions,
): Promise<CaseView> {
  const { client } = api;
  const request = { client, signal, path: { case_id: draft.id } };

  async function readPageFile(page: LocalPage): Promise<Blob> {
    const path = getPageFilePath(directory, draft.id, page);
    try {
      const uri = await adapters.files.resolveFileUri(path);
      const mimeType = page.kind === 'pdf' ? 'application/pdf' : page.mimeType;
      return await adapters.files.createFilePart({ uri, name: page.id, mimeType });
    } catch (cause) {
      throw new ApiError('page_file_missing', `No readable file at path ${path}`, { cause });
    }
  }

  async function uploadPage(page: LocalPage, index: number): Promise<PageInfo[]> {
    const reportProgress = (fraction: number) =>
      onProgress((index + fraction) / draft.pages.length);
    try {
      const body = { id: page.id, file: await readPageFile(page) };
      return (await sdk.uploadPage({ ...request, ...createUploadOptions(reportProgress), body }))
        .data;
    } catch (error) {
      throw new PageUploadError(page.id, toApiError(error));
    }
  }

  async function sendPages(serverPages: PageInfo[]): Promise<void> {
    // Dropped pages go first, because they count towards the page limit.
    for (const serverPage of serverPages) {
      if (draft.pages.some((page) => isServerPageOf(page, serverPage))) continue;
      await sdk.deletePage({ ...request, path: { ...request.path, page_id: serverPage.id } });
    }

    const pageIds: string[] = [];
    for (const [index, page] of draft.pages.entries()) {
      const matches = serverPages.filter((serverPage) => isServerPageOf(page, serverPage));
      const isMissing = matches.length === 0 && page.kind !== 'stored';
      const uploadedPages = isMissing ? await uploadPage(page, index) : matches;
      pageIds.push(...uploadedPages.map(({ id }) => id));
      onProgress((index + 1) / draft.pages.length);
    }
    await sdk.reorderPages({ ...request, body: { pageIds } });
  }

  const storedCase = answers
    ? await sendAnswers(api, draft, answers, signal)
    : (await sdk.getCase(request)).data;
  try {
    await sendPages(storedCase.pages);
    return (await sdk.analyseCase({ ...request, body: { requestId } })).data;
  } catch (error) {
    // An earlier submission is still being analysed. The case can be changed once that has ended.
    if (storedCase.status === 'analysing' && toApiError(error).code === 'invalid_state') {
      throw new ApiError('analysis_running', `Case ${draft.id} is being analysed`, {
        cause: error,
      });
    }
    throw error;
  }
}
