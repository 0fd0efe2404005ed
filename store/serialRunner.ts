type Task = () => Promise<void>;

/**
 * Returns a function that runs one task at a time for each `key`. All calls during a run share one
 * further run, which starts after it. A task must not reject.
 */
export function createSerialRunner(): (key: string, task: Task) => Promise<void> {
  const activeRuns = new Map<string, Promise<void>>();
  const queuedRuns = new Map<string, Promise<void>>();

  function startRun(key: string, task: Task): Promise<void> {
    queuedRuns.delete(key);
    const run = task().finally(() => activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  }

  return (key, task) => {
    const queuedRun = queuedRuns.get(key) ?? activeRuns.get(key)?.then(() => startRun(key, task));
    if (!queuedRun) return startRun(key, task);
    queuedRuns.set(key, queuedRun);
    return queuedRun;
  };
}
