import { act, renderRouter } from 'expo-router/testing-library';

import LegalPageScreen from '@/app/legal/[page]';
import AccountDeletionScreen from '@/app/settings/delete';
import EmailChangeScreen from '@/app/settings/email';
import ExportScreen from '@/app/settings/export';
import SettingsScreen from '@/app/settings/index';
import ProfileScreen from '@/app/settings/profile';
import { AppLockGate } from '@/components/appLock/AppLockGate';
import { GroupStack } from '@/components/shell/GroupStack';

import type { TestApp } from './testApp';

const ROUTES = {
  _layout: () => (
    <AppLockGate>
      <GroupStack />
    </AppLockGate>
  ),
  index: () => null,
  'legal/[page]': LegalPageScreen,
  'settings/index': SettingsScreen,
  'settings/delete': AccountDeletionScreen,
  'settings/email': EmailChangeScreen,
  'settings/export': ExportScreen,
  'settings/profile': ProfileScreen,
};

/** Renders the settings and legal screens, and lets their first requests settle. */
export async function renderSettingsScreens(app: TestApp, initialUrl: string) {
  const view = renderRouter(ROUTES, { wrapper: app.Providers, initialUrl });
  await act(async () => {});
  return view;
}
