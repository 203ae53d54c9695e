import {defineConfig} from '@playwright/test';
import launchOptions from './scripts/chromium.cjs';

const PORT = 4317;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    actionTimeout: 15_000,
    viewport: {width: 360, height: 720},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
  },
  webServer: {
    command: `vite build && vite preview --host 127.0.0.1 --port ${PORT} --strictPort`,
    port: PORT,
  },
});
