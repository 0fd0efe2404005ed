import { ApiError, toApiError } from '@/api/errors';
import * as sdk from '@/api/generated';
import type { PageInfo } from '@/api/generated';
import { createUploadOptions } from '@/api/upload';
import { i18n } from '@/locales';

import type { AccountScope } from '../accountScope';
import {
  type Draft,
  type DraftPage,
  getPageFilePath,
  type LocalPage,
  MAX_PAGE_COUNT,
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

export interface UploadOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

/** A PDF is one page of the draft and several on the server. */
function isServerPageOf(page: DraftPage, serverPage: PageInfo): boolean {
  return page.id === (page.kind === 'stored' ? serverPage.id : serverPage.uploadId);
}

/** The two ways to bring the pages of `draft` to a case that has `initialPages`. */
export function createPageTransfer(
  { api, adapters, directory }: AccountScope,
  draft: Draft,
  initialPages: PageInfo[],
  { signal, onProgress }: UploadOptions,
) {
  const request = { client: api.client, signal, path: { case_id: draft.id } };
  let serverPages = initialPages;

  const listServerPages = (page: DraftPage) =>
    serverPages.filter((serverPage) => isServerPageOf(page, serverPage));
  const listMissingPages = () =>
    draft.pages
      .filter((page) => page.kind !== 'stored')
      .filter((page) => listServerPages(page).length === 0);
  const reportProgress = (fileFraction: number) =>
    onProgress(1 - (listMissingPages().length - fileFraction) / draft.pages.length);

  async function readPageFile(page: LocalPage): Promise<Blob> {
    const path = getPageFilePath(directory, draft.id, page);
    const pageNumber = draft.pages.indexOf(page) + 1;
    const { name, mimeType } =
      page.kind === 'pdf'
        ? { name: page.name, mimeType: 'application/pdf' }
        : { name: i18n.t('drafts.attachmentName', { pageNumber }), mimeType: page.mimeType };
    try {
      const uri = await adapters.files.resolveFileUri(path);
      return await adapters.files.createFilePart({ uri, name, mimeType });
    } catch (cause) {
      throw new ApiError('page_file_missing', `No readable file at path ${path}`, { cause });
    }
  }

  async function sendFile<Result>(
    page: LocalPage,
    upload: (body: { id: string; file: Blob }) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await upload({ id: page.id, file: await readPageFile(page) });
    } catch (error) {
      throw new PageUploadError(page.id, toApiError(error));
    }
  }

  async function uploadPage(page: LocalPage): Promise<void> {
    const options = { ...request, ...createUploadOptions(reportProgress) };
    const { data } = await sendFile(page, (body) => sdk.uploadPage({ ...options, body }));
    serverPages = [...serverPages, ...data];
    reportProgress(0);
  }

  async function deletePages(pages: PageInfo[]): Promise<void> {
    for (const { id } of pages) {
      await sdk.deletePage({ ...request, path: { ...request.path, page_id: id } });
    }
    serverPages = serverPages.filter((serverPage) => !pages.includes(serverPage));
  }

  /** The server keeps as many pages of a PDF as fit, and more may fit after a deletion. */
  async function deleteTruncatedPdfs(): Promise<void> {
    const pdfPages = draft.pages.filter(({ kind }) => kind === 'pdf').flatMap(listServerPages);
    if (pdfPages.length === 0 || serverPages.length === MAX_PAGE_COUNT) return;
    if ((await sdk.getCase(request)).data.omittedPageCount > 0) await deletePages(pdfPages);
  }

  return {
    /** Makes the case's pages equal to the draft's. */
    async replacePages(): Promise<void> {
      // Uploads precede deletions while there is room, so that a failed one costs the case no page.
      for (const page of listMissingPages()) {
        if (serverPages.length < MAX_PAGE_COUNT) await uploadPage(page);
      }
      const keptPages = draft.pages.flatMap(listServerPages);
      await deletePages(serverPages.filter((serverPage) => !keptPages.includes(serverPage)));
      await deleteTruncatedPdfs();
      for (const page of listMissingPages()) await uploadPage(page);

      const pageIds = draft.pages.flatMap(listServerPages).map(({ id }) => id);
      await sdk.reorderPages({ ...request, body: { pageIds } });
    },

    /** Adds the pages that the case lacks to its documents. */
    async attachPages(): Promise<void> {
      const options = { ...request, ...createUploadOptions() };
      for (const page of listMissingPages()) {
        await sendFile(page, (body) => sdk.uploadAttachment({ ...options, body }));
      }
    },
  };
}
