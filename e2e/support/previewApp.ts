import type { Page } from '@playwright/test';
import { FEED_MAX_AGE_MS } from '@/constants/intervals';
import type { FakeFeed } from '@/dev/feed/fakeFeed';
import type { PreviewOptions } from '@/dev/preview/previewOptions';
import { SETTINGS_KEY } from '@/lib/storage/storageKeys';
import type { Settings } from '@/lib/stores/settingsStore';

/** Drives the built preview against a fake feed of its own. */
export class PreviewApp {
  /** The options of every `open` call. */
  defaultOptions: Partial<PreviewOptions> = {};
  /** The stored settings at the first `open` call. */
  initialSettings: Partial<Settings> = {};

  constructor(
    readonly page: Page,
    readonly feed: FakeFeed,
    readonly ports: { preview: number; feed: number },
  ) {}

  /** Launches the app at `path`. A second call is a relaunch: storage survives. */
  async open(path: string, options: Partial<PreviewOptions> = {}) {
    await this.seedStorage(SETTINGS_KEY, { version: 1, settings: this.initialSettings });
    const url = new URL(path, `http://127.0.0.1:${this.ports.preview}`);
    const parameters = { ...this.defaultOptions, ...options, feedPort: this.ports.feed };
    Object.entries(parameters).forEach(([name, value]) =>
      url.searchParams.set(name, String(value)),
    );
    await this.page.goto(url.href);
  }

  /** Stores `value` before each launch, unless `key` already has a value. */
  async seedStorage(key: string, value: unknown) {
    await this.page.addInitScript(
      (entry) => localStorage.setItem(entry.key, localStorage.getItem(entry.key) ?? entry.json),
      { key, json: JSON.stringify(value) },
    );
  }

  async advanceToNextPoll() {
    const response = this.page.waitForResponse('**/statuses');
    await this.page.clock.fastForward(FEED_MAX_AGE_MS.statuses);
    await response;
  }

  pressButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).click();
  }

  dismissToast() {
    return this.pressButton('Dismiss message');
  }

  getAnnouncements() {
    return this.page.getByRole('log', { name: 'Announcements' }).getByRole('paragraph');
  }
}
