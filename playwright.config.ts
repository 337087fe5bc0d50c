import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, findChromium } from './scripts/support/chromium';

/** These drive the engine without the app, so they need no build. */
const ENGINE_SPECS = /\/(formats|enhance)[^/]*\.spec\.ts$/;

export default defineConfig({
  testDir: 'test/browser',
  // The engine itself uses every core.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'engine', testMatch: ENGINE_SPECS },
    // `--no-deps` reuses the last build.
    { name: 'build', testMatch: 'build.setup.ts' },
    { name: 'app', testIgnore: ENGINE_SPECS, dependencies: ['build'] },
  ],
});
