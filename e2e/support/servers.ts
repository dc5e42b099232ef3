import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves `app` on a free loopback port while `run` is pending. */
export async function serveDuring(app: Hono, run: (port: number) => Promise<void>) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }) as Server;
  await once(server, 'listening');
  await run((server.address() as AddressInfo).port);
  server.close();
  server.closeAllConnections();
}

/** The built preview, as a single-page app. */
export function createPreviewHost() {
  return new Hono()
    .use(serveStatic({ root: 'dev/dist' }))
    .use(serveStatic({ path: 'dev/dist/index.html' }));
}
