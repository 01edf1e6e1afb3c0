import { defineConfig } from '@playwright/test'
import { launchOptions } from './test/e2e/support/chromium'

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: process.env.DIST_DIR ? `${process.env.DIST_DIR}/test-results` : 'test-results',
  globalSetup: './test/e2e/support/build.ts',
  fullyParallel: true,
  // Tests on a real server share its accounts.
  workers: process.env.ABS_URL ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
})
