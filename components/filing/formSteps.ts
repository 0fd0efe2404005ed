import type { FilingKind, FilingValues } from '@/lib/filingForm';

type FieldName = keyof FilingValues;

/** The fields of each step, in the order in which they are shown. */
export const STEP_FIELDS = {
  employee: ['employeeName', 'employeeStreet', 'employeePostcode', 'employeeCity'],
  employer: [
    'employerName',
    'employerRepresentative',
    'employerStreet',
    'employerPostcode',
    'employerCity',
  ],
  court: ['courtName', 'courtStreet', 'courtPostcode', 'courtCity'],
  job: [
    'jobTitle',
    'employmentStart',
    'monthlyGross',
    'employerSize',
    'worksCouncil',
    'specialProtections',
  ],
  dismissal: [
    'dismissalKind',
    'isAcceptedUnderReservation',
    'noticeDate',
    'effectiveDate',
    'isSignedOriginalMissing',
    'authorityRejectionDate',
  ],
  authority: ['isOriginalPowerOfAttorneyMissing', 'signerName', 'noticeDate'],
  maternity: ['maternityStatus', 'maternityDate', 'isMaternityProofEnclosed', 'noticeDate'],
  disability: ['disabilityStatus', 'isDisabilityProofEnclosed', 'noticeDate'],
} as const satisfies Record<string, FieldName[]>;

type FormStep = keyof typeof STEP_FIELDS;

export const FORM_STEPS: Record<FilingKind, FormStep[]> = {
  claim: ['employee', 'employer', 'court', 'job', 'dismissal'],
  authority_rejection: ['employee', 'employer', 'authority'],
  pregnancy_notice: ['employee', 'employer', 'maternity'],
  disability_notice: ['employee', 'employer', 'disability'],
};
