import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call while another is pending is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** What the last run threw, for `ErrorNotice` or `translateError`. */
  error: unknown;
  clearError: () => void;
}

/** Tracks the progress and failure of an action that a control starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...actionArguments);
    } catch (caughtError) {
      setError(caughtError);
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
