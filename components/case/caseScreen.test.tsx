import { act, screen } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import { buildAnalysedCase, buildHandover } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { FakeFailure } from '@/test/fakeServer';
import { pressButton } from '@/test/userActions';

async function openCaseScreen(overrides: Partial<CaseView> = {}) {
  const app = await startAppWithCases([buildAnalysedCase(overrides)]);
  return { ...app, view: await renderCaseScreens(app, '/cases/case-1') };
}

test('an unknown case is named as missing', async () => {
  const app = await startAppWithCases([]);
  app.server.on('GET /cases/case-9', () => new FakeFailure(404));

  await renderCaseScreens(app, '/cases/case-9');

  expect(screen.getByRole('heading', { name: 'This case no longer exists' })).toBeVisible();
});

test('an unreachable server is not taken for a missing case', async () => {
  await renderCaseScreens(await startAppWithCases([]), '/cases/case-9');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.queryByText('This case no longer exists')).toBeNull();
});

test('a case that is deleted on another phone disappears', async () => {
  const { server } = await openCaseScreen();

  await act(async () => server.emit({ event: 'case:deleted', caseId: 'case-1' }));

  expect(screen.getByRole('heading', { name: 'This case no longer exists' })).toBeVisible();
});

test('deleting asks first and says what the firm sees', async () => {
  const handover = buildHandover({ firmName: 'Kanzlei Nord' });
  const { server } = await openCaseScreen({ status: 'accepted', handover });

  await pressButton('Delete case');

  expect(screen.getByText(/Kanzlei Nord will see only that you deleted the case/)).toBeVisible();
  expect(server.getRequests('DELETE /cases/case-1')).toEqual([]);
});

test('a confirmed deletion returns to Home without the case', async () => {
  const { server } = await openCaseScreen();
  server.on('DELETE /cases/case-1', () => '');

  await pressButton('Delete case');
  await pressButton('Delete for good');

  expect(screen.getByRole('heading', { name: 'No dismissal recorded yet' })).toBeVisible();
});

test('a failed deletion is shown and keeps the case', async () => {
  const { getAccountStores } = await openCaseScreen();

  await pressButton('Delete case');
  await pressButton('Delete for good');

  expect(screen.getByRole('alert')).toHaveTextContent(/reach the server/);
  expect(getAccountStores().cases.getState().casesById).toHaveProperty('case-1');
});
