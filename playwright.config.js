import { defineConfig } from '@playwright/test'
import { launchOptions } from './test/helpers/chromium.js'

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.js',
  reporter: 'list',
  workers: 2,
  forbidOnly: true,
  // Journeys record and play in real time, which a stalled machine can spoil. One that needs a retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    permissions: ['camera', 'microphone'],
    ignoreHTTPSErrors: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure'
  }
})
