import type { TFunction } from 'i18next';

import { ANSWER_STEPS } from '@/lib/answers';
import { translateError } from '@/locales/translateError';
import type { Draft } from '@/store/drafts/draft';

/** Returns why the server refused the draft, naming the page or field. Null if it did not. */
export function describeRefusal(t: TFunction, { status, pages }: Draft): string | null {
  if (status.kind !== 'refused') return null;
  const { code, pageId, fieldErrors } = status;

  const fieldName = ANSWER_STEPS.flat().find((name) => name in fieldErrors);
  if (fieldName) {
    return `${t(`details.labels.${fieldName}`)}: ${translateError(t, fieldErrors[fieldName])}`;
  }
  const pageNumber = pages.findIndex(({ id }) => id === pageId) + 1;
  const reason = translateError(t, code);
  return pageNumber > 0 ? `${t('scan.page', { pageNumber })}: ${reason}` : reason;
}
