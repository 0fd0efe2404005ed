import { useCallback, useEffect } from 'react';

import { useCaseStore } from '.';

/** Returns the cached case at once and loads its current state. Without case and error it is loading. */
export function useCase(caseId: string) {
  const caseView = useCaseStore((state) => state.casesById[caseId]);
  const error = useCaseStore((state) => state.errorsByCaseId[caseId]);
  const loadCase = useCaseStore((state) => state.loadCase);
  const reloadCase = useCallback(() => loadCase(caseId), [loadCase, caseId]);

  useEffect(() => {
    void reloadCase();
  }, [reloadCase]);

  return { caseView, error, reloadCase };
}
