import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import {
  useComposerStore,
  useDraftStore,
  useFilingStore,
  useOutboxStore,
  useReminderStore,
} from '@/store';
import { selectHasUnsentDrafts } from '@/store/drafts/selectors';
import { selectAreRemindersOn } from '@/store/reminders';

import { useNextDeadlineDate } from './useNextDeadlineDate';

const hasEntries = (record: object) => Object.keys(record).length > 0;

/** Returns a sentence for each thing that exists only on this phone and ends with the session. */
export function useSignOutWarnings(): string[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasUnsentDrafts = useDraftStore(selectHasUnsentDrafts);
  const hasTypedMessages = useComposerStore((state) => hasEntries(state.textsByCaseId));
  const hasOutgoingMessages = useOutboxStore((state) => state.outgoingMessages.length > 0);
  const hasFilingEdits = useFilingStore((state) => hasEntries(state.editsByCaseId));
  const areRemindersOn = useReminderStore(selectAreRemindersOn);
  const deadlineDate = useNextDeadlineDate();

  const warnings: string[] = [];
  if (hasUnsentDrafts) warnings.push(t('settings.signOut.drafts'));
  if (hasTypedMessages || hasOutgoingMessages) warnings.push(t('settings.signOut.messages'));
  if (hasFilingEdits) warnings.push(t('settings.signOut.templates'));
  if (areRemindersOn && deadlineDate) {
    warnings.push(t('settings.signOut.reminders', { date: formatDate(deadlineDate, language) }));
  }
  return warnings;
}
