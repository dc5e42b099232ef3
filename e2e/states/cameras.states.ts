import type { PreviewApp } from '../support/previewApp';
import { defineScreenStates } from '../support/screenStates';

async function openLiveStream(app: PreviewApp) {
  await app.open('/camera/north-jetty');
  await app.page.getByText('Live', { exact: true }).waitFor();
}

defineScreenStates('cameras', [
  {
    name: 'content',
    async open(app, page) {
      await app.open('/cameras');
      await page.getByText('5 of 6 online').waitFor();
    },
  },
  {
    name: 'snapshot-failed',
    async open(app, page) {
      await page.route(/(north-shore|dunlawton)\/snapshot/, (route) => route.abort());
      await app.open('/cameras');
      await page.getByText('No picture').first().waitFor();
    },
  },
  {
    name: 'loading',
    async open(app, page) {
      app.feed.faults.set('cameras', 'slow');
      await app.open('/cameras');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'empty',
    async open(app, page) {
      app.feed.bodyOverrides.set('cameras', []);
      await app.open('/cameras');
      await page.getByText('No cameras listed').waitFor();
    },
  },
  {
    name: 'needs-connection',
    async open(app, page) {
      await app.open('/cameras', { network: 'offline' });
      await page.getByText('Needs connection').waitFor();
      await app.dismissToast();
    },
  },
]);

defineScreenStates('player', [
  { name: 'live', open: openLiveStream },
  {
    name: 'connecting',
    async open(app, page) {
      // The handler never responds, so the playlist request stays pending.
      await page.route(/live\.m3u8/, () => {});
      await app.open('/camera/andy-romano-park');
      await page.getByText('Loading', { exact: true }).waitFor();
    },
  },
  {
    name: 'landscape',
    async open(app, page) {
      const { width, height } = page.viewportSize();
      await page.setViewportSize({ width: height, height: width });
      await openLiveStream(app);
    },
  },
  {
    name: 'unavailable',
    async open(app, page) {
      await app.open('/camera/flagler-ave');
      await page.getByRole('heading', { name: 'Stream unavailable' }).waitFor();
    },
  },
  {
    name: 'not-found',
    async open(app, page) {
      await app.open('/camera/unknown-id');
      await page.getByText('Camera not found').waitFor();
    },
  },
]);
