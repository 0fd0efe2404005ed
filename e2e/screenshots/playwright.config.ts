import path from 'node:path';

import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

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
  projects: [
    { name: 'de', testIgnore: 'readme.*', use: { locale: 'de-DE' } },
    { name: 'en', use: { locale: 'en-GB' } },
  ],
  webServer: [baseConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
