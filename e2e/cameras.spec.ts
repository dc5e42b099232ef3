import type { Page } from '@playwright/test';
import { STREAM_TIMEOUT_MS } from '@/constants/intervals';
import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';

/** Two playlist reloads of an active player. */
const IDLE_OBSERVATION_MS = 4000;
const CLIP_DURATION_SECONDS = 8;

const getLiveLabel = (page: Page) => page.getByText('Live', { exact: true });
const getPlaybackTime = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
const countSnapshotRequests = (app: PreviewApp) =>
  app.feed.requestPaths.filter((path) => path.includes('/snapshot.')).length;

async function openCameraTile(app: PreviewApp, name: string) {
  await app.open('/cameras');
  await app.page.getByRole('button', { name }).click();
}

async function playStream(app: PreviewApp) {
  await openCameraTile(app, 'North Jetty');
  await expect(getLiveLabel(app.page)).toBeVisible({ timeout: STREAM_TIMEOUT_MS });
}

test('an online camera plays within 10 s', async ({ app, page }) => {
  await playStream(app);
  const startTime = await getPlaybackTime(page);
  await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(startTime);
});

test('a stream continues past the end of its clip', async ({ app, page }) => {
  await playStream(app);
  const startTime = await getPlaybackTime(page);
  await expect
    .poll(() => getPlaybackTime(page), { timeout: 30_000 })
    .toBeGreaterThan(startTime + CLIP_DURATION_SECONDS);
});

test('Pause stops the video', async ({ app, page }) => {
  await playStream(app);
  await app.pressButton('Pause');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('Play after a pause returns to live', async ({ app, page }) => {
  await playStream(app);
  await app.pressButton('Pause');
  await app.pressButton('Play');
  await expect(getLiveLabel(page)).toBeVisible();
});

test('the video is muted until Unmute', async ({ app, page }) => {
  await playStream(app);
  await expect(page.locator('video')).toHaveJSProperty('muted', true);
  await app.pressButton('Unmute');
  await expect(page.locator('video')).toHaveJSProperty('muted', false);
});

test('the video is fitted inside the window, so a panorama is not cropped', async ({
  app,
  page,
}) => {
  await playStream(app);
  await expect(page.locator('video')).toHaveCSS('object-fit', 'contain');
  await expect(page.locator('video')).toBeInViewport({ ratio: 1 });
});

test('a stream whose playlist is 404 shows "Stream unavailable"', async ({ app, page }) => {
  await openCameraTile(app, 'Flagler Ave');
  await expect(page.getByRole('heading', { name: 'Stream unavailable' })).toBeVisible({
    timeout: STREAM_TIMEOUT_MS,
  });
});

test('a stream whose segments are 403 shows "Stream unavailable"', async ({ app, page }) => {
  await page.route(/segment-/, (route) => route.fulfill({ status: 403 }));
  await openCameraTile(app, 'North Jetty');
  await expect(page.getByRole('heading', { name: 'Stream unavailable' })).toBeVisible({
    timeout: STREAM_TIMEOUT_MS,
  });
});

test('no playlist or segment is requested after the player closes', async ({ app, page }) => {
  const listStreamRequests = () =>
    app.feed.requestPaths.filter((path) => /\.(m3u8|m4s)/.test(path));
  await playStream(app);
  await app.pressButton('Close');
  await expect(page.locator('video')).toHaveCount(0);
  await app.advanceToNextPoll();
  const expectedRequests = listStreamRequests();
  await page.waitForTimeout(IDLE_OBSERVATION_MS);
  expect(listStreamRequests()).toEqual(expectedRequests);
});

test('snapshots reload each minute', async ({ app, page }) => {
  await app.open('/cameras');
  await expect.poll(() => countSnapshotRequests(app)).toBe(6);
  await app.advanceToNextPoll();
  await expect.poll(() => countSnapshotRequests(app)).toBe(12);
});

test('no snapshot is requested while another tab is focused', async ({ app, page }) => {
  await app.open('/cameras');
  await expect.poll(() => countSnapshotRequests(app)).toBe(6);
  await page.getByRole('tab', { name: 'Ramps' }).click();
  await page.getByText('Checked just now').waitFor();
  await app.advanceToNextPoll();
  await page.waitForTimeout(IDLE_OBSERVATION_MS);
  expect(countSnapshotRequests(app)).toBe(6);
});
