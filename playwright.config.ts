import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/export-app.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // A page reloaded in airplane mode did not come from loopback, so it needs leave to call it.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
