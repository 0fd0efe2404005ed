import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import { useSessionStore } from '@/store';
import { selectAccess } from '@/store/access';

// These routes redirect a signed-in employee, which would replace a case opened meanwhile.
const REDIRECTING_SEGMENTS = [undefined, '(auth)', 'onboarding'];

/** Opens the case of a tapped reminder. A tap that launched the app waits for the first screen. */
export function ReminderTapHandler() {
  const { notifications } = useAdapters();
  const isEmployee = useSessionStore(selectAccess) === 'employee';
  const [firstSegment] = useSegments();
  const isReady = isEmployee && !REDIRECTING_SEGMENTS.includes(firstSegment);

  useEffect(() => {
    if (isReady) return notifications.subscribeToTaps((href) => router.navigate(href));
  }, [isReady, notifications]);

  return null;
}
