import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFileTypeName } from '@/components/documents/fileTypes';
import { spacing } from '@/components/ui';
import { useOutboxStore } from '@/store';
import { selectDelivery } from '@/store/chat/delivery';
import type { OutgoingMessage } from '@/store/chat/outbox';

import { Bubble, BUBBLE_WIDTH } from './Bubble';
import { DeliveryDetails, describeDelivery } from './DeliveryDetails';
import { FileLabel } from './FileLabel';
import { RequestCard } from './RequestCard';

export const OutgoingRow = memo(function OutgoingRow({ message }: { message: OutgoingMessage }) {
  const { t } = useTranslation();
  const delivery = useOutboxStore((state) => selectDelivery(state, message.id));
  const { body, file, kind } = message;
  const caption = describeDelivery(t, delivery);
  return (
    <View style={styles.row}>
      {kind === 'document_request' ? (
        <Bubble isOwn isCard caption={caption}>
          <RequestCard name={body} />
        </Bubble>
      ) : (
        <Bubble isOwn body={body} caption={caption}>
          {file && (
            <FileLabel
              name={file.name}
              mimeType={file.mimeType}
              details={getFileTypeName(file.mimeType)}
              isOwn
            />
          )}
        </Bubble>
      )}
      <View style={styles.details}>
        <DeliveryDetails message={message} delivery={delivery} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  details: { alignSelf: 'flex-end', width: BUBBLE_WIDTH },
});
