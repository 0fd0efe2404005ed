import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import StartScreen from '@/app/index';
import { GroupStack } from '@/components/shell/GroupStack';
import { buildAnalysedCase } from '@/test/caseFixtures';
import { renderCaseScreens, startAppWithCases } from '@/test/caseScreens';
import { startTestApp } from '@/test/testApp';
import { pressButton } from '@/test/userActions';

import { ReminderRow } from './ReminderRow';
import { ReminderTapHandler } from './ReminderTapHandler';

test('Home without a deadline does not ask', async () => {
  await renderCaseScreens(await startAppWithCases([]), '/home');

  expect(screen.queryByText('Get deadline reminders?')).toBeNull();
});

test("the system's dialog opens only after the explanation is accepted", async () => {
  const app = await startAppWithCases([buildAnalysedCase()]);
  await renderCaseScreens(app, '/cases/case-1');
  expect(app.adapters.notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Remind me');

  expect(app.device.notificationPermission).toBe('granted');
});

test('"Not now" removes the question', async () => {
  await renderCaseScreens(await startAppWithCases([buildAnalysedCase()]), '/home');

  await pressButton('Not now');

  expect(screen.queryByText('Get deadline reminders?')).toBeNull();
});

test('the switch asks for the permission and turns on', async () => {
  const app = await startAppWithCases([]);
  app.render(<ReminderRow />);

  await act(async () => fireEvent.press(screen.getByRole('switch', { checked: false })));

  expect(screen.getByRole('switch')).toBeChecked();
});

test("a refusal leads to the phone's settings", async () => {
  const app = await startTestApp();
  app.device.notificationPermission = 'denied';
  await app.signIn();
  app.render(<ReminderRow />);

  await pressButton('Allow in phone settings');

  expect(app.adapters.openSystemSettings).toHaveBeenCalled();
});

test('a tap that launched the app opens its case above Home', async () => {
  const app = await startAppWithCases([]);
  app.adapters.notifications.subscribeToTaps = (listener) => {
    listener('/cases/case-1');
    return () => {};
  };
  const routes = {
    _layout: () => (
      <>
        <GroupStack />
        <ReminderTapHandler />
      </>
    ),
    index: StartScreen,
    home: () => null,
    'cases/[caseId]': () => null,
  };

  const view = renderRouter(routes, { wrapper: app.Providers, initialUrl: '/' });
  await act(async () => {});

  expect(view.getPathname()).toBe('/cases/case-1');
});
