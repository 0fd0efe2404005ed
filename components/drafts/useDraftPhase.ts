import { useConnectionStore, useDraftStore } from '@/store';
import type { Draft } from '@/store/drafts/draft';

export type DraftPhase = 'editing' | 'waiting' | 'uploading' | 'refused';

export function useDraftPhase({ id, status }: Draft): DraftPhase {
  const isOnline = useConnectionStore((state) => state.isOnline);
  const hasFailed = useDraftStore((state) => state.uploadsById[id]?.errorCode !== undefined);
  if (status.kind !== 'submitted') return status.kind;
  return isOnline && !hasFailed ? 'uploading' : 'waiting';
}
