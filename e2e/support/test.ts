import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startInstant } from './settings';

interface Fixtures {
  /** Opens a page on another person's phone: a browser context with its own storage. */
  openPage(): Promise<Page>;
  /** Uncaught exceptions of all pages. A test fails if there is one. */
  pageErrors: Error[];
}

async function prepareContext(context: BrowserContext, pageErrors: Error[]): Promise<void> {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  await context.clock.install({ time: startInstant });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  openPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
