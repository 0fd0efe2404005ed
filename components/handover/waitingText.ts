import type { TFunction } from 'i18next';

import type { CaseView } from '@/api/generated';

/** The title and the message of a case that waits in the pool. */
export function getWaitingText(t: TFunction, { handover, claimFiledDate }: CaseView) {
  const firmCount = handover?.firmCount ?? 0;
  const sentences = [
    firmCount > 0
      ? t('handover.waiting.firms', { count: firmCount })
      : t('handover.waiting.noFirm'),
    !claimFiledDate && t('handover.deadlineRuns'),
  ];
  const title = t(firmCount > 0 ? 'handover.waiting.title' : 'handover.waiting.noFirmTitle');
  return { title, message: sentences.filter(Boolean).join(' ') };
}
