import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = process.env.PREVIEW_PORT ?? '8090';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  fullyParallel: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `npm run dev -- --no-dev --port ${port}`,
    // The bundle's URL, so that the first build ends before the tests start.
    url: `http://localhost:${port}/index.tsx.bundle?platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
