import { type ReactNode, useMemo } from 'react';
import { Notice } from '@/components/ui/Notice';
import { getCountyDate } from '@/lib/domain/countyTime';
import { listForecastDays } from '@/lib/domain/forecastDays';
import type { ForecastRow } from '@/lib/domain/forecastRows';
import { useClock } from '@/lib/hooks/useClock';
import { DailyCard } from './DailyCard';
import { HourlyCard } from './HourlyCard';
import { WeatherHero } from './WeatherHero';

interface ForecastCardsProps {
  rows: readonly ForecastRow[];
  currentRow: ForecastRow | undefined;
  fetchedAtMs: number | undefined;
  onRetry(): void;
}

/** The current conditions, the next 24 hours and the week. */
export function ForecastCards({
  rows,
  currentRow,
  fetchedAtMs,
  onRetry,
}: ForecastCardsProps): ReactNode {
  const today = useClock(getCountyDate);
  const days = useMemo(() => listForecastDays(rows, today), [rows, today]);
  return (
    <>
      {currentRow ? (
        <WeatherHero row={currentRow} range={days.find(({ date }) => date === today)} />
      ) : (
        <Notice
          icon="stale"
          title="No current weather"
          message="The last forecast on this device doesn’t cover this hour."
          action={{ title: 'Try again', onPress: onRetry }}
        />
      )}
      <HourlyCard rows={rows} currentRow={currentRow} fetchedAtMs={fetchedAtMs} />
      <DailyCard days={days} today={today} />
    </>
  );
}
