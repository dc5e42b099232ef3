import { STALE_CAMERA_LIST_AGE_MS } from '@/constants/intervals';
import type { Camera } from '@/lib/domain/models';
import { useClock } from './useClock';
import type { FeedResult } from './useFeed';

/**
 * Returns the time of the last read of `feed`, which versions the snapshots so that they refresh
 * with the list. Returns `undefined` while that read is stale.
 */
export function useSnapshotTimestamp({
  fetchedAtMs = 0,
}: FeedResult<Camera[]>): number | undefined {
  return useClock((nowMs) =>
    nowMs - fetchedAtMs > STALE_CAMERA_LIST_AGE_MS ? undefined : fetchedAtMs,
  );
}
