import { useState } from 'react';

import { getDeadlineFilingReason } from '@/lib/claimProgress';
import { useTodayStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { DraftClaimSheet } from './DraftClaimSheet';
import { UrgentOfferCard } from './UrgentOfferCard';

/** Urges the owner of a draft to file the claim once its deadline is near or has passed. */
export function DraftFilingOffer({ draft }: { draft: Draft }) {
  const today = useTodayStore((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);
  const reason = draft.deadlineDate && getDeadlineFilingReason(draft.deadlineDate, today);
  if (!reason) return null;
  return (
    <>
      <UrgentOfferCard reason={reason} onPress={() => setIsOpen(true)} />
      <DraftClaimSheet draft={draft} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
