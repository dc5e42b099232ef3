import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useIsConnected } from './useDeviceState';

export interface FeedResult<Data> {
  /** The latest successful read, from the network or the cache. A failure never clears it. */
  data: Data | undefined;
  fetchedAtMs: number | undefined;
  /** True when the latest read failed. */
  hasFailed: boolean;
  /** True when the latest read failed or the device has no connection. */
  isOffline: boolean;
  /** Reads now, or joins the read in progress. Never rejects. */
  refresh(): Promise<void>;
}

/** Runs a query from `buildFeedQuery`. Each resource wraps this in a hook of its own. */
export function useFeed<Data>(options: UseQueryOptions<Data>): FeedResult<Data> {
  const { data, dataUpdatedAt, errorUpdatedAt, isError, refetch } = useQuery(options);
  const isConnected = useIsConnected();
  const refresh = useCallback(async () => {
    await refetch({ cancelRefetch: false });
  }, [refetch]);

  return {
    data,
    fetchedAtMs: dataUpdatedAt === 0 ? undefined : dataUpdatedAt,
    hasFailed: isError,
    // A query with no data clears `isError` for the duration of each retry.
    isOffline: isError || (data === undefined && errorUpdatedAt > 0) || !isConnected,
    refresh,
  };
}

/** Returns a function that reads every failed feed in use again. */
export function useFailedFeedRetry(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.refetchQueries(
      { type: 'active', predicate: ({ state }) => state.status === 'error' },
      { cancelRefetch: false },
    );
}
