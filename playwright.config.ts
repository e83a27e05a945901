import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];
const EXPORT_PORT = 8090;

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath)
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  return chromiumPath;
}

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  grepInvert: /@layout/, // These repeat a state with extreme data, for `npm run screenshots`.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export dev --platform web && sirv dev/dist --single --quiet --host localhost --port ${EXPORT_PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        cwd: __dirname,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
