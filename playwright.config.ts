import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/chromium';
import type { Options } from './e2e/support/fixtures';

const SMALL_VIEWPORT = { width: 360, height: 640 };

export default defineConfig<Options>({
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // Voice tests run in real time. A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 600_000 },
    { name: 'screens-light', testDir: 'e2e/screens' },
    {
      name: 'screens-dark',
      testDir: 'e2e/screens',
      use: { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
    },
    {
      name: 'screens-german',
      testDir: 'e2e/screens',
      use: { locale: 'de-DE', viewport: SMALL_VIEWPORT },
    },
    {
      name: 'screens-russian',
      testDir: 'e2e/screens',
      use: { locale: 'ru-RU', colorScheme: 'dark', viewport: SMALL_VIEWPORT },
    },
    {
      name: 'screens-large-text',
      testDir: 'e2e/screens',
      use: {
        fontScale: 1.3,
        isMobile: true,
        viewport: SMALL_VIEWPORT,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
