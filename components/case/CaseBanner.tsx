import type { CaseView } from '@/api/generated';

import type { BannerSlots } from './BannerFrame';
import { DeadlineBanner } from './DeadlineBanner';
import { FiledClaimBanner } from './FiledClaimBanner';

/** Whether the owner has set both the kind and the end date, which moves the deadline to that end. */
export function isFixedTermEndConfirmed({ analysis }: CaseView): boolean {
  return (
    analysis?.facts.documentKind === 'fixed_term_end' &&
    analysis.facts.fixedTermEndDate !== null &&
    analysis.correctedFactNames.includes('documentKind') &&
    analysis.correctedFactNames.includes('fixedTermEndDate')
  );
}

/** The case's countdown or, once the claim is at the court, its filing date. */
export function CaseBanner({ caseView, ...slots }: { caseView: CaseView } & BannerSlots) {
  const { deadlineDate, claimFiledDate, analysis } = caseView;
  if (claimFiledDate) {
    return (
      <FiledClaimBanner claimFiledDate={claimFiledDate} deadlineDate={deadlineDate} {...slots} />
    );
  }
  const isOtherDocument = analysis !== null && analysis.kind.documentKind !== 'dismissal';
  return (
    <DeadlineBanner
      deadlineDate={deadlineDate}
      isConditional={isOtherDocument && !isFixedTermEndConfirmed(caseView)}
      {...slots}
    />
  );
}
