import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import type { PoolCase } from '@/api/generated';
import { openCase } from '@/components/case/routes';
import { playHaptic, useToast } from '@/components/ui';
import { listShiftedIds } from '@/lib/listChanges';
import { translateError } from '@/locales/translateError';
import { useFirmCaseStore, usePoolStore, useSessionStore } from '@/store';

// A tap this soon after a row has moved was probably aimed at the row that was there before.
const SHIFT_GUARD_MS = 1000;

/** Accepts one of `rows` at a time and opens it. `accept` keeps its identity across renders. */
export function useAcceptance(rows: PoolCase[]) {
  const { t } = useTranslation();
  const showToast = useToast();
  const lawyerId = useSessionStore((state) => state.account?.id ?? '');
  const acceptCase = usePoolStore((state) => state.acceptCase);
  const storeFirmCase = useFirmCaseStore((state) => state.storeFirmCase);
  const [pendingCaseId, setPendingCaseId] = useState<string | null>(null);
  const isPendingRef = useRef(false);
  const previousRowsRef = useRef(rows);
  const shiftTimesRef = useRef(new Map<string, number>());

  useLayoutEffect(() => {
    for (const id of listShiftedIds(previousRowsRef.current, rows)) {
      shiftTimesRef.current.set(id, Date.now());
    }
    previousRowsRef.current = rows;
  }, [rows]);

  const accept = useCallback(
    async (caseId: string) => {
      if (isPendingRef.current) return;
      if (Date.now() - (shiftTimesRef.current.get(caseId) ?? 0) < SHIFT_GUARD_MS) {
        return showToast(t('pool.listChanged'), 'info');
      }
      isPendingRef.current = true;
      setPendingCaseId(caseId);
      try {
        storeFirmCase(await acceptCase(caseId, lawyerId));
        playHaptic('success');
        openCase(caseId);
      } catch (error) {
        const isUnconfirmed = toApiError(error).isTransient;
        showToast(isUnconfirmed ? t('pool.unconfirmed') : translateError(t, error), 'error');
      }
      isPendingRef.current = false;
      setPendingCaseId(null);
    },
    [acceptCase, lawyerId, showToast, storeFirmCase, t],
  );

  return { accept, pendingCaseId };
}
