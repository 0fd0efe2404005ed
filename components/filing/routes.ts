import { router } from 'expo-router';

import { FILING_KINDS, type FilingKind } from '@/lib/filingForm';

/** Returns the document that a route parameter or a step's code names. */
export function findFilingKind(code: string | undefined): FilingKind | undefined {
  return FILING_KINDS.find((kind) => kind === code);
}

export function openFiling(caseId: string, kind: FilingKind = 'claim'): void {
  router.push({ pathname: '/cases/[caseId]/filing', params: { caseId, kind } });
}

export function openFilingForm(caseId: string, kind: FilingKind): void {
  router.push({ pathname: '/cases/[caseId]/filing/form', params: { caseId, kind } });
}
