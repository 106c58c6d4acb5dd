import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 5180);
const viteOptions = '--config dev/vite.config.mts --mode development --logLevel error';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is listed as flaky.
  retries: 1,
  workers: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: `http://localhost:${port}`,
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    // A development build keeps React's warnings, and loads faster than the dev server's modules.
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port}`,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180_000,
  },
});
