import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './test/support/chromium';

// Tests prepare databases in Node, which must agree with the browser on the zone.
process.env.TZ = 'UTC';

const port = Number(process.env.LULL_TEST_PORT ?? 5197);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  projects: [
    {name: 'browser', testMatch: '*.spec.js'},
    {name: 'screenshots', testMatch: 'screenshots.js'},
  ],
  use: {
    actionTimeout: 20_000,
    baseURL,
    launchOptions: chromiumOptions(),
    timezoneId: 'UTC',
    viewport: {width: 390, height: 844},
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    url: baseURL,
  },
});
