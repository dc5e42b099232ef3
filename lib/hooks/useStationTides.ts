import { useEffect, useMemo } from 'react';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import type { TideFeed, TideStation } from '@/lib/domain/models';
import { buildTidePrediction, type TidePrediction } from '@/lib/domain/tidePrediction';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import type { FeedResult } from './useFeed';
import { useTideFeed } from './useTideFeed';

export interface StationTides extends FeedResult<TidePrediction> {
  /** The stations that the county offers. */
  stations: TideStation[];
  /** The station of `data`. Undefined while `stations` does not list it. */
  station: TideStation | undefined;
}

function isStationOmitted(feed: TideFeed | undefined, stationId: string): boolean {
  return feed !== undefined && !feed.stations.some(({ id }) => id === stationId);
}

/** Returns the tides of the saved station, or of the default when its feed omits the saved one. */
export function useStationTides(): StationTides {
  const savedId = useSettingsStore(({ tideStationId }) => tideStationId);
  const { data: defaultData, refresh: refreshDefaultFeed } = useTideFeed(DEFAULT_TIDE_STATION_ID);
  const stationId = isStationOmitted(defaultData, savedId) ? DEFAULT_TIDE_STATION_ID : savedId;
  const feed = useTideFeed(stationId);

  // The cached station list may predate a removal, which shows first in the station's own read.
  const isRemovalPossible =
    stationId !== DEFAULT_TIDE_STATION_ID &&
    (feed.hasFailed || isStationOmitted(feed.data, stationId));
  useEffect(() => {
    if (isRemovalPossible) void refreshDefaultFeed();
  }, [isRemovalPossible, refreshDefaultFeed]);

  const data = useMemo(() => feed.data && buildTidePrediction(feed.data), [feed.data]);
  const stations = (defaultData ?? feed.data)?.stations ?? [];
  return { ...feed, data, stations, station: stations.find(({ id }) => id === stationId) };
}
