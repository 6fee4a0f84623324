import { defineConfig } from '@playwright/test';
import which from 'which';
import { LOOPBACK_HOST, PORTS, WEB_URL } from './dev/environment';

function findChromium() {
  // The headless shell starts each test's context faster than the full browser.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  return (
    process.env.CHROMIUM_PATH ??
    names.map(name => which.sync(name, { nothrow: true })).find(Boolean)
  );
}

/** Not `vite preview`, which compresses the bundle again for every test. */
export function getServeCommand(directory, port) {
  return `npx sirv ${directory} --single --etag --quiet --host ${LOOPBACK_HOST} --port ${port}`;
}

export default defineConfig({
  testDir: 'test/browser',
  // The mock school has one clock and one fault state.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),

  reporter: 'list',
  timeout: 90_000,
  // The Functions emulator starts a process for each concurrent call.
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_URL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // No test may reach a real host.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  webServer: [
    {
      command: 'npm run dev:school',
      port: PORTS.school,
      cwd: __dirname,
      reuseExistingServer: true,
    },
    {
      command: getServeCommand('dev/dist', PORTS.web),
      port: PORTS.web,
      cwd: __dirname,
      reuseExistingServer: true,
    },
  ],
});
