import { Fragment } from 'react';

import type { CaseView } from '@/api/generated';
import { DraftCard } from '@/components/drafts/DraftCard';
import { DraftFilingOffer } from '@/components/filing/DraftFilingOffer';
import { SelfFilingOffer } from '@/components/filing/SelfFilingOffer';
import { CaseCalendarNotice, DraftCalendarNotice } from '@/components/steps/OutdatedCalendarNotice';
import { sortCasesByUrgency } from '@/lib/cases';
import { useTodayStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

import { CaseCard } from './CaseCard';

/** The cards of drafts and open cases, most urgent first. */
export function OpenCaseList({ drafts, cases }: { drafts: Draft[]; cases: CaseView[] }) {
  const today = useTodayStore((state) => state.today);
  const draftEntries = drafts.map((draft) => ({
    draft,
    // An unknown deadline could be today.
    deadlineDate: draft.deadlineDate ?? today,
    claimFiledDate: null,
    handover: null,
  }));

  return sortCasesByUrgency([...cases, ...draftEntries], today).map((entry) =>
    'draft' in entry ? (
      <Fragment key={entry.draft.id}>
        <DraftCard draft={entry.draft} />
        <DraftFilingOffer draft={entry.draft} />
        <DraftCalendarNotice draft={entry.draft} />
      </Fragment>
    ) : (
      <Fragment key={entry.id}>
        <CaseCard caseView={entry} />
        <SelfFilingOffer caseView={entry} />
        <CaseCalendarNotice caseView={entry} />
      </Fragment>
    ),
  );
}
