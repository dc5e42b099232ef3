import { useMemo } from 'react';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { buildTidePrediction, type TidePrediction } from '@/lib/domain/tidePrediction';
import type { FeedResult } from './useFeed';
import { useTideFeed } from './useTideFeed';

/** Returns the tides that matter to a driver: the default station's, whichever one is selected. */
export function useBeachTides(): FeedResult<TidePrediction> {
  const feed = useTideFeed(DEFAULT_TIDE_STATION_ID);
  const data = useMemo(() => feed.data && buildTidePrediction(feed.data), [feed.data]);
  return { ...feed, data };
}
