import type { ReactNode } from 'react';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import type { TownForecast } from '@/lib/hooks/useTownForecast';
import { ForecastCards } from './ForecastCards';
import { TownSelector } from './TownSelector';

/** The town selector and that town's forecast. */
export function WeatherSection({ forecast }: { forecast: TownForecast }): ReactNode {
  const { data: rows, currentRow, fetchedAtMs, hasFailed, refresh, town, towns } = forecast;
  return (
    <>
      {town && <TownSelector towns={towns} selectedTown={town} />}
      {rows ? (
        <ForecastCards
          rows={rows}
          currentRow={currentRow}
          fetchedAtMs={fetchedAtMs}
          onRetry={refresh}
        />
      ) : (
        <FeedFallback hasFailed={hasFailed} subject="the forecast">
          {/* The heights match the cards, so that a change of town keeps the scroll offset. */}
          <Placeholder height={230} />
          <Placeholder height={182} />
          <Placeholder height={591} />
        </FeedFallback>
      )}
    </>
  );
}
