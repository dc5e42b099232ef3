import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StatusItem } from '@/lib/domain/models';
import type { CountyFeedClient } from '@/lib/feeds/countyFeedClient';
import {
  buildFeedQuery,
  checkFeatureVersion,
  expireFutureReads,
  STATUSES_FEED_KEY,
} from '@/lib/feeds/feedQueries';
import { applyStatusPoll, recordFailedPoll } from '@/lib/stores/statusStore';
import { useIsConnected, useIsForeground } from './useDeviceState';
import { useFeatures } from './useFeatures';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

function buildStatusQuery(feedClient: CountyFeedClient): UseQueryOptions<StatusItem[]> {
  return buildFeedQuery(STATUSES_FEED_KEY, feedClient.getStatuses, applyStatusPoll);
}

/** Runs the app's only status poll, and keeps the features current. Mount it once. */
export function useStatusPoll(): void {
  const { feedClient } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isConnected = useIsConnected();

  useFeatures();
  // A `staleTime` of 0 polls at once on launch, on reconnection and on return to the foreground.
  const { isError } = useQuery({ ...buildStatusQuery(feedClient), staleTime: 0 });

  useEffect(() => {
    if (isError) recordFailedPoll();
  }, [isError]);

  // A poll that spans the background or a disconnection is out of date by the time that it ends.
  useEffect(() => {
    if (!isForeground || !isConnected) return;
    return () => void queryClient.cancelQueries({ queryKey: STATUSES_FEED_KEY });
  }, [isForeground, isConnected, queryClient]);

  useEffect(() => {
    if (!isForeground) return;
    void expireFutureReads(queryClient);
    void checkFeatureVersion(queryClient, feedClient);
  }, [isForeground, queryClient, feedClient]);
}

/** Observes the poll without starting one. Renders after every poll, so use it in a leaf. */
export function useStatusFeed(): FeedResult<StatusItem[]> {
  const { feedClient } = useServices();
  return useFeed({ ...buildStatusQuery(feedClient), enabled: false });
}

/** Returns the pull-to-refresh handler: it polls and checks the feature version. Never rejects. */
export function useStatusRefresh(): () => Promise<unknown> {
  const { feedClient } = useServices();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      queryClient.refetchQueries({ queryKey: STATUSES_FEED_KEY }, { cancelRefetch: false }),
      checkFeatureVersion(queryClient, feedClient),
    ]);
}
