import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryDetails, describeDelivery } from '@/components/chat/DeliveryDetails';
import { ListRow, spacing } from '@/components/ui';
import { useOutboxStore } from '@/store';
import { selectDelivery } from '@/store/chat/delivery';
import type { OutgoingMessage } from '@/store/chat/outbox';

/** A file or a document request on its way to the server. */
export function UploadRow({ message }: { message: OutgoingMessage }) {
  const { t } = useTranslation();
  const delivery = useOutboxStore((state) => selectDelivery(state, message.id));
  const hasFailed = delivery.status === 'failed';
  return (
    <View>
      <ListRow
        icon="upload"
        tone={hasFailed ? 'danger' : 'primary'}
        isLoading={!hasFailed}
        title={message.file?.name ?? message.body}
        isTitleTruncated={Boolean(message.file)}
        subtitle={describeDelivery(t, delivery)}
      />
      {delivery.status !== 'sending' && (
        <View style={styles.details}>
          <DeliveryDetails message={message} delivery={delivery} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
