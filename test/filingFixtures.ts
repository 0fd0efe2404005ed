import type { CaseStep, FilingDefaults, FilingInstructions, FilingOverview } from '@/api/generated';

export function buildStep(overrides: Partial<CaseStep> = {}): CaseStep {
  return {
    code: 'pregnancy_notice',
    date: '2027-01-19',
    isPassed: false,
    title: 'Report your pregnancy',
    dateText: 'Must arrive by 19 January 2027',
    action: 'Tell your employer in writing.',
    reason: 'Otherwise you can lose your protection.',
    legalReference: '§ 17 Abs. 1 MuSchG',
    isDone: false,
    ...overrides,
  };
}

function buildInstructions(kind: FilingInstructions['kind'], title: string): FilingInstructions {
  return {
    kind,
    title,
    summary: 'You need no lawyer.',
    warnings: [],
    steps: [{ title: 'Print and sign', text: 'Sign by hand.' }],
    links: kind === 'claim' ? [{ label: 'Court directory', url: 'https://courts.test' }] : [],
    notice: 'This is a template and not legal advice.',
  };
}

export function buildFilingOverview(defaults: Partial<FilingDefaults> = {}): FilingOverview {
  return {
    documents: [
      buildInstructions('authority_rejection', 'Rejection of the dismissal'),
      buildInstructions('pregnancy_notice', 'Notice of pregnancy'),
      buildInstructions('claim', 'Claim at the labour court'),
    ],
    defaults: {
      employeeName: 'Jana Beispiel',
      employeePostcode: '20257',
      employerName: 'Nordlicht Logistik GmbH',
      employerStreet: 'Hafenstraße 1',
      employerPostcode: '20457',
      employerCity: 'Hamburg',
      noticeDate: '2027-01-04',
      receivedDate: '2027-01-05',
      dismissalKind: 'ordinary',
      effectiveDate: '2027-02-28',
      employmentStart: '2017-03-01',
      monthlyGross: '4200.00',
      employerSize: 'over_20',
      worksCouncil: 'yes',
      specialProtections: ['pregnancy'],
      officialConsentMentioned: false,
      ...defaults,
    },
  };
}
