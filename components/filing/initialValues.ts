import type { FilingDefaults } from '@/api/generated';
import { formatAmountInput } from '@/lib/amountInput';
import { formatDateInput } from '@/lib/dateInput';
import type { FilingValues } from '@/lib/filingForm';
import type { Language } from '@/locales';

const toDateText = (date: string | null) => (date ? formatDateInput(date) : '');

/** Returns what the owner typed earlier, else what the case knows. A legal statement starts empty. */
export function getInitialValues(
  defaults: FilingDefaults,
  edits: Partial<FilingValues> | undefined,
  language: Language,
): FilingValues {
  return {
    employeeName: defaults.employeeName ?? '',
    employeeStreet: '',
    employeePostcode: defaults.employeePostcode ?? '',
    employeeCity: '',
    employerName: defaults.employerName ?? '',
    employerRepresentative: '',
    employerStreet: defaults.employerStreet ?? '',
    employerPostcode: defaults.employerPostcode ?? '',
    employerCity: defaults.employerCity ?? '',
    courtName: '',
    courtStreet: '',
    courtPostcode: '',
    courtCity: '',
    jobTitle: '',
    employmentStart: toDateText(defaults.employmentStart),
    monthlyGross: defaults.monthlyGross ? formatAmountInput(defaults.monthlyGross, language) : '',
    employerSize: defaults.employerSize,
    worksCouncil: defaults.worksCouncil,
    noticeDate: toDateText(defaults.noticeDate),
    dismissalKind: defaults.dismissalKind,
    effectiveDate: toDateText(defaults.effectiveDate),
    isAcceptedUnderReservation: null,
    isSignedOriginalMissing: null,
    authorityRejectionDate: '',
    signerName: '',
    isOriginalPowerOfAttorneyMissing: false,
    maternityStatus: null,
    maternityDate: '',
    isMaternityProofEnclosed: false,
    disabilityStatus: null,
    isDisabilityProofEnclosed: false,
    ...edits,
    // A protection that was removed from the case has no checkbox, so it must not stay selected.
    specialProtections: defaults.specialProtections.filter(
      (protection) => edits?.specialProtections?.includes(protection) ?? true,
    ),
  };
}
