import { getTimes } from 'suncalc';
import { COUNTY_CENTER } from '@/constants/county';
import { MINUTE_MS } from '@/constants/intervals';
import { type CountyDate, getCountyDate, getCountyInstant } from './countyTime';

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
}

export type DayPhase = 'dawn' | 'day' | 'dusk' | 'night';

const TWILIGHT_MARGIN_MS = 40 * MINUTE_MS;

function roundToMinute(date: Date): number {
  return Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** Returns sunrise and sunset on the county's coast, to the minute. */
export function getDaylight(date: CountyDate): Daylight {
  const noon = new Date(getCountyInstant(date, '12:00'));
  const { sunrise, sunset } = getTimes(noon, COUNTY_CENTER.lat, COUNTY_CENTER.lon);
  if (!sunrise || !sunset) {
    throw new RangeError(`No sunrise or sunset on ${date} at latitude ${COUNTY_CENTER.lat}`);
  }
  return { sunriseMs: roundToMinute(sunrise), sunsetMs: roundToMinute(sunset) };
}

export function getDayPhase(instantMs: number): DayPhase {
  const { sunriseMs, sunsetMs } = getDaylight(getCountyDate(instantMs));
  if (Math.abs(instantMs - sunriseMs) <= TWILIGHT_MARGIN_MS) return 'dawn';
  if (Math.abs(instantMs - sunsetMs) <= TWILIGHT_MARGIN_MS) return 'dusk';
  return instantMs > sunriseMs && instantMs < sunsetMs ? 'day' : 'night';
}
