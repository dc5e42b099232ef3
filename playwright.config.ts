import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
  },
  projects: [
    { name: 'behaviour', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    {
      name: 'accessibility',
      testMatch: '*.states.ts',
      grep: /@audit/,
      use: { reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots',
      testMatch: '*.states.ts',
      grep: /@screenshot/,
      use: { reducedMotion: 'reduce' },
    },
  ],
});
