let openActivityCount = 0;

/**
 * Marks the time in which the system shows its own screen for the app, such as a picker or the
 * share sheet. Android reports the app as being in the background meanwhile.
 */
export async function trackSystemActivity<Result>(activity: Promise<Result>): Promise<Result> {
  openActivityCount += 1;
  try {
    return await activity;
  } finally {
    openActivityCount -= 1;
  }
}

export function isSystemActivityOpen(): boolean {
  return openActivityCount > 0;
}
