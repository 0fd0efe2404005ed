const COALESCING_DELAY_MS = 300;

/**
 * Runs `task` once for a burst of `schedule` calls. Calls during a run cause one further run after
 * it. `task` must not reject.
 */
export function createCoalescedTask(task: () => Promise<void>) {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isRunning = false;

  async function runTask(): Promise<void> {
    isRequested = false;
    isRunning = true;
    await task();
    isRunning = false;
    if (isRequested) timeout = setTimeout(runTask, COALESCING_DELAY_MS);
  }

  return {
    schedule(): void {
      if (!isRequested && !isRunning) timeout = setTimeout(runTask, COALESCING_DELAY_MS);
      isRequested = true;
    },
    cancel(): void {
      clearTimeout(timeout);
      isRequested = false;
    },
  };
}
