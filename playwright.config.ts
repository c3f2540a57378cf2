import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const BASE_URL = 'http://localhost:8081';
const MAX_WORKER_COUNT = 4;
const SCREEN_TESTS = '**/e2e/screens/*.spec.ts';
const SCREEN_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1180, height: 820 },
];

/** Command names, then the install paths on macOS and Windows, where a browser is not on PATH. */
const BROWSER_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
];

function findBrowserPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSER_COMMANDS;
  for (const command of commands) {
    const browserPath = which.sync(command, { nothrow: true });
    if (browserPath) return browserPath;
  }
  throw new Error(
    `No Chromium or Chrome executable found (tried ${commands.join(', ')}). ` +
      'Add one to PATH, or set CHROMIUM_PATH to its path.',
  );
}

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildBundle.ts',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowserPath() },
  },
  projects: [
    { name: 'flows', testIgnore: SCREEN_TESTS },
    ...SCREEN_VIEWPORTS.map((viewport) => ({
      name: `${viewport.width}x${viewport.height}`,
      testMatch: SCREEN_TESTS,
      use: { viewport },
    })),
  ],
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
