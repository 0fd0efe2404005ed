import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import type { CaseView, ChatMessage } from '@/api/generated';
import { useCaseUploads } from '@/components/documents/useCaseUploads';
import { IconButton, radius, shadows, spacing, useAsyncAction } from '@/components/ui';
import { getFirstSequence } from '@/lib/messageRange';
import { useChatHistoryStore, useOutboxStore } from '@/store';
import { selectDelivery } from '@/store/chat/delivery';
import type { Conversation } from '@/store/chat/history';
import type { OutgoingMessage } from '@/store/chat/outbox';

import { ChatIntro } from './ChatIntro';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { OutgoingRow } from './OutgoingRow';
import { getAuthorName, useOwnRole } from './parties';
import { useMessageAnnouncement } from './useMessageAnnouncement';
import { useReadMarker } from './useReadMarker';

type Item = ChatMessage | OutgoingMessage;

// Within this many points of the end, the latest message counts as visible.
const END_DISTANCE = 120;
const SCROLL_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  caseView: CaseView;
  conversation: Conversation;
}

export function MessageList({ caseView, conversation }: MessageListProps) {
  const { t } = useTranslation();
  const { id: caseId, status } = caseView;
  const { messages, counterpartReadSequence } = conversation;
  const ownRole = useOwnRole();
  const { outgoingMessages, answerRequest, sourceSheet } = useCaseUploads(caseId);
  const loadOlder = useAsyncAction(useChatHistoryStore((state) => state.loadOlderMessages));
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isEndVisible, setIsEndVisible] = useState(true);

  const lastReceived = messages.findLast(({ senderRole }) => senderRole !== ownRole);
  useReadMarker(caseId, lastReceived?.sequence ?? 0, isEndVisible);
  useMessageAnnouncement(caseView, lastReceived);

  // Brings a message into view when it is sent, and again when its failure adds to its height.
  const deliveryStatuses = useOutboxStore((state) =>
    outgoingMessages.map(({ id }) => selectDelivery(state, id).status).join(),
  );
  useEffect(() => {
    if (deliveryStatuses) listRef.current?.scrollToEnd();
  }, [deliveryStatuses]);

  const items = useMemo(() => [...messages, ...outgoingMessages], [messages, outgoingMessages]);
  const hasOlder = getFirstSequence(messages) > 1;
  // An answer follows its request, so the range that holds a request also holds its answer.
  const answeredIds = new Set(messages.map((message) => message.answeredRequestId));

  function renderItem({ item, index }: ListRenderItemInfo<Item>) {
    if (!('sequence' in item)) return <OutgoingRow message={item} />;
    const isUploadPending = outgoingMessages.some(
      (message) => message.answeredRequestId === item.id,
    );
    const canAnswer = ownRole === 'employee' && status === 'accepted' && !isUploadPending;
    return (
      <MessageRow
        message={item}
        previousMessage={messages[index - 1]}
        senderName={getAuthorName(t, caseView, item.senderRole, item.senderName)}
        isRead={item.senderRole === ownRole && item.sequence <= counterpartReadSequence}
        isAnswered={answeredIds.has(item.id)}
        onAnswer={canAnswer ? answerRequest : undefined}
      />
    );
  }

  /** The keyboard and a growing composer shrink the list from below. */
  function keepEndVisible(): void {
    if (isEndVisible) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function trackEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    setIsEndVisible(contentSize.height - contentOffset.y - layoutMeasurement.height < END_DISTANCE);
  }

  return (
    <View style={styles.list} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        aria-label={t('chat.messages')}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={SCROLL_POSITION}
        onScroll={({ nativeEvent }) => trackEnd(nativeEvent)}
        onStartReached={() => hasOlder && void loadOlder.run(caseId)}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasOlder ? (
            <OlderMessagesStatus
              hasFailed={Boolean(loadOlder.error)}
              onRetry={() => loadOlder.run(caseId)}
            />
          ) : (
            <ChatIntro caseView={caseView} />
          )
        }
      />
      {!isEndVisible && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            tone={caseView.unreadCount > 0 ? 'accent' : 'primary'}
            label={t('chat.jumpToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
      {sourceSheet}
    </View>
  );
}

const getItemKey = ({ id }: Item) => id;

function getItemType(item: Item): string {
  if (!('sequence' in item)) return 'outgoing';
  return item.attachment?.mime ?? item.kind;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  jumpButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
