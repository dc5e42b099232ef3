import type { QueryClient, QueryState, UseQueryOptions } from '@tanstack/react-query';
import { FEED_MAX_AGE_MS, FEED_RETRY_INTERVAL_MS, SECOND_MS } from '@/constants/intervals';
import type { FeatureFeed } from '@/lib/domain/models';
import type { CountyFeedClient } from './countyFeedClient';
import { type FeedKey, writeFeedCache } from './feedCache';

export const FEATURES_FEED_KEY: FeedKey = ['features'];
export const STATUSES_FEED_KEY: FeedKey = ['statuses'];

function getRefetchDelayMs(state: QueryState, maxAgeMs: number): number {
  if (state.status === 'error') return FEED_RETRY_INTERVAL_MS;
  const remainingMs = state.dataUpdatedAt + maxAgeMs - Date.now();
  return Math.min(maxAgeMs, Math.max(SECOND_MS, remainingMs));
}

/** Builds a query that caches each result in storage and reads again when the result expires. */
export function buildFeedQuery<Data>(
  feedKey: FeedKey,
  readFeed: () => Promise<Data>,
  onRead?: (data: Data) => void,
): UseQueryOptions<Data> {
  const maxAgeMs = FEED_MAX_AGE_MS[feedKey[0]];
  return {
    queryKey: feedKey,
    queryFn: async ({ signal }) => {
      const data = await readFeed();
      // A cancelled read may end after a newer one, whose result it must not replace.
      if (signal.aborted) return data;
      onRead?.(data);
      void writeFeedCache(feedKey, data);
      return data;
    },
    staleTime: maxAgeMs,
    refetchInterval: ({ state }) => getRefetchDelayMs(state, maxAgeMs),
  };
}

/** Reloads the features when the county's version differs. A failed check changes nothing. */
export async function checkFeatureVersion(
  queryClient: QueryClient,
  feedClient: CountyFeedClient,
): Promise<void> {
  const version = await feedClient.getFeatureVersion().catch(() => undefined);
  const cachedFeed = queryClient.getQueryData<FeatureFeed>(FEATURES_FEED_KEY);
  if (version === undefined || version === cachedFeed?.version) return;
  await queryClient.invalidateQueries({ queryKey: FEATURES_FEED_KEY }, { cancelRefetch: false });
}

/** Expires each read that is dated in the future, as it is after the device clock moves back. */
export function expireFutureReads(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries(
    { predicate: ({ state }) => state.dataUpdatedAt > Date.now() },
    { cancelRefetch: false },
  );
}
