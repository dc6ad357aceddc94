import { defineConfig } from '@playwright/test';
import which from 'which';
import { TARGET_STACK } from './e2e/support/targetStack';

const E2E_STACK_SERVER = {
  command: 'exec node --import tsx dev/runner/runE2eStack.ts',
  wait: { stdout: /The e2e stack is ready/ },
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/buildBundle.ts',
  webServer: TARGET_STACK.name === 'e2e' ? E2E_STACK_SERVER : undefined,
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      // Undefined selects the browser that `npx playwright install chromium` downloads.
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
    },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});
