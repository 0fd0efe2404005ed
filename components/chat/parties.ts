import type { TFunction } from 'i18next';

import type { CaseView, ChatMessage } from '@/api/generated';
import { useSessionStore } from '@/store';

type PartyRole = ChatMessage['senderRole'];

export function useOwnRole(): PartyRole {
  return useSessionStore(({ account }) => (account?.role === 'lawyer' ? 'lawyer' : 'employee'));
}

export function useOwnId(): string | undefined {
  return useSessionStore(({ account }) => account?.id);
}

/** The client goes by the name given at handover. A lawyer without a name goes by the firm's. */
export function getAuthorName(
  t: TFunction,
  { handover }: CaseView,
  role: PartyRole,
  name: string | null,
): string {
  if (role === 'employee') return handover?.clientName ?? name ?? t('chat.client');
  return name ?? handover?.firmName ?? t('chat.firm');
}

/** Returns "against <employer>". */
export function describeOpponent(t: TFunction, employerName: string | null): string {
  return employerName ? t('mandates.against', { employerName }) : t('lawyer.unknownEmployer');
}
