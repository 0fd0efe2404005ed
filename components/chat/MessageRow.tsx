import { isSameDay } from 'date-fns';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChatMessage } from '@/api/generated';
import { spacing, Text } from '@/components/ui';
import { formatTime } from '@/lib/format';

import { Bubble } from './Bubble';
import { DaySeparator } from './DaySeparator';
import { MessageAttachment } from './MessageAttachment';
import { useOwnId, useOwnRole } from './parties';
import { RequestCard } from './RequestCard';

interface MessageRowProps {
  message: ChatMessage;
  previousMessage: ChatMessage | undefined;
  senderName: string;
  isRead: boolean;
  isAnswered: boolean;
  onAnswer?: (request: ChatMessage) => void;
}

/** Every prop keeps its identity while the row is unchanged, so a new message renders one row. */
export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, previousMessage, senderName, isRead, isAnswered, onAnswer } = props;
  const { t } = useTranslation();
  const ownId = useOwnId();
  // A colleague's messages stand on the firm's side too, under the colleague's name.
  const isOwn = useOwnRole() === message.senderRole;
  const isNewDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
  const isNewGroup = isNewDay || previousMessage.senderId !== message.senderId;
  const time = formatTime(message.sentAt);
  const caption = isOwn ? `${time} · ${t(isRead ? 'chat.read' : 'chat.sent')}` : time;

  return (
    <View style={isNewGroup ? styles.firstInGroup : styles.nextInGroup}>
      {isNewDay && <DaySeparator timestamp={message.sentAt} />}
      {isNewGroup && message.senderId !== ownId && (
        <Text
          variant="caption"
          color="textMuted"
          align={isOwn ? 'right' : 'left'}
          style={styles.name}
        >
          {senderName}
        </Text>
      )}
      {message.kind === 'document_request' ? (
        <Bubble isOwn={isOwn} isCard caption={caption}>
          <RequestCard
            name={message.body}
            isAnswered={isAnswered}
            onAnswer={onAnswer && (() => onAnswer(message))}
          />
        </Bubble>
      ) : (
        <Bubble isOwn={isOwn} body={message.body} caption={caption}>
          {message.attachment && (
            <MessageAttachment key={message.id} attachment={message.attachment} isOwn={isOwn} />
          )}
        </Bubble>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  firstInGroup: { paddingTop: spacing.md },
  nextInGroup: { paddingTop: spacing.xs },
  name: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
