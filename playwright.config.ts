import './dev/backendEnvironment';

import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST, PORTS } from './dev/endpoints';
import { findChromium } from './dev/runner/findChromium';

export default defineConfig({
  reporter: 'list',
  // The tests share one backend, and with it one moderation queue.
  workers: 1,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${PORTS.preview}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'pages', testDir: 'tests/pages' },
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
