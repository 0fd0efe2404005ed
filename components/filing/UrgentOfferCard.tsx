import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, useTheme } from '@/components/ui';
import type { SelfFilingReason } from '@/lib/claimProgress';

interface UrgentOfferCardProps {
  reason: SelfFilingReason;
  onPress: () => void;
}

export function UrgentOfferCard({ reason, onPress }: UrgentOfferCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors.issue }]}>
      <ListRow
        icon="alert-triangle"
        tone="issue"
        title={t(`filing.offer.${reason}.title`)}
        subtitle={t(`filing.offer.${reason}.message`)}
      />
      <Button label={t('filing.fileYourself')} size="compact" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: 2, borderWidth: 1.5 } });
