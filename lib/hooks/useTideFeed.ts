import type { TideFeed } from '@/lib/domain/models';
import { buildFeedQuery } from '@/lib/feeds/feedQueries';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

export function useTideFeed(stationId: string): FeedResult<TideFeed> {
  const { feedClient } = useServices();
  return useFeed(
    buildFeedQuery(['tides', encodeURIComponent(stationId)], () => feedClient.getTides(stationId)),
  );
}
