import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './scripts/findChromiumPath';

// Not the ports of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
const SERVER_PORT = PREVIEW_PORT + 1;
const BUILD_OPTIONS = `--outDir ../build/e2e-${PREVIEW_PORT} --logLevel error`;

const env = { PORT: String(SERVER_PORT), RATE_LIMIT_PER_MINUTE: '1000' };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  webServer: [
    { command: 'npm run dev -w server', port: SERVER_PORT, env, timeout: 180_000 },
    {
      command: `vite build ${BUILD_OPTIONS} && vite preview ${BUILD_OPTIONS} --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env,
      timeout: 180_000,
    },
  ],
});
