import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Page } from '@playwright/test';
import { Hono } from 'hono';
import type { FakeFeed } from '@/dev/feed/fakeFeed';
import { PreviewApp } from './previewApp';

/** Serves `app` on a free loopback port while `run` is pending. */
async function runWithServer(app: Hono, run: (port: number) => Promise<void>) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(server, 'listening');
  await run((server.address() as AddressInfo).port);
  server.close();
  server.closeAllConnections();
}

/** The built preview, as a single-page app. */
function createPreviewHost() {
  return new Hono()
    .use(serveStatic({ root: 'dev/dist' }))
    .use(serveStatic({ path: 'dev/dist/index.html' }));
}

/** Serves the preview and `feed` while `run` is pending. */
export function servePreview(page: Page, feed: FakeFeed, run: (app: PreviewApp) => Promise<void>) {
  return runWithServer(createPreviewHost(), (previewPort) =>
    runWithServer(feed.app, (feedPort) =>
      run(new PreviewApp(page, feed, { preview: previewPort, feed: feedPort })),
    ),
  );
}
