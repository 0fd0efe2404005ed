import { useEffect, useState } from 'react';

import { clamp } from '@/lib/clamp';
import { useCaseStore, useConnectionStore } from '@/store';

const POLL_INTERVAL_MS = 3000;
const ANALYSIS_TIMEOUT_MS = 120_000;

/** The phone's clock may be behind the server's, so the result never exceeds the timeout. */
function computeRemainingMs(requestedAt: string): number {
  const elapsedMs = Date.now() - Date.parse(requestedAt);
  return clamp(ANALYSIS_TIMEOUT_MS - elapsedMs, 0, ANALYSIS_TIMEOUT_MS);
}

/**
 * Reloads an analysing case until the timeout, and returns whether that wait is still on.
 * The socket's `case:updated` reloads the case at any time.
 */
export function useAnalysisPolling(caseId: string): boolean {
  const loadCase = useCaseStore((state) => state.loadCase);
  const caseView = useCaseStore((state) => state.casesById[caseId]);
  const isConnected = useConnectionStore((state) => state.isOnline && state.isForeground);
  const [timedOutRequest, setTimedOutRequest] = useState<string | null>(null);
  const requestedAt = caseView?.status === 'analysing' ? caseView.analysisRequestedAt : null;
  const isWaiting = requestedAt !== null && requestedAt !== timedOutRequest;

  useEffect(() => {
    if (!requestedAt) return;
    const timeout = setTimeout(
      () => setTimedOutRequest(requestedAt),
      computeRemainingMs(requestedAt),
    );
    return () => clearTimeout(timeout);
  }, [requestedAt]);

  useEffect(() => {
    if (!isWaiting || !isConnected) return;
    const interval = setInterval(() => void loadCase(caseId), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [caseId, isConnected, isWaiting, loadCase]);

  return isWaiting;
}
