import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorCode, translateError } from '@/locales/translateError';

import { Button } from './Button';
import { StatusView } from './StatusView';
import { spacing } from './theme';

interface ErrorStateProps {
  /** An error code or a thrown value. */
  error: unknown;
  onRetry?: () => void;
  isRetrying?: boolean;
}

/** Takes the place of content that failed to load. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const isUnreachable = getErrorCode(error) === 'network';
  return (
    <StatusView
      icon={isUnreachable ? 'wifi-off' : 'alert-circle'}
      tone={isUnreachable ? 'neutral' : 'danger'}
      title={t(isUnreachable ? 'common.noConnection' : 'common.errorTitle')}
      message={translateError(t, error)}
    >
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="secondary"
          isLoading={isRetrying}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </StatusView>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'center', marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
