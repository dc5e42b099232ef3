import { groupItems } from './collections';
import { addCountyDays, type CountyDate, getCountyDate } from './countyTime';
import { getDaylight } from './daylight';
import type { ForecastRow } from './forecastRows';
import type { TimeInterval } from './models';
import { getDayInterval, getOverlapMs } from './timeIntervals';
import { parseWeatherSymbol, type WeatherCondition } from './weatherCondition';

const MAX_DAY_COUNT = 7;

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

export interface ForecastDay extends TemperatureRange {
  date: CountyDate;
  condition: WeatherCondition;
  precipMm: number;
  maxWindMetersPerSecond: number;
}

/** Returns the most severe condition in `interval`. Among equals, the longest-lasting wins. */
function findDominantCondition(
  rows: readonly ForecastRow[],
  interval: TimeInterval,
  isNight: boolean,
): WeatherCondition | undefined {
  const overlaps = rows
    .map((row) => ({ symbol: row.symbol, durationMs: getOverlapMs(row, interval) }))
    .filter(({ durationMs }) => durationMs > 0);
  const candidates = [...groupItems(overlaps, ({ symbol }) => symbol)].map(([symbol, group]) => ({
    condition: parseWeatherSymbol(symbol, isNight),
    durationMs: group.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0),
  }));
  return candidates.sort(
    (first, second) =>
      second.condition.severity - first.condition.severity || second.durationMs - first.durationMs,
  )[0]?.condition;
}

/** Summarises the daylight of `date`, or its night when no row covers daylight. */
function getDayCondition(rows: readonly ForecastRow[], date: CountyDate): WeatherCondition {
  const { sunriseMs, sunsetMs } = getDaylight(date);
  return (
    findDominantCondition(rows, { startMs: sunriseMs, endMs: sunsetMs }, false) ??
    (findDominantCondition(rows, getDayInterval(date), true) as WeatherCondition)
  );
}

/** A row that spans midnight contributes in proportion to its overlap with `date`. */
function sumPrecipitationMm(rows: readonly ForecastRow[], date: CountyDate): number {
  const day = getDayInterval(date);
  return rows.reduce(
    (totalMm, row) => totalMm + (row.precipMm * getOverlapMs(row, day)) / (row.endMs - row.startMs),
    0,
  );
}

/** Summarises up to 7 days from `today`. A last day with a single row has no range and is omitted. */
export function listForecastDays(rows: readonly ForecastRow[], today: CountyDate): ForecastDay[] {
  const endDate = addCountyDays(today, MAX_DAY_COUNT);
  const groups = [...groupItems(rows, ({ startMs }) => getCountyDate(startMs))];
  return groups
    .filter(([, dayRows], index) => dayRows.length > 1 || index < groups.length - 1)
    .filter(([date]) => date >= today && date < endDate)
    .map(([date, dayRows]) => ({
      date,
      condition: getDayCondition(rows, date),
      lowC: Math.min(...dayRows.map(({ airTempC }) => airTempC)),
      highC: Math.max(...dayRows.map(({ airTempC }) => airTempC)),
      precipMm: sumPrecipitationMm(rows, date),
      maxWindMetersPerSecond: Math.max(...dayRows.map(({ windMs }) => windMs)),
    }));
}

/** Returns the range that contains all of `ranges`. It spans at least 1 °C, for use as a scale. */
export function getTemperatureScale(ranges: readonly TemperatureRange[]): TemperatureRange {
  const lowC = Math.min(...ranges.map((range) => range.lowC));
  return { lowC, highC: Math.max(lowC + 1, ...ranges.map((range) => range.highC)) };
}
