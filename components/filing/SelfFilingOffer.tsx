import { useTranslation } from 'react-i18next';

import type { CaseView } from '@/api/generated';
import { ListGroup, ListRow } from '@/components/ui';
import { getSelfFilingReason } from '@/lib/claimProgress';
import { useTodayStore } from '@/store';

import { openFiling } from './routes';
import { UrgentOfferCard } from './UrgentOfferCard';

interface SelfFilingOfferProps {
  caseView: CaseView;
  /** Shows a plain row while nothing presses, in place of nothing. */
  isAlwaysVisible?: boolean;
}

/** Urges the owner to file the claim alone when waiting any longer risks the deadline. */
export function SelfFilingOffer({ caseView, isAlwaysVisible }: SelfFilingOfferProps) {
  const { t } = useTranslation();
  const reason = useTodayStore((state) => getSelfFilingReason(caseView, state.today));
  const openClaim = () => openFiling(caseView.id);

  if (reason) return <UrgentOfferCard reason={reason} onPress={openClaim} />;
  if (!isAlwaysVisible) return null;
  return (
    <ListGroup>
      <ListRow
        icon="file-text"
        tone="primary"
        title={t(caseView.claimFiledDate ? 'filing.kinds.claim' : 'filing.fileYourself')}
        subtitle={t('filing.templateAndInstructions')}
        onPress={openClaim}
      />
    </ListGroup>
  );
}
