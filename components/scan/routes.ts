import { router } from 'expo-router';

import { openCase } from '@/components/case/routes';
import type { Draft } from '@/store/drafts/draft';

export function openCamera(caseId: string, replacedPageId?: string): void {
  router.push({ pathname: '/scan', params: { caseId, ...(replacedPageId && { replacedPageId }) } });
}

/** For a stored case, this starts or continues its rescan. */
export function openPages(caseId: string): void {
  router.push({ pathname: '/scan/pages', params: { caseId } });
}

/** Goes back to the page review, or replaces the current screen with it. */
export function returnToPages(caseId: string): void {
  router.dismissTo({ pathname: '/scan/pages', params: { caseId } });
}

export function openPageEditor(caseId: string, pageId: string): void {
  router.push({ pathname: '/scan/crop', params: { caseId, pageId } });
}

export function openDetails(caseId: string): void {
  router.push({ pathname: '/scan/details', params: { caseId } });
}

/** Opens the screen where the draft needs attention. A new case is always edited on top of Home. */
export function continueDraft({ id, values, pages, status }: Draft): void {
  if (values) router.dismissTo('/home');
  openPages(id);
  const hasFieldErrors = status.kind === 'refused' && Object.keys(status.fieldErrors).length > 0;
  if (values && pages.length > 0 && hasFieldErrors) openDetails(id);
}

/** Closes the scan's screens and shows the case, which reports the upload. */
export function showSubmittedDraft({ id, values }: Draft): void {
  if (!values) return router.dismissTo({ pathname: '/cases/[caseId]', params: { caseId: id } });
  router.dismissTo('/home');
  openCase(id);
}
