import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config.ts';

export default defineConfig({
  ...baseConfig,
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  projects: [{testMatch: 'writeFixture.ts'}],
});
