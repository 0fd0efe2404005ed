import { useEffect, useState } from 'react';

import { useConnectionStore } from '@/store';

// The socket reconnects after every return to the foreground, which is no outage.
const RECONNECT_GRACE_MS = 3000;

/** False while the phone is offline, or once the socket has been down for a few seconds. */
export function useIsConnected(): boolean {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isConnecting = useConnectionStore((state) => state.socketState === 'connecting');
  const [isGraceOver, setIsGraceOver] = useState(false);

  useEffect(() => {
    if (!isConnecting) return;
    const timeout = setTimeout(() => setIsGraceOver(true), RECONNECT_GRACE_MS);
    return () => {
      clearTimeout(timeout);
      setIsGraceOver(false);
    };
  }, [isConnecting]);

  return isOnline && !isGraceOver;
}
