import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getTestStack } from './dev/stack/settings';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';
import { VIEWPORTS } from './e2e/support/viewports';

const stack = getTestStack();

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  globalSetup: path.join(__dirname, 'e2e/support/buildWebClient.ts'),
  outputDir: path.join(__dirname, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Software WebGL uses every core, so parallel browsers finish no sooner.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `${stack.url}/app/`,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  webServer: {
    command: 'npx tsx e2e/support/startStack.ts',
    cwd: __dirname,
    url: `${stack.url}/health`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
