import { DAY_MS, HOUR_MS } from '@/constants/intervals';
import type { TimeInterval, WeatherHour } from './models';
import { parseWeatherSymbol, type WeatherCondition } from './weatherCondition';

/** Temperature and wind apply at `startMs`. `precipMm` and `condition` cover the interval. */
export interface ForecastRow extends WeatherHour, TimeInterval {
  condition: WeatherCondition;
}

/** A longer time between rows means that a row is missing. */
const MAX_ROW_DURATION_MS = 6 * HOUR_MS;

/** Gives each of `hours`, in ascending time order, the interval to its successor. */
export function buildForecastRows(hours: readonly WeatherHour[]): ForecastRow[] {
  return hours.map((hour, index) => {
    const startMs = Date.parse(hour.time);
    const nextHour = hours[index + 1];
    const durationMs = nextHour ? Date.parse(nextHour.time) - startMs : HOUR_MS;
    const endMs = startMs + Math.min(durationMs, MAX_ROW_DURATION_MS);
    return { ...hour, startMs, endMs, condition: parseWeatherSymbol(hour.symbol) };
  });
}

/** A 6 h row expires after its first hour, because its temperature and wind are instantaneous. */
function isRowExpired({ startMs, endMs }: ForecastRow, nowMs: number): boolean {
  return nowMs >= Math.min(endMs, startMs + HOUR_MS);
}

export function findCurrentRow(
  rows: readonly ForecastRow[],
  nowMs: number,
): ForecastRow | undefined {
  return rows.find((row) => row.startMs <= nowMs && !isRowExpired(row, nowMs));
}

/** Lists the rows of the current hour and the 23 hours after it. */
export function listHourlyRows(rows: readonly ForecastRow[], nowMs: number): ForecastRow[] {
  return rows.filter((row) => !isRowExpired(row, nowMs) && row.startMs <= nowMs + DAY_MS - HOUR_MS);
}
