import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import { openCorrection } from '@/components/case/routes';
import { useCanCorrect } from '@/components/correction/useCanCorrect';
import { Button, Card, Heading, Icon, spacing, Text, useTheme } from '@/components/ui';
import { useDateConfirmationStore } from '@/store';
import { selectAreDatesConfirmed } from '@/store/dateConfirmations';

/** Asks the owner about a received date that the letter's own date makes unlikely. */
export function ReceivedDateQuestion({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const canCorrect = useCanCorrect(caseView);
  const isConfirmed = useDateConfirmationStore((state) => selectAreDatesConfirmed(state, caseView));
  const confirmDates = useDateConfirmationStore((state) => state.confirmDates);
  const question = caseView.analysis?.receivedDateQuestion;
  if (!question || isConfirmed || !canCorrect) return null;

  return (
    <Card style={{ backgroundColor: colors.issueMuted, borderColor: colors.issueMuted }}>
      <View style={styles.titleRow}>
        <Icon name="alert-triangle" color="issue" />
        <Heading variant="strong" style={styles.title}>
          {t('result.dateQuestionTitle')}
        </Heading>
      </View>
      <Text variant="small">{question}</Text>
      <View style={styles.buttons}>
        <Button
          label={t('result.correctDate')}
          size="compact"
          onPress={() => openCorrection(caseView.id, 'received')}
          style={styles.button}
        />
        <Button
          label={t('result.confirmDate')}
          size="compact"
          variant="text"
          onPress={() => confirmDates(caseView)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
