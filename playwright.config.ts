import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 60_000 },
  // Each worker runs a server with its own vision threads.
  workers: '50%',
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions, viewport: { width: 390, height: 844 }, screenshot: 'only-on-failure', actionTimeout: 60_000 },
});
