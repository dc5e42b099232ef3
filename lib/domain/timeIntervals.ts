import { addCountyDays, type CountyDate, getCountyDate, getCountyInstant } from './countyTime';
import type { TimeInterval } from './models';

export function containsInstant({ startMs, endMs }: TimeInterval, instantMs: number): boolean {
  return instantMs >= startMs && instantMs < endMs;
}

export function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Returns `date` from midnight to midnight: 23 or 25 hours at a clock change. */
export function getDayInterval(date: CountyDate): TimeInterval {
  return {
    startMs: getCountyInstant(date, '00:00'),
    endMs: getCountyInstant(addCountyDays(date, 1), '00:00'),
  };
}

/** Lists the dates that overlap the interval, in ascending order. */
export function listCountyDates({ startMs, endMs }: TimeInterval): CountyDate[] {
  const dates: CountyDate[] = [];
  const lastDate = getCountyDate(endMs - 1);
  for (let date = getCountyDate(startMs); date <= lastDate; date = addCountyDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
