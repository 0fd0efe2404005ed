import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, useTheme } from '@/components/ui';

interface OlderMessagesStatusProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function OlderMessagesStatus({ hasFailed, onRetry }: OlderMessagesStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      {hasFailed ? (
        <Button variant="text" icon="refresh-cw" label={t('chat.loadOlder')} onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { minHeight: 56, justifyContent: 'center' } });
