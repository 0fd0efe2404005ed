import type { CaseView } from '@/api/generated';
import { useSessionStore } from '@/store';

/** Only the owner corrects a case, and only until it is closed. */
export function useCanCorrect({ status }: CaseView): boolean {
  const isOwner = useSessionStore((state) => state.account?.role === 'employee');
  return isOwner && status !== 'closed';
}
