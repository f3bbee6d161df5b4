import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: chromiumPath },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 }, hasTouch: true } },
    // Tests whose layout differs on a tablet carry this tag, and run at both sizes.
    { name: 'tablet', grep: /@tablet/, use: { viewport: { width: 1180, height: 820 }, hasTouch: true } },
  ],
});
