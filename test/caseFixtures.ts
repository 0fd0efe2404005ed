import type {
  CaseAnalysis,
  CaseView,
  CorrectableFactsOutput,
  Handover,
  ReportCheck,
} from '@/api/generated';

import { buildCase } from './fixtures';

export function buildFacts(
  overrides: Partial<CorrectableFactsOutput> = {},
): CorrectableFactsOutput {
  return {
    documentKind: 'dismissal',
    dismissalKind: 'ordinary',
    reason: 'operational',
    noticeDate: '2027-01-04',
    effectiveDate: '2027-02-28',
    mentionsNextPossibleDate: false,
    fixedTermEndDate: null,
    powerOfAttorney: 'none',
    signerHasKnownRole: false,
    mentionsWorksCouncil: true,
    mentionsWorksCouncilHearing: true,
    mentionsWorksCouncilObjection: false,
    worksCouncilHearingNotHeld: false,
    hasHandwrittenSignature: true,
    isElectronicDelivery: false,
    isAdvanceElectronicCopy: false,
    hasSignatureSubstitute: false,
    isSignatureAreaMissing: false,
    officialConsentMentioned: false,
    offersSeveranceForNotSuing: false,
    mentionsBusinessTransfer: false,
    mentionsMassDismissal: false,
    mentionsFixedTerm: false,
    ...overrides,
  };
}

const NOTICE_PERIOD_CHECK: ReportCheck = {
  code: 'notice_period',
  verdict: 'issue',
  reasonCode: 'notice_too_short',
  title: 'Notice period',
  summary: 'Two months too early',
  explanation: 'The earliest end is 30 April 2027.\n\nOnly the statutory period was tested.',
  legalReference: '§ 622 Abs. 2 BGB',
  factNames: ['effectiveDate'],
  comparison: [
    { label: 'In the letter', value: '28 February 2027' },
    { label: 'Earliest by law', value: '30 April 2027' },
  ],
};

const AUTHORITY_CHECK: ReportCheck = {
  code: 'authority',
  verdict: 'pass',
  reasonCode: 'signed_by_principal',
  title: 'Power of attorney',
  summary: 'Signed by the management',
  explanation: 'A managing director needs no power of attorney.',
  legalReference: '§ 174 BGB',
  factNames: ['powerOfAttorney'],
  comparison: [],
};

export function buildAnalysis(overrides: Partial<CaseAnalysis> = {}): CaseAnalysis {
  const facts = overrides.facts ?? buildFacts();
  return {
    kind: {
      documentKind: 'dismissal',
      dismissalKind: 'ordinary',
      title: 'Dismissal with notice',
      explanation: 'Sign nothing beyond a receipt.',
    },
    checks: [NOTICE_PERIOD_CHECK, AUTHORITY_CHECK],
    successEstimate: 'medium',
    estimateLabel: 'Medium',
    severanceMin: '21000.00',
    severanceMax: '42000.00',
    severanceBasis: '0.5 to 1.0 × €4,200 × 10 years.',
    earliestEndDate: '2027-04-30',
    attackPoints: [
      {
        code: 'notice_too_short',
        checkCode: 'notice_period',
        title: 'Notice too short',
        summary: 'Two months are missing',
        explanation: NOTICE_PERIOD_CHECK.explanation,
        legalReference: NOTICE_PERIOD_CHECK.legalReference,
        factNames: ['effectiveDate'],
      },
    ],
    notes: [
      {
        code: 'reason_not_checked',
        text: 'The reason for the dismissal usually decides the case.',
      },
      { code: 'costs', text: 'The app is free, the lawyer is not.' },
    ],
    receivedDateQuestion: null,
    disclaimer: 'A non-binding automated first assessment, not legal advice.',
    extractedText: 'wir kündigen zum 28. Februar 2027',
    noticeDate: facts.noticeDate,
    effectiveDate: facts.effectiveDate,
    facts,
    readFacts: facts,
    correctedFactNames: [],
    evidence: [
      {
        factName: 'effectiveDate',
        pageId: 'page-1',
        corners: [
          [0.2, 0.4],
          [0.8, 0.4],
          [0.8, 0.42],
          [0.2, 0.42],
        ],
      },
    ],
    engineVersion: '1',
    completedAt: '2027-01-07T10:00:05Z',
    ...overrides,
  };
}

export function buildHandover(overrides: Partial<Handover> = {}): Handover {
  return {
    handedOverAt: '2027-01-07T11:00:00Z',
    clientName: 'Jana Beispiel',
    clientPostcode: '20257',
    clientPhone: null,
    handoverNote: null,
    firmCount: 2,
    isSelfFilingUrged: false,
    firmName: null,
    acceptedAt: null,
    acceptedByName: null,
    closedAt: null,
    outcome: null,
    successorCaseId: null,
    ...overrides,
  };
}

/** An analysed case that was received on 5 January 2027. */
export function buildAnalysedCase(overrides: Partial<CaseView> = {}): CaseView {
  return buildCase({
    status: 'analysed',
    createdAt: '2027-01-07T10:00:00Z',
    receivedDate: '2027-01-05',
    employmentStart: '2017-03-01',
    worksCouncil: 'yes',
    signerIsPrincipal: 'yes',
    monthlyGross: '4200.00',
    deadlineDate: '2027-01-26',
    daysLeft: 19,
    analysisRequestedAt: '2027-01-07T10:00:01Z',
    pages: [
      {
        id: 'page-1',
        uploadId: 'page-1',
        width: 1500,
        height: 2000,
        createdAt: '2027-01-07T10:00:00Z',
        rotation: 0,
        problem: null,
      },
    ],
    analysis: buildAnalysis(),
    ...overrides,
  });
}
