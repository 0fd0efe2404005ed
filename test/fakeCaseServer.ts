import { AxiosError } from 'axios';

import type { CasePage, CaseView } from '@/api/generated';

import { FakeFailure, type FakeRequest } from './fakeServer';
import { buildCase } from './fixtures';
import type { TestApp } from './testApp';

const PDF_PAGE_COUNT = 2;
const MAX_PAGE_COUNT = 6;

export function buildPage(overrides: Partial<CasePage> = {}): CasePage {
  const { id = 'page-1' } = overrides;
  const createdAt = '2025-03-10T08:00:00Z';
  return {
    id,
    uploadId: id,
    width: 1200,
    height: 1600,
    createdAt,
    rotation: 0,
    problem: null,
    ...overrides,
  };
}

/** Serves `case-1` with the idempotency of the real routes. Every PDF has two pages. */
export function serveCase({ server }: TestApp, initialCase?: CaseView) {
  const state = {
    storedCase: initialCase,
    attachmentIds: [] as string[],
    startedRequestIds: [] as string[],
    /** The next request to one of these routes takes effect, but its response is lost. */
    lostResponseRoutes: new Set<string>(),
  };

  function registerRoute(route: string, handler: (request: FakeRequest) => unknown) {
    server.on(route, (request) => {
      const response = handler(request);
      if (state.lostResponseRoutes.delete(route)) throw new AxiosError('Network Error');
      return response;
    });
  }

  function changeCase(changes: Partial<CaseView>): CaseView {
    state.storedCase = buildCase({ ...state.storedCase, ...changes });
    return state.storedCase;
  }

  const getPages = () => state.storedCase?.pages ?? [];

  function handlePageDeletion({ id }: CasePage) {
    registerRoute(`DELETE /cases/case-1/pages/${id}`, () =>
      state.storedCase?.status === 'analysing'
        ? new FakeFailure(409, { code: 'invalid_state' })
        : changeCase({ pages: getPages().filter((page) => page.id !== id) }),
    );
  }

  getPages().forEach(handlePageDeletion);
  registerRoute('GET /cases', () => ({ items: state.storedCase ? [state.storedCase] : [] }));
  registerRoute('POST /cases', ({ body }) => state.storedCase ?? changeCase(body));
  registerRoute('GET /cases/case-1', () => state.storedCase ?? new FakeFailure(404));
  registerRoute('PATCH /cases/case-1', ({ body }) => changeCase(body));
  registerRoute('DELETE /cases/case-1', () => void (state.storedCase = undefined));
  registerRoute('POST /cases/case-1/pages', ({ body }) => {
    const uploadId = body.get('id');
    const filePageCount = body.get('file').type === 'application/pdf' ? PDF_PAGE_COUNT : 1;
    const length = Math.min(filePageCount, MAX_PAGE_COUNT - getPages().length);
    if (length === 0) return new FakeFailure(409, { code: 'page_limit_reached' });
    const newPages = Array.from({ length }, (_, index) =>
      buildPage({ id: index === 0 ? uploadId : `${uploadId}-${index}`, uploadId }),
    );
    newPages.forEach(handlePageDeletion);
    changeCase({ pages: [...getPages(), ...newPages], omittedPageCount: filePageCount - length });
    return newPages;
  });
  registerRoute('POST /cases/case-1/attachments', ({ body }) => {
    state.attachmentIds.push(body.get('id'));
    return { id: body.get('id') };
  });
  registerRoute('PUT /cases/case-1/page-order', ({ body }) =>
    changeCase({
      pages: body.pageIds.map((id: string) => getPages().find((page) => page.id === id)),
    }),
  );
  registerRoute('POST /cases/case-1/analyse', ({ body }) => {
    if (state.startedRequestIds.includes(body.requestId)) return state.storedCase;
    state.startedRequestIds.push(body.requestId);
    const analysisRequestedAt = new Date().toISOString();
    return changeCase({ status: 'analysing', analysisStage: 'queued', analysisRequestedAt });
  });

  return Object.assign(state, { changeCase, listPageIds: () => getPages().map(({ id }) => id) });
}
