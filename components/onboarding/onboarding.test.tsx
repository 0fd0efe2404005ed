import { renderRouter, screen, waitFor } from 'expo-router/testing-library';

import OnboardingScreen from '@/app/onboarding';
import { buildAccount } from '@/test/fixtures';
import { startTestApp } from '@/test/testApp';
import { pressButton, pressControl } from '@/test/userActions';

async function openLastCard() {
  const app = await startTestApp();
  await app.signIn({ hasRequiredConsents: false });
  renderRouter({ index: OnboardingScreen }, { wrapper: app.Providers });
  await pressButton('Continue');
  await pressButton('Continue');
  return app;
}

test('the settings, with sign-out and deletion, open without any consent', async () => {
  const app = await startTestApp();
  await app.signIn({ hasRequiredConsents: false });
  const routes = { index: OnboardingScreen, settings: () => null };
  const view = renderRouter(routes, { wrapper: app.Providers });

  await pressButton('Settings');

  expect(view.getPathname()).toBe('/settings');
});

test('both consents start unticked', async () => {
  await openLastCard();

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
});

test('goes back to the previous card', async () => {
  await openLastCard();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Your case stays your business' })).toBeVisible();
});

test('one consent alone is not recorded', async () => {
  const { server } = await openLastCard();

  await pressControl('checkbox', /terms of use/);
  await pressButton('Get started');

  expect(screen.getByText('Please confirm this to get started.')).toBeVisible();
  expect(server.getRequests('POST /account/consents')).toEqual([]);
});

test('both consents are recorded', async () => {
  const { server, stores } = await openLastCard();
  server.on('POST /account/consents', () => buildAccount({ hasRequiredConsents: true }));

  await pressControl('checkbox', /terms of use/);
  await pressControl('checkbox', /not legal advice/);
  await pressButton('Get started');

  await waitFor(() => expect(stores.session.getState().account?.hasRequiredConsents).toBe(true));
});

test('a failed request is shown and keeps the ticks', async () => {
  await openLastCard();

  await pressControl('checkbox', /terms of use/);
  await pressControl('checkbox', /not legal advice/);
  await pressButton('Get started');

  expect(await screen.findByText(/Can’t reach the server/)).toBeVisible();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
