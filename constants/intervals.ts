export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The age at which each feed is read again. */
export const FEED_MAX_AGE_MS = {
  features: DAY_MS,
  statuses: MINUTE_MS,
  tides: 6 * HOUR_MS,
  weather: HOUR_MS,
  cameras: MINUTE_MS,
} as const;

export const FEED_TIMEOUT_MS = 10 * SECOND_MS;
export const FEED_RETRY_INTERVAL_MS = MINUTE_MS;
export const STALE_STATUS_AGE_MS = 2 * HOUR_MS;
/** The amount by which a feed's timestamp may lead the device clock and remain credible. */
export const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
export const LOCATION_FIX_TIMEOUT_MS = 10 * SECOND_MS;
export const TOAST_DURATION_MS = 6 * SECOND_MS;

/** The age past which a camera list and its snapshots no longer describe the present. */
export const STALE_CAMERA_LIST_AGE_MS = 5 * MINUTE_MS;
/** The time without playback progress after which a stream is buffering, not live. */
export const STREAM_STALL_THRESHOLD_MS = 1.5 * SECOND_MS;
/** The time without playback progress after which a stream is unavailable. */
export const STREAM_TIMEOUT_MS = 10 * SECOND_MS;
