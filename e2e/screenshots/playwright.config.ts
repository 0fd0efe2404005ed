import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { FONT_SCALE_KEY } from '../../dev/adapters/deviceState';
import baseConfig from '../../playwright.config';
import { previewUrl } from '../support/settings';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const LOCALES = { de: 'de-DE', en: 'en-GB' };
const LARGE_TEXT_STORAGE = {
  cookies: [],
  origins: [{ origin: previewUrl, localStorage: [{ name: FONT_SCALE_KEY, value: '2' }] }],
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: '../support/buildBundle.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 600_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  // Large text needs a run of its own, because a change of the text size remounts a screen's footer.
  projects: Object.entries(LOCALES).flatMap(([language, locale]) => [
    {
      name: language,
      metadata: { language, isLargeText: false },
      testIgnore: language === 'en' ? [] : 'readme.*',
      use: { locale },
    },
    {
      name: `${language}-large`,
      metadata: { language, isLargeText: true },
      testIgnore: 'readme.*',
      use: { locale, storageState: LARGE_TEXT_STORAGE },
    },
  ]),
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
