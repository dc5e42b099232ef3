import { test as base, expect } from '@playwright/test';
import { FakeFeed } from '@/dev/feed/fakeFeed';
import { TEST_INSTANT } from '@/dev/testing/testInstant';
import type { PreviewApp } from './previewApp';
import { servePreview } from './servers';

/** Chromium itself logs this for each request that a test makes fail. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

/** `app` starts its clock at `now`, and fails the test on any console warning or error. */
export const test = base.extend<{ now: string; app: PreviewApp }>({
  now: [TEST_INSTANT, { option: true }],

  app: async ({ page, now }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !message.text().startsWith(FAILED_REQUEST_MESSAGE))
        problems.push(message.text());
    });
    await page.clock.install({ time: now });

    await servePreview(page, new FakeFeed(() => Date.parse(now)), provide);
    expect(problems).toEqual([]);
  },
});

export { expect };
