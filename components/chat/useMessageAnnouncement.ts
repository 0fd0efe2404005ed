import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CaseView, ChatMessage } from '@/api/generated';
import { useAppLockStore } from '@/store';
import { selectIsLocked } from '@/store/appLock';

import { getAuthorName } from './parties';

/** Has the screen reader speak a message that arrives while the chat is on screen. */
export function useMessageAnnouncement(
  caseView: CaseView,
  lastReceived: ChatMessage | undefined,
): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLocked = useAppLockStore(selectIsLocked);
  const knownSequenceRef = useRef(lastReceived?.sequence ?? 0);

  const announce = useEffectEvent(({ senderRole, senderName, body, attachment }: ChatMessage) => {
    if (!isFocused || isLocked) return;
    const name = getAuthorName(t, caseView, senderRole, senderName);
    const content = [attachment?.fileName, body].filter(Boolean).join(', ');
    AccessibilityInfo.announceForAccessibility(`${name}: ${content}`);
  });

  useEffect(() => {
    if (!lastReceived || lastReceived.sequence <= knownSequenceRef.current) return;
    knownSequenceRef.current = lastReceived.sequence;
    announce(lastReceived);
  }, [lastReceived]);
}
