import { z } from 'zod';

import { EMPLOYER_SIZES, parseMonthlyGross, SPECIAL_PROTECTIONS, YES_NO_UNKNOWN } from './answers';
import type { DateInputOptions } from './dateInput';
import {
  addIssue,
  createLimitedText,
  createOptionalText,
  createRequiredChoice,
  createRequiredText,
  parseDate,
} from './fieldSchemas';

export const FILING_KINDS = [
  'claim',
  'authority_rejection',
  'pregnancy_notice',
  'disability_notice',
] as const;
export const DISMISSAL_KINDS = [
  'ordinary',
  'extraordinary',
  'extraordinary_with_ordinary_fallback',
  'altered_terms',
] as const;
export const MATERNITY_STATUSES = ['pregnant', 'gave_birth', 'miscarriage'] as const;
export const DISABILITY_STATUSES = ['severely_disabled', 'equal_status'] as const;
export const YES_NO = ['yes', 'no'] as const;

export type FilingKind = (typeof FILING_KINDS)[number];

/** What a form takes from the case, without a field of its own. */
interface FilingContext {
  today: string;
  receivedDate: string;
  officialConsentMentioned: boolean;
}

const optionalName = createLimitedText(150);
const name = optionalName.min(1, 'required');
const street = createRequiredText(100);
// Not limited to five digits: a commuter or an employer can have an address abroad.
const postcode = createRequiredText(10);
const city = createRequiredText(60);

function createOptionalDate(options: DateInputOptions) {
  return createOptionalText((text, context) => parseDate(text, options, context));
}

function createFieldSchemas({ today }: FilingContext) {
  const pastDate = createOptionalDate({ today, maximumDate: today });
  const shared = z.object({
    employeeName: name,
    employeeStreet: street,
    employeePostcode: postcode,
    employeeCity: city,
    employerName: name,
    employerStreet: street,
    employerPostcode: postcode,
    employerCity: city,
    // A letter can be dated ahead.
    noticeDate: createOptionalDate({ today }),
  });
  return {
    claim: shared.extend({
      employerRepresentative: optionalName,
      courtName: name,
      courtStreet: street,
      courtPostcode: postcode,
      courtCity: city,
      jobTitle: name,
      employmentStart: createOptionalDate({ today }),
      monthlyGross: createOptionalText(parseMonthlyGross),
      employerSize: z.enum(EMPLOYER_SIZES).nullable(),
      worksCouncil: z.enum(YES_NO_UNKNOWN),
      specialProtections: z.array(z.enum(SPECIAL_PROTECTIONS)),
      dismissalKind: createRequiredChoice(DISMISSAL_KINDS),
      isAcceptedUnderReservation: z.enum(YES_NO).nullable(),
      effectiveDate: createOptionalDate({ today }),
      isSignedOriginalMissing: createRequiredChoice(YES_NO),
      authorityRejectionDate: pastDate,
    }),
    authority_rejection: shared.extend({
      signerName: optionalName,
      isOriginalPowerOfAttorneyMissing: z
        .boolean()
        .transform((isMissing, context) => isMissing || addIssue(context, 'confirmation_required')),
    }),
    pregnancy_notice: shared.extend({
      maternityStatus: createRequiredChoice(MATERNITY_STATUSES),
      maternityDate: createOptionalDate({ today }),
      isMaternityProofEnclosed: z.boolean(),
    }),
    disability_notice: shared.extend({
      disabilityStatus: createRequiredChoice(DISABILITY_STATUSES),
      isDisabilityProofEnclosed: z.boolean(),
    }),
  };
}

function createFormSchemas(context: FilingContext) {
  const { receivedDate, officialConsentMentioned } = context;
  const fields = createFieldSchemas(context);
  return {
    claim: fields.claim
      .refine((form) => form.dismissalKind !== 'altered_terms' || form.isAcceptedUnderReservation, {
        path: ['isAcceptedUnderReservation'],
        error: 'choice_required',
        // Without `when`, the rule would be skipped while another field is invalid.
        when: () => true,
      })
      .transform((form) => ({
        ...form,
        kind: 'claim' as const,
        receivedDate,
        officialConsentMentioned,
        isAcceptedUnderReservation: form.isAcceptedUnderReservation === 'yes',
        isSignedOriginalMissing: form.isSignedOriginalMissing === 'yes',
      })),
    authority_rejection: fields.authority_rejection.transform((form) => ({
      ...form,
      kind: 'authority_rejection' as const,
      receivedDate,
    })),
    pregnancy_notice: fields.pregnancy_notice.transform(
      ({ isMaternityProofEnclosed: isProofEnclosed, ...form }) => ({
        ...form,
        kind: 'pregnancy_notice' as const,
        receivedDate,
        isProofEnclosed,
      }),
    ),
    disability_notice: fields.disability_notice.transform(
      ({ isDisabilityProofEnclosed: isProofEnclosed, ...form }) => ({
        ...form,
        kind: 'disability_notice' as const,
        receivedDate,
        isProofEnclosed,
      }),
    ),
  };
}

type FormSchemas = ReturnType<typeof createFormSchemas>;

/** The fields of all documents, as typed. A field that two documents have is shared between them. */
export type FilingValues = z.input<FormSchemas['claim']> &
  z.input<FormSchemas['authority_rejection']> &
  z.input<FormSchemas['pregnancy_notice']> &
  z.input<FormSchemas['disability_notice']>;
/** The body that prints one document. It holds no field of another. */
export type FilingForm = z.output<FormSchemas[FilingKind]>;

/** Turns the typed values into the form of the document `kind`. Its messages are error codes. */
export function createFilingSchema(kind: FilingKind, context: FilingContext) {
  const schema: z.ZodType<FilingForm> = createFormSchemas(context)[kind];
  return schema as z.ZodType<FilingForm, FilingValues>;
}
