import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Draft } from '@/store/drafts/draft';
import { useDraft } from '@/store/drafts/hooks';

/** Returns the draft of the route's `caseId`. Without that parameter the screen starts a new case. */
export function useRouteDraft(): Draft {
  const { caseId } = useLocalSearchParams<{ caseId?: string }>();
  const [newCaseId] = useState(() => randomUUID());
  return useDraft(caseId ?? newCaseId);
}
