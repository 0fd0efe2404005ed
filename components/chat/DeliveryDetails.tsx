import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, ProgressBar, spacing, Text } from '@/components/ui';
import { useCaseStore, useOutboxStore } from '@/store';
import type { Delivery } from '@/store/chat/delivery';
import type { OutgoingMessage } from '@/store/chat/outbox';

import { useIsConnected } from './useIsConnected';

export function describeDelivery(t: TFunction, delivery: Delivery): string {
  if (delivery.status === 'failed') return t('chat.notSent');
  if (delivery.status === 'sending') return t('chat.sending');
  return t('chat.uploading', { percent: Math.round(delivery.progress * 100) });
}

interface DeliveryDetailsProps {
  message: OutgoingMessage;
  delivery: Delivery;
}

/** The progress of an upload, or the cause of a failure and what to do about it. */
export function DeliveryDetails({ message, delivery }: DeliveryDetailsProps) {
  const { t } = useTranslation();
  const retryMessage = useOutboxStore((state) => state.retryMessage);
  const discardMessage = useOutboxStore((state) => state.discardMessage);
  const isConnected = useIsConnected();
  const isClosed = useCaseStore((state) => state.casesById[message.caseId]?.status === 'closed');

  if (delivery.status === 'sending') return null;
  if (delivery.status === 'uploading') {
    return (
      <View style={styles.upload}>
        <View style={styles.progress}>
          <ProgressBar progress={delivery.progress} label={describeDelivery(t, delivery)} />
        </View>
        <Button
          variant="text"
          size="compact"
          label={t('common.cancel')}
          accessibilityLabel={t('chat.cancelUpload', { name: message.file?.name })}
          // Once the last byte is sent, the server stores the file whatever the app does.
          isDisabled={delivery.progress === 1}
          onPress={() => discardMessage(message)}
        />
      </View>
    );
  }
  return (
    <View style={styles.details}>
      <ErrorNotice error={delivery.errorCode} />
      {message.isFileUploaded && (
        <Text variant="small" color="textMuted">
          {t('chat.alreadyUploaded')}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          variant="dangerText"
          size="compact"
          label={t('chat.discard')}
          onPress={() => discardMessage(message)}
        />
        {delivery.isRetryable && !isClosed && (
          <Button
            variant="secondary"
            size="compact"
            label={t('chat.resend')}
            isDisabled={!isConnected}
            onPress={() => retryMessage(message)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  upload: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
  details: { gap: spacing.sm, paddingTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
});
