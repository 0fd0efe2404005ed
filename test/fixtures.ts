import type { Account, CaseView } from '@/api/generated';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    email: 'anna@example.com',
    role: 'employee',
    displayName: null,
    postcode: null,
    locale: 'en',
    hasEmailNotifications: true,
    hasRequiredConsents: true,
    firm: null,
    ...overrides,
  };
}

export function buildCase(overrides: Partial<CaseView> = {}): CaseView {
  return {
    id: 'case-1',
    reference: 'CASE1',
    status: 'draft',
    createdAt: '2025-03-10T08:00:00Z',
    employerName: 'Nordlicht Logistik GmbH',
    receivedDate: '2025-03-05',
    employmentStart: null,
    employerSize: 'over_20',
    worksCouncil: 'unknown',
    signerIsPrincipal: 'unknown',
    monthlyGross: null,
    age: null,
    specialProtections: [],
    hasLegalInsurance: 'unknown',
    deadlineDate: '2025-03-26',
    daysLeft: 16,
    deadlineStatus: 'open',
    claimFiledDate: null,
    correctedAt: null,
    correctedAnswerNames: [],
    analysisStage: null,
    analysisRequestedAt: null,
    pages: [],
    omittedPageCount: 0,
    analysis: null,
    nextSteps: [],
    handover: null,
    unreadCount: 0,
    ...overrides,
  };
}
