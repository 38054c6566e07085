import path from 'node:path';
import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: __dirname,
  testIgnore: [],
  // Captures are independent, and each spends much of its time waiting for rendering.
  fullyParallel: true,
  workers: 2,
  globalSetup: [
    path.join(__dirname, '../support/buildWebClient.ts'),
    path.join(__dirname, 'support/setUpDemo.ts'),
  ],
  use: {
    ...browserTestConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
  },
});
