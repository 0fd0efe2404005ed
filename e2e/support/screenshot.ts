import type { Page } from '@playwright/test';

/** Saves the page as `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Covers the re-render and the longest transition, neither of which has an event.
    await page.waitForTimeout(500);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}
