import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaseView } from '@/api/generated';
import { Button, Card, ListGroup, ListRow, useTheme } from '@/components/ui';
import { getSelfFilingReason } from '@/lib/claimProgress';
import { useTodayStore } from '@/store';

import { openFiling } from './routes';

interface SelfFilingOfferProps {
  caseView: CaseView;
  /** Shows a plain row while nothing presses, in place of nothing. */
  isAlwaysVisible?: boolean;
}

/** Urges the owner to file the claim alone when waiting any longer risks the deadline. */
export function SelfFilingOffer({ caseView, isAlwaysVisible }: SelfFilingOfferProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reason = useTodayStore((state) => getSelfFilingReason(caseView, state.today));
  const openClaim = () => openFiling(caseView.id);

  if (reason) {
    return (
      <Card style={[styles.card, { borderColor: colors.issue }]}>
        <ListRow
          icon="alert-triangle"
          tone="issue"
          title={t(`filing.offer.${reason}.title`)}
          subtitle={t(`filing.offer.${reason}.message`)}
        />
        <Button label={t('filing.fileYourself')} size="compact" onPress={openClaim} />
      </Card>
    );
  }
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

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 2, borderWidth: 1.5 } });
