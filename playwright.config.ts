import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
