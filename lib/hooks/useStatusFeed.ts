import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StatusItem } from '@/lib/domain/models';
import type { CountyFeedClient } from '@/lib/feeds/countyFeedClient';
import { buildFeedQuery, checkFeatureVersion, STATUSES_FEED_KEY } from '@/lib/feeds/feedQueries';
import { applyStatusPoll } from '@/lib/stores/statusStore';
import { useIsForeground } from './useDeviceState';
import { useFeatures } from './useFeatures';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

function buildStatusQuery(feedClient: CountyFeedClient): UseQueryOptions<StatusItem[]> {
  return buildFeedQuery(STATUSES_FEED_KEY, async () => {
    const items = await feedClient.getStatuses();
    applyStatusPoll(items);
    return items;
  });
}

/** Runs the app's only status poll, and keeps the features current. Mount it once. */
export function useStatusPoll(): void {
  const { feedClient } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();

  useFeatures();
  // A `staleTime` of 0 polls at once on launch, on reconnection and on return to the foreground.
  useQuery({ ...buildStatusQuery(feedClient), staleTime: 0, notifyOnChangeProps: [] });

  useEffect(() => {
    if (isForeground) void checkFeatureVersion(queryClient, feedClient);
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
