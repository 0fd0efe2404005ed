import type { Page } from '@playwright/test';

/** Opens `path` in the running app. Unlike `page.goto`, it does not load the bundle again. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
