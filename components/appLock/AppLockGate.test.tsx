import { screen } from 'expo-router/testing-library';

import { startAppWithCases } from '@/test/caseScreens';
import { renderSettingsScreens } from '@/test/settingsScreens';
import { pressButton } from '@/test/userActions';

/** Starts a locked app whose first prompt is cancelled. */
async function renderLockedApp(): Promise<void> {
  const app = await startAppWithCases([]);
  await app.getAccountStores().appLock.getState().setEnabled(true, 'prompt');
  await app.restart();
  jest.mocked(app.adapters.localAuthentication.authenticate).mockResolvedValueOnce(false);
  await renderSettingsScreens(app, '/settings');
}

test('a locked app hides its content, also from screen readers', async () => {
  await renderLockedApp();

  expect(screen.getByText('Dreiwochen is locked')).toBeVisible();
  expect(screen.queryByText('anna@example.com')).toBeNull();
});

test('a second attempt unlocks the app', async () => {
  await renderLockedApp();

  await pressButton('Unlock');

  expect(screen.getByText('anna@example.com')).toBeVisible();
});
