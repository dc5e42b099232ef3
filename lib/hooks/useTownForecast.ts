import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildForecastRows, findCurrentRow, type ForecastRow } from '@/lib/domain/forecastRows';
import type { WeatherHour } from '@/lib/domain/models';
import { listTowns, selectTown, type Town } from '@/lib/domain/towns';
import type { CountyFeedClient } from '@/lib/feeds/countyFeedClient';
import { buildFeedQuery } from '@/lib/feeds/feedQueries';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { useClock } from './useClock';
import { useFeatures } from './useFeatures';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

export interface TownForecast extends FeedResult<ForecastRow[]> {
  towns: Town[];
  town: Town | undefined;
  currentRow: ForecastRow | undefined;
}

function buildWeatherQuery(
  feedClient: CountyFeedClient,
  town: Town | undefined,
): UseQueryOptions<WeatherHour[]> {
  if (!town) return { queryKey: ['weather'], queryFn: skipToken };
  const { lat, lon } = town;
  return buildFeedQuery(['weather', `${lat.toFixed(4)},${lon.toFixed(4)}`], () =>
    feedClient.getWeather(lat, lon),
  );
}

/** Returns the forecast for the selected town's point. The user's position is never an input. */
export function useTownForecast(): TownForecast {
  const { feedClient } = useServices();
  const featureFeed = useFeatures();
  const savedName = useSettingsStore(({ weatherTown }) => weatherTown);
  const towns = useMemo(() => listTowns(featureFeed.data ?? []), [featureFeed.data]);
  const town = selectTown(towns, savedName);

  const feed = useFeed(buildWeatherQuery(feedClient, town));
  const data = useMemo(() => feed.data && buildForecastRows(feed.data), [feed.data]);
  const currentRow = useClock((nowMs) => data && findCurrentRow(data, nowMs));
  // Towns come from the features, so until those load, their read is the one to report and retry.
  return { ...(town ? feed : featureFeed), data, towns, town, currentRow };
}
