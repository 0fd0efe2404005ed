import { act, renderRouter } from 'expo-router/testing-library';

import type { CaseView } from '@/api/generated';
import HomeScreen from '@/app/(employee)/home';
import CropScreen from '@/app/(employee)/scan/crop';
import DetailsScreen from '@/app/(employee)/scan/details';
import CameraScreen from '@/app/(employee)/scan/index';
import PagesScreen from '@/app/(employee)/scan/pages';
import FilingRoute from '@/app/cases/[caseId]/filing/index';
import CaseScreen from '@/app/cases/[caseId]/index';

import { serveCase } from './fakeCaseServer';
import { startTestApp } from './testApp';

const ROUTES = {
  home: HomeScreen,
  'scan/index': CameraScreen,
  'scan/pages': PagesScreen,
  'scan/crop': CropScreen,
  'scan/details': DetailsScreen,
  'cases/[caseId]/index': CaseScreen,
  'cases/[caseId]/filing/index': FilingRoute,
};

/** Starts the app on 10 March 2025, signed in, on a server that knows `case-1` only. */
export async function startScanApp(initialCase?: CaseView) {
  const app = await startTestApp();
  const backend = serveCase(app, initialCase);
  await app.signIn();
  const getDrafts = () => app.getAccountStores().drafts.getState();

  return {
    app,
    backend,
    getDrafts,
    getDraft: () => getDrafts().draftsById['case-1'],
    async openRoute(initialUrl: string) {
      app.stores.today.setState({ today: '2025-03-10' });
      renderRouter(ROUTES, { initialUrl, wrapper: app.Providers });
      await act(async () => {});
    },
  };
}
