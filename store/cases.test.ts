import { waitFor } from '@testing-library/react-native';

import type { CaseView } from '@/api/generated';
import { FakeFailure } from '@/test/fakeServer';
import { buildCase } from '@/test/fixtures';
import { startTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;
const getCases = () => app.getAccountStores().cases.getState();
const getCaseIds = () => Object.keys(getCases().casesById);
const serveList = (items: CaseView[]) =>
  app.server.on('GET /cases', () => ({ items, nextCursor: null }));
const notFound = new FakeFailure(404, { code: 'not_found' });

describe('for an employee', () => {
  beforeEach(async () => {
    app = await startTestApp();
    await app.signIn();
    getCases().storeCase(buildCase({ id: 'a' }));
  });

  test('the list is loaded across pages', async () => {
    app.server.on('GET /cases', ({ query }) =>
      query.cursor
        ? { items: [buildCase({ id: 'b' })], nextCursor: null }
        : { items: [buildCase({ id: 'a' })], nextCursor: 'next' },
    );

    await getCases().loadCases();

    expect(getCaseIds()).toEqual(['a', 'b']);
  });

  test('a failed list request keeps the cached cases', async () => {
    await getCases().loadCases();

    expect(getCases().listError?.code).toBe('network');
    expect(getCaseIds()).toEqual(['a']);
  });

  test('resync drops a case that was deleted elsewhere', async () => {
    serveList([]);

    app.server.emit({ event: 'resync' });

    await waitFor(() => expect(getCaseIds()).toEqual([]));
  });

  test.each(['case:updated', 'case:accepted'] as const)('%s reloads the case', async (event) => {
    app.server.on('GET /cases/a', () => buildCase({ id: 'a', status: 'accepted' }));

    app.server.emit({ event, caseId: 'a' });

    await waitFor(() => expect(getCases().casesById.a?.status).toBe('accepted'));
  });

  test('case:deleted removes the case', () => {
    app.server.emit({ event: 'case:deleted', caseId: 'a' });

    expect(getCaseIds()).toEqual([]);
  });

  test('a language change reloads the cases in that language', async () => {
    app.server.on('GET /cases', ({ headers }) => ({
      items: [buildCase({ id: `in-${headers['Accept-Language']}` })],
      nextCursor: null,
    }));

    app.stores.settings.getState().setLanguage('de');

    await waitFor(() => expect(getCaseIds()).toEqual(['in-de']));
  });

  test('a response that predates a deletion does not bring the case back', async () => {
    app.server.on('GET /cases', () => {
      getCases().removeCase('a');
      serveList([]);
      return { items: [buildCase({ id: 'a' })], nextCursor: null };
    });

    await getCases().loadCases();

    expect(getCaseIds()).toEqual([]);
  });

  test('a burst of events causes two requests', async () => {
    app.server.on('GET /cases/a', () => buildCase({ id: 'a' }));

    for (let index = 0; index < 10; index++)
      app.server.emit({ event: 'case:updated', caseId: 'a' });
    await getCases().loadCase('a');

    expect(app.server.getRequests('GET /cases/a')).toHaveLength(2);
  });

  test('an event during a load is followed by another load', async () => {
    app.server.on('GET /cases/a', () => {
      app.server.on('GET /cases/a', () => buildCase({ id: 'a', status: 'analysed' }));
      app.server.emit({ event: 'case:updated', caseId: 'a' });
      return buildCase({ id: 'a', status: 'analysing' });
    });

    void getCases().loadCase('a');

    await waitFor(() => expect(getCases().casesById.a?.status).toBe('analysed'));
  });

  test('a 404 that predates the creation of a case does not remove it', async () => {
    app.server.on('GET /cases/b', () => {
      getCases().storeCase(buildCase({ id: 'b' }));
      app.server.on('GET /cases/b', () => buildCase({ id: 'b' }));
      return notFound;
    });

    await getCases().loadCase('b');

    expect(getCaseIds()).toContain('b');
  });

  test('a loaded list clears the error of a case that was opened offline', async () => {
    await getCases().loadCase('a');
    serveList([buildCase({ id: 'a' })]);

    await getCases().loadCases();

    expect(getCases().errorsByCaseId.a).toBeUndefined();
  });

  test('an update stores the returned case', async () => {
    app.server.on('PATCH /cases/a', ({ body }) => buildCase({ id: 'a', ...body }));

    await getCases().updateCase('a', { age: 41 });

    expect(getCases().casesById.a?.age).toBe(41);
  });

  test('a failed deletion keeps the case', async () => {
    await expect(getCases().deleteCase('a')).rejects.toMatchObject({ code: 'network' });

    expect(getCaseIds()).toEqual(['a']);
  });

  test('deleting an already deleted case succeeds', async () => {
    app.server.on('DELETE /cases/a', () => notFound);

    await getCases().deleteCase('a');

    expect(getCaseIds()).toEqual([]);
  });
});

describe('for a lawyer', () => {
  beforeEach(async () => {
    app = await startTestApp();
    await app.signIn({ role: 'lawyer' });
  });

  test('resync drops a case that the firm may no longer see', async () => {
    getCases().storeCase(buildCase({ id: 'a' }));
    app.server.on('GET /cases/a', () => notFound);

    app.server.emit({ event: 'resync' });

    await waitFor(() => expect(getCaseIds()).toEqual([]));
  });

  test('a restart keeps 20 cases', async () => {
    for (let index = 0; index < 21; index++)
      getCases().storeCase(buildCase({ id: `case-${index}` }));

    await app.restart();

    expect(getCaseIds()).toHaveLength(20);
    expect(getCaseIds()).not.toContain('case-0');
  });

  test('a restart keeps the typed text of an old case', async () => {
    for (let index = 0; index < 40; index++)
      getCases().storeCase(buildCase({ id: `case-${index}` }));
    app.getAccountStores().composer.getState().setText('case-0', 'Not sent yet');

    await app.restart();

    expect(app.getAccountStores().composer.getState().textsByCaseId).toEqual({
      'case-0': 'Not sent yet',
    });
  });

  test('a restart keeps an old case that was opened again', async () => {
    for (let index = 0; index < 21; index++)
      getCases().storeCase(buildCase({ id: `case-${index}` }));
    getCases().storeCase(buildCase({ id: 'case-0' }));

    await app.restart();

    expect(getCaseIds()).toContain('case-0');
  });
});
