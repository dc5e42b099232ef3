import { useMemo } from 'react';
import { sortNorthToSouth } from '@/lib/domain/geometry';
import type { Feature, FeatureType } from '@/lib/domain/models';
import { buildFeedQuery, FEATURES_FEED_KEY } from '@/lib/feeds/feedQueries';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

export function useFeatures(): FeedResult<Feature[]> {
  const { feedClient } = useServices();
  const feed = useFeed(buildFeedQuery(FEATURES_FEED_KEY, feedClient.getFeatures));
  return { ...feed, data: feed.data?.features };
}

/** Returns the features of `featureType`, north to south. */
export function useFeaturesOfType(featureType: FeatureType): FeedResult<Feature[]> {
  const feed = useFeatures();
  const data = useMemo(
    () => feed.data && sortNorthToSouth(feed.data.filter(({ type }) => type === featureType)),
    [feed.data, featureType],
  );
  return { ...feed, data };
}
