import { defineConfig } from '@playwright/test';
import { MAX_TEXT_SCALE } from './src/constants/typography';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'default' },
    {
      name: 'large text',
      grep: /@large-text/,
      use: { launchOptions: getChromiumLaunchOptions(MAX_TEXT_SCALE) },
    },
  ],
});
