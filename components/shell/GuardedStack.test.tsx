import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import AuthLayout from '@/app/(auth)/_layout';
import EmployeeLayout from '@/app/(employee)/_layout';
import LawyerLayout from '@/app/(lawyer)/_layout';
import StartScreen from '@/app/index';
import { startTestApp, type TestApp } from '@/test/testApp';

import { GroupStack } from './GroupStack';
import { GuardedStack } from './GuardedStack';

const createScreen = (name: string) =>
  function NamedScreen() {
    return <Text>{name}</Text>;
  };
const Layout = () => <GroupStack />;

const routes = {
  _layout: GuardedStack,
  index: StartScreen,
  onboarding: createScreen('onboarding'),
  verification: createScreen('verification'),
  '(auth)/_layout': AuthLayout,
  '(auth)/code': createScreen('code'),
  '(auth)/welcome': createScreen('welcome'),
  '(employee)/_layout': EmployeeLayout,
  '(employee)/home': createScreen('home'),
  '(employee)/scan': createScreen('scan'),
  '(lawyer)/_layout': LawyerLayout,
  '(lawyer)/mandates': createScreen('mandates'),
  '(lawyer)/preferences': createScreen('preferences'),
  '(lawyer)/pool': createScreen('pool'),
  'cases/_layout': Layout,
  'cases/[caseId]': createScreen('case'),
  'settings/_layout': Layout,
  'settings/index': createScreen('settings'),
  'legal/terms': createScreen('terms'),
};

let app: TestApp;
const openUrl = (initialUrl: string) =>
  renderRouter(routes, { initialUrl, wrapper: app.Providers });

beforeEach(async () => {
  app = await startTestApp();
});

test.each([
  ['/', 'welcome'],
  ['/cases/1', 'welcome'],
  ['/legal/terms', 'terms'],
])('signed out, %s shows the %s screen', (url, expected) => {
  openUrl(url);

  expect(screen.getByText(expected)).toBeVisible();
});

test.each([
  [{ hasRequiredConsents: false }, '/scan', 'onboarding'],
  [{ hasRequiredConsents: false }, '/settings', 'settings'],
  [{ role: 'employee' }, '/', 'home'],
  [{ role: 'employee' }, '/pool', 'home'],
  [{ role: 'lawyer' }, '/scan', 'pool'],
  [{ role: 'lawyer' }, '/cases/1', 'case'],
] as const)('for account %j, %s shows the %s screen', async (account, url, expected) => {
  await app.signIn(account);

  openUrl(url);

  expect(screen.getByText(expected)).toBeVisible();
});

test('sign-out leaves the settings for the welcome screen', async () => {
  await app.signIn();
  openUrl('/settings');

  await act(() => app.stores.session.getState().signOut());

  expect(screen.getByText('welcome')).toBeVisible();
});
