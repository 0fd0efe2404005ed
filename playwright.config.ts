import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { previewUrl } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  // The browser shares the machine with Metro, the API and Tesseract.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        // One JPEG frame: a signed, synthetic dismissal dated 10 January 2025, effective 28 February.
        `--use-file-for-fake-video-capture=${path.join(__dirname, 'e2e/fixtures/camera.mjpeg')}`,
      ],
    },
  },
  webServer: {
    command: 'node e2e/support/startServers.js',
    url: previewUrl,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
