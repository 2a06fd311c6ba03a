import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { findChromium } from './e2e/support/chromium';

/** A zone without daylight saving in which it is now 11:00 to 11:59, so that no run spans midnight. */
function getMiddayTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 11;
  if (hoursBehindUtc === 0) return 'UTC';
  return `Etc/GMT${hoursBehindUtc > 0 ? '+' : ''}${hoursBehindUtc}`;
}

export default defineConfig({
  globalSetup: './e2e/support/buildWebApp.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/e2e/screenshots/**',
      fullyParallel: true,
      use: { timezoneId: getMiddayTimeZone() },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      // The scenes share the demo company.
      workers: 1,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
  webServer: {
    name: 'server',
    command: 'exec node scripts/python.js -m dev.e2e',
    // Playwright copies each named group to an environment variable in upper case.
    wait: {
      stdout:
        /app=(?<e2e_app_url>\S+) api=(?<e2e_api_url>\S+) simulator=(?<e2e_simulator_url>\S+)\n/,
    },
    // The server drops its database when it stops.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
