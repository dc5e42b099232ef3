import { serve } from '@hono/node-server';
import { FakeFeed } from './fakeFeed';
import { DEFAULT_FEED_PORT } from './feedPort';

const INSTRUCTIONS = `
Shoreway
  Browser preview   http://localhost:8081
  Phone             run "npm run ios" or "npm run android" in a second terminal
  Feed controls     http://localhost:${DEFAULT_FEED_PORT}/control
`;

// Like Metro, the feed listens on every interface, so that a phone on the same network reaches it.
serve({ fetch: new FakeFeed().app.fetch, port: DEFAULT_FEED_PORT }, () =>
  console.log(INSTRUCTIONS),
);
