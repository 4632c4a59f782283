import { defineConfig } from '@playwright/test';

import { PHONE_VIEWPORT } from './e2e/support/devices';
import { getChromiumLaunchOptions } from './scripts/browser/chromiumLaunchOptions';

const PORT = 8090;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', grepInvert: /@extended/ },
    { name: 'accessibility', testDir: 'e2e/flows', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.spec.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  webServer: {
    command: `npm run preview:build && npm run preview:serve -- --port ${PORT}`,
    url: BASE_URL,
    // A server that already runs on PORT skips the build, which helps while a test is being written.
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
