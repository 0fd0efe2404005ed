import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, spacing, Text, useIsLargeText } from '@/components/ui';

interface RequestCardProps {
  name: string;
  isAnswered?: boolean;
  /** Shows the upload button while the request is open. */
  onAnswer?: () => void;
}

export function RequestCard({ name, isAnswered = false, onAnswer }: RequestCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        {!isLargeText && (
          <IconTile
            icon={isAnswered ? 'check' : 'file-plus'}
            tone={isAnswered ? 'primary' : 'issue'}
          />
        )}
        <View style={styles.texts}>
          <Text variant="strong" selectable>
            {name}
          </Text>
          <Text variant="small" color="textMuted">
            {t(isAnswered ? 'documents.request.isAnswered' : 'documents.request.requested')}
          </Text>
        </View>
      </View>
      {onAnswer && !isAnswered && (
        <Button
          variant="secondary"
          size="compact"
          label={t('documents.request.upload')}
          accessibilityLabel={t('documents.request.uploadNamed', { name })}
          onPress={onAnswer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
