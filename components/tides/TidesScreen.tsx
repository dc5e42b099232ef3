import { type ReactNode, useDeferredValue } from 'react';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { WeatherSection } from '@/components/weather/WeatherSection';
import type { FeedResult } from '@/lib/hooks/useFeed';
import { useStationTides } from '@/lib/hooks/useStationTides';
import { useTownForecast } from '@/lib/hooks/useTownForecast';
import { DaylightTiles } from './DaylightTiles';
import { TideSection } from './TideSection';

function findOldestOfflineFeed(feeds: FeedResult<unknown>[]): FeedResult<unknown> | undefined {
  return feeds
    .filter(({ data, isOffline }) => isOffline && data !== undefined)
    .sort((first, second) => (first.fetchedAtMs ?? 0) - (second.fetchedAtMs ?? 0))[0];
}

/** The Tides & Weather tab. Its two feeds load and fail independently. */
export function TidesScreen(): ReactNode {
  const tides = useStationTides();
  const forecast = useTownForecast();
  // The forecast is most of the screen's render cost, and starts below the chart's first frame.
  const isForecastMounted = useDeferredValue(true, false);
  const feeds = [tides, forecast];
  const offlineFeed = findOldestOfflineFeed(feeds);
  // With a station list, the sections remain, so that the user can return to a cached station.
  const isUnavailable =
    tides.stations.length === 0 && feeds.every(({ data, hasFailed }) => hasFailed && !data);

  return (
    <ScrollScreen
      banner={offlineFeed && <OfflineBanner feed={offlineFeed} />}
      onRefresh={() => Promise.all(feeds.map(({ refresh }) => refresh()))}
    >
      {isUnavailable ? (
        <FeedFallback hasFailed subject="tides and weather" />
      ) : (
        <>
          <TideSection tides={tides} />
          <DaylightTiles />
          {isForecastMounted && <WeatherSection forecast={forecast} />}
        </>
      )}
    </ScrollScreen>
  );
}
