import {defineConfig} from '@playwright/test';
import which from 'which';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSER_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
if (!executablePath) {
  throw new Error(
    `None of ${BROWSER_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 180_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {actionTimeout: 30_000, launchOptions: {executablePath, args: ['--disable-gpu']}},
  projects: [
    {name: 'tests', testMatch: ['acceptance/*.spec.ts', 'flows/*.spec.ts']},
    {name: 'faults', testDir: 'faults'},
    {name: 'screenshots', testDir: 'screenshots', timeout: 600_000},
    {name: 'benchmark', testDir: 'benchmark', timeout: 600_000},
  ],
});
