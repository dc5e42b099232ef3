export const DEFAULT_FEED_PORT = 8787;
