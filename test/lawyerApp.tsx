import { act, renderRouter } from 'expo-router/testing-library';

import type { FirmCase, FirmMembership, PoolCase, ServerFrame } from '@/api/generated';
import LawyerLayout from '@/app/(lawyer)/_layout';
import MandatesScreen from '@/app/(lawyer)/mandates';
import PoolScreen from '@/app/(lawyer)/pool';
import CaseScreen from '@/app/cases/[caseId]/index';
import StartScreen from '@/app/index';
import VerificationScreen from '@/app/verification';
import { GroupStack } from '@/components/shell/GroupStack';
import { GuardedStack } from '@/components/shell/GuardedStack';

import type { FakeRequest } from './fakeServer';
import { startTestApp, type TestApp } from './testApp';

const EmptyScreen = () => null;

const ROUTES = {
  _layout: GuardedStack,
  index: StartScreen,
  onboarding: EmptyScreen,
  verification: VerificationScreen,
  '(auth)/_layout': EmptyScreen,
  '(auth)/welcome': EmptyScreen,
  '(employee)/_layout': EmptyScreen,
  '(employee)/home': EmptyScreen,
  '(lawyer)/_layout': LawyerLayout,
  '(lawyer)/pool': PoolScreen,
  '(lawyer)/mandates': MandatesScreen,
  '(lawyer)/preferences': EmptyScreen,
  'cases/_layout': () => <GroupStack />,
  'cases/[caseId]/index': CaseScreen,
  'settings/_layout': EmptyScreen,
  'settings/index': EmptyScreen,
};

export function buildFirm(overrides: Partial<FirmMembership> = {}): FirmMembership {
  return {
    name: 'Kanzlei am Hafen',
    regionPrefixes: ['20', '21'],
    verificationStatus: 'verified',
    isFirmVerified: true,
    isBarAdmissionVerified: true,
    isSpecialistTitleVerified: true,
    ...overrides,
  };
}

export function buildPoolCase(overrides: Partial<PoolCase> = {}): PoolCase {
  return { id: 'case-1', region: '20', deadlineDate: '2027-01-26', summary: null, ...overrides };
}

/** A case that the signed-in lawyer has accepted and not yet cleared of conflicts. */
export function buildFirmCase(overrides: Partial<FirmCase> = {}): FirmCase {
  return {
    id: 'case-1',
    reference: 'CASE-1',
    status: 'accepted',
    clientName: 'Jana Beispiel',
    employerName: 'Nordlicht Logistik GmbH',
    deadlineDate: '2027-01-26',
    claimFiledDate: null,
    acceptedAt: '2027-01-07T12:00:00Z',
    acceptedByUserId: 'account-1',
    acceptedByName: 'RA Max Probe',
    conflictClearedAt: null,
    closedAt: null,
    outcome: null,
    unreadCount: 0,
    ...overrides,
  };
}

/** Returns the page of `items` that a request's `cursor` and `limit` name. */
export function slicePage<Item>(items: Item[], { query }: FakeRequest) {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit);
  const nextCursor = endIndex < items.length ? String(endIndex) : null;
  return { items: items.slice(startIndex, endIndex), nextCursor };
}

/** Signs a lawyer in on 7 January 2027, to a server whose lists are empty. */
export async function startLawyerApp(firm = buildFirm()) {
  const app = await startTestApp();
  app.stores.today.setState({ today: '2027-01-07' });
  for (const route of ['GET /pool', 'GET /firm/cases', 'GET /firm/deleted-cases']) {
    app.server.on(route, (request) => slicePage([], request));
  }
  app.server.on('GET /firm/unread-count', () => ({ unreadCount: 0 }));
  await app.signIn({ role: 'lawyer', firm });
  // Drops the refresh that the connection has scheduled on the real clock.
  app.getAccountStores().firmCases.getState().reset();
  return app;
}

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the lawyer's screens under fake timers, and lets their first requests settle. */
export async function renderLawyerScreens(app: TestApp, initialUrl: string) {
  const view = renderRouter(ROUTES, { wrapper: app.Providers, initialUrl });
  await advanceTime(100);
  return view;
}

/** Sends `frame` and waits for the coalesced refresh that it causes. */
export async function emitFrame(app: TestApp, frame: ServerFrame): Promise<void> {
  act(() => app.server.emit(frame));
  await advanceTime(400);
}
