import { type CountyDate, getCountyDate } from '@/lib/domain/countyTime';
import { describeDrivingDay, getDrivingDay } from '@/lib/domain/drivingIntervals';
import { useBeachTides } from './useBeachTides';
import { useClock } from './useClock';

/** Describes the best times to drive on each of `dates`. Undefined until the tides load. */
export function useDrivingDayTexts(dates: readonly CountyDate[]): string[] | undefined {
  const { data: tides } = useBeachTides();
  return useClock((nowMs) => {
    if (!tides) return undefined;
    const today = getCountyDate(nowMs);
    return dates.map((date) =>
      describeDrivingDay(getDrivingDay(tides.samples, date, nowMs), today),
    );
  });
}
