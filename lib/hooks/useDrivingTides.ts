import { useMemo } from 'react';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { buildTideCurve, type TideSample } from '@/lib/domain/tideCurve';
import type { FeedResult } from './useFeed';
import { useTideFeed } from './useTideFeed';

/** Returns the default station's levels. The driving threshold holds for no other station. */
export function useDrivingTides(): FeedResult<TideSample[]> {
  const feed = useTideFeed(DEFAULT_TIDE_STATION_ID);
  const data = useMemo(() => feed.data && buildTideCurve(feed.data).samples, [feed.data]);
  return { ...feed, data };
}
