import { FIXED_HOURS_SEASON } from '@/constants/county';
import {
  addCountyDays,
  type CountyDate,
  formatClockTime,
  getCountyDate,
  getCountyInstant,
} from './countyTime';
import { getDaylight } from './daylight';
import type { TimeInterval } from './models';
import { containsInstant } from './timeIntervals';

export const OUTSIDE_HOURS_TEXT = 'Outside driving hours';

/** Returns the posted hours in which vehicles may be on the beach on `date`. */
export function getDrivingHours(date: CountyDate): TimeInterval {
  const { firstDay, lastDay, openingTime, closingTime } = FIXED_HOURS_SEASON;
  const { sunriseMs, sunsetMs } = getDaylight(date);
  const monthAndDay = date.slice('yyyy-'.length);
  if (monthAndDay < firstDay || monthAndDay > lastDay) {
    return { startMs: sunriseMs, endMs: sunsetMs };
  }
  return {
    startMs: getCountyInstant(date, openingTime),
    endMs: Math.min(getCountyInstant(date, closingTime), sunsetMs),
  };
}

export function isWithinDrivingHours(instantMs: number): boolean {
  return containsInstant(getDrivingHours(getCountyDate(instantMs)), instantMs);
}

/** Describes the next start of driving hours: "Driving starts tomorrow at 7:19 AM". */
export function formatNextOpening(nowMs: number): string {
  const today = getCountyDate(nowMs);
  const isBeforeOpening = nowMs < getDrivingHours(today).startMs;
  const { startMs } = getDrivingHours(isBeforeOpening ? today : addCountyDays(today, 1));
  return `Driving starts ${isBeforeOpening ? 'today' : 'tomorrow'} at ${formatClockTime(startMs)}`;
}
