import { defineConfig } from '@playwright/test';
import which from 'which';

import { MAIL_INBOX_URL, PORTS, PREVIEW_URL, SERVER_URL } from './tests/e2e/support/addresses';

const SERVER_START_TIMEOUT_MS = 180_000;

export default defineConfig({
  testDir: 'tests/e2e',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'renders/**'] },
    { name: 'renders', testMatch: 'renders/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
  ],
  webServer: [
    {
      command: `expo start dev --web --port ${PORTS.preview}`,
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
      reuseExistingServer: true,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `maildev --ip 127.0.0.1 --smtp ${PORTS.smtp} --web ${PORTS.mailInbox} --silent`,
      url: MAIL_INBOX_URL,
      reuseExistingServer: true,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: '.venv/bin/python -m dev --temporary-database',
      cwd: 'server',
      url: `${SERVER_URL}/health`,
      env: {
        SERVER_PORT: String(PORTS.server),
        FAKE_SERVICES_PORT: String(PORTS.fakeServices),
        SMTP_PORT: String(PORTS.smtp),
      },
      // The server drops its database when it receives SIGINT.
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      reuseExistingServer: true,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
