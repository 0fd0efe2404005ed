import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { ignoreApiError } from '@/api/errors';
import { useAppLockStore, useChatHistoryStore, useConnectionStore } from '@/store';
import { selectIsLocked } from '@/store/appLock';

/** Reports `sequence` as read while the end of the chat is on screen, and again after a reconnect. */
export function useReadMarker(caseId: string, sequence: number, isEndVisible: boolean): void {
  const markRead = useChatHistoryStore((state) => state.markRead);
  const isFocused = useIsFocused();
  const isActive = useConnectionStore(
    (state) => state.isForeground && state.socketState === 'ready',
  );
  const isLocked = useAppLockStore(selectIsLocked);
  const isVisible = isEndVisible && isFocused && isActive && !isLocked;

  useEffect(() => {
    if (isVisible && sequence > 0) markRead(caseId, sequence).catch(ignoreApiError);
  }, [markRead, caseId, sequence, isVisible]);
}
