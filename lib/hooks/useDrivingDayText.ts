import { type CountyDate, getCountyDate } from '@/lib/domain/countyTime';
import { describeDrivingDay, getDrivingDay } from '@/lib/domain/drivingIntervals';
import { useBeachTides } from './useBeachTides';
import { useClock } from './useClock';

/** Describes the best times to drive on `date` in one line. Undefined until the tides load. */
export function useDrivingDayText(date: CountyDate): string | undefined {
  const { data: tides } = useBeachTides();
  return useClock(
    (nowMs) =>
      tides && describeDrivingDay(getDrivingDay(tides.samples, date, nowMs), getCountyDate(nowMs)),
  );
}
