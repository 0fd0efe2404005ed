import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CaseView } from '@/api/generated';
import {
  ErrorState,
  Notice,
  OfflineBar,
  radius,
  ScreenBody,
  Skeleton,
  SkeletonGroup,
  spacing,
} from '@/components/ui';
import { useChatHistoryStore, useConnectionStore } from '@/store';

import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useInitialLoad } from './useInitialLoad';
import { useIsConnected } from './useIsConnected';

interface ChatTabProps {
  /** A case that a firm holds or has closed. */
  caseView: CaseView;
  /** Replaces the default notice under the messages of a closed case. */
  closedNotice?: ReactNode;
}

/** It must be a direct child of a `ScreenFrame`. */
export function ChatTab({ caseView, closedNotice }: ChatTabProps) {
  const { t } = useTranslation();
  const caseId = caseView.id;
  const conversation = useChatHistoryStore((state) => state.conversations[caseId]);
  const loadLatestMessages = useChatHistoryStore((state) => state.loadLatestMessages);
  const load = useInitialLoad(loadLatestMessages, caseId);
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isConnected = useIsConnected();

  const footer =
    caseView.status === 'accepted' ? (
      <Composer caseId={caseId} isConnected={isConnected} />
    ) : (
      (closedNotice ?? <Notice icon="lock" message={t('chat.closed')} />)
    );

  return (
    <ScreenBody isScrollable={false} isFooterRaised footer={footer}>
      <ChatHeader caseView={caseView} />
      {/* The frame shows the bar while the phone itself is offline. */}
      {isOnline && !isConnected && <OfflineBar />}
      {conversation ? (
        <MessageList key={caseId} caseView={caseView} conversation={conversation} />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
          {load.error ? <ErrorState error={load.error} onRetry={load.retry} /> : <ChatSkeleton />}
        </ScrollView>
      )}
    </ScreenBody>
  );
}

function ChatSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="75%" height={88} borderRadius={radius.card} />
      <View style={styles.ownSkeleton}>
        <Skeleton width="45%" height={56} borderRadius={radius.card} />
      </View>
      <Skeleton width="60%" height={64} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.screen },
  ownSkeleton: { alignItems: 'flex-end' },
});
