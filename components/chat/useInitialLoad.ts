import { useCallback, useEffect, useState } from 'react';

/** Runs `load(caseId)` on mount. `error` is what its last run threw; `retry` never rejects. */
export function useInitialLoad(load: (caseId: string) => Promise<void>, caseId: string) {
  const [error, setError] = useState<unknown>(null);
  const runLoad = useCallback(() => load(caseId).catch(setError), [load, caseId]);

  useEffect(() => {
    void runLoad();
  }, [runLoad]);

  function retry(): Promise<void> {
    setError(null);
    return runLoad();
  }

  return { error, retry };
}
