import { act, renderRouter } from 'expo-router/testing-library';

import type { Account, CaseView } from '@/api/generated';
import HomeScreen from '@/app/(employee)/home';
import CorrectionScreen from '@/app/cases/[caseId]/correction';
import EvidenceScreen from '@/app/cases/[caseId]/evidence';
import FactsScreen from '@/app/cases/[caseId]/facts';
import FilingFormRoute from '@/app/cases/[caseId]/filing/form';
import FilingRoute from '@/app/cases/[caseId]/filing/index';
import CaseScreen from '@/app/cases/[caseId]/index';
import { GroupStack } from '@/components/shell/GroupStack';

import { startTestApp, type TestApp } from './testApp';

const ROUTES = {
  _layout: () => <GroupStack />,
  index: () => null,
  home: HomeScreen,
  'cases/[caseId]/index': CaseScreen,
  'cases/[caseId]/evidence': EvidenceScreen,
  'cases/[caseId]/facts': FactsScreen,
  'cases/[caseId]/correction': CorrectionScreen,
  'cases/[caseId]/filing/index': FilingRoute,
  'cases/[caseId]/filing/form': FilingFormRoute,
};

/** Signs in on 7 January 2027, to a server that holds `cases`. */
export async function startAppWithCases(cases: CaseView[], account: Partial<Account> = {}) {
  const app = await startTestApp();
  app.stores.today.setState({ today: '2027-01-07' });
  app.server.on('GET /cases', () => ({ items: cases, nextCursor: null }));
  for (const caseView of cases) app.server.on(`GET /cases/${caseView.id}`, () => caseView);
  await app.signIn(account);
  return app;
}

/** Renders Home and the screens of a case, and lets their first requests settle. */
export async function renderCaseScreens(app: TestApp, initialUrl: string) {
  const view = renderRouter(ROUTES, { wrapper: app.Providers, initialUrl });
  await act(async () => {});
  return view;
}
