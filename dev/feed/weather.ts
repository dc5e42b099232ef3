import { COUNTY_CENTER } from '@/constants/county';
import { DAY_MS, HOUR_MS } from '@/constants/intervals';
import { getCountyDate } from '@/lib/domain/countyTime';
import { getDaylight } from '@/lib/domain/daylight';
import type { Coordinates, WeatherHour } from '@/lib/domain/models';

const HOURLY_DURATION_MS = 60 * HOUR_MS;
const FORECAST_DURATION_MS = 9 * DAY_MS;
const LONG_ROW_DURATION_MS = 6 * HOUR_MS;
const YEAR_MS = 365.25 * DAY_MS;
/** Noon in the county in midwinter: the origin of the daily, frontal and seasonal cycles. */
const CYCLE_ORIGIN_MS = Date.parse('2027-01-09T17:00:00Z');

/**
 * Noon values on consecutive days, interpolated and repeated: fair weather, a cold front, clearing
 * and a showery day. `moisture` is the cloud cover up to 1; any excess falls as rain.
 */
const FRONTAL_CYCLE = {
  anomalyC: [5, 5.5, 3.5, -3, -4.5, -1, 1, 0, 2, 1, 4],
  moisture: [0.1, 0.45, 1.5, 0.75, 0, 0.25, 1.1, 0.6, 0.1, 0.5, 0],
  windMs: [3.6, 4.2, 8.5, 7, 4.5, 2.5, 5.5, 4, 2, 3, 3],
  windFromDeg: [50, 140, 225, 320, 350, 200, 110, 90, 70, 30, 20],
};

interface Atmosphere extends Pick<WeatherHour, 'airTempC' | 'windMs' | 'windFromDeg'> {
  moisture: number;
  rainMmPerHour: number;
}

function interpolateCycle(dailyValues: number[], elapsedDays: number): number {
  const dayIndex = Math.floor(elapsedDays);
  const first = dailyValues.at(dayIndex % dailyValues.length) as number;
  const second = dailyValues.at((dayIndex + 1) % dailyValues.length) as number;
  return first + (second - first) * (elapsedDays - dayIndex);
}

/** Summer has weak fronts and afternoon storms. A front reaches the north of the county first. */
function simulateAtmosphere({ lat }: Coordinates, timeMs: number): Atmosphere {
  const elapsedMs = timeMs - CYCLE_ORIGIN_MS;
  const latOffset = lat - COUNTY_CENTER.lat;
  const elapsedDays = elapsedMs / DAY_MS + latOffset / 2;
  const summerFactor = (1 - Math.cos((2 * Math.PI * elapsedMs) / YEAR_MS)) / 2;
  const diurnalFactor = Math.cos((2 * Math.PI * (elapsedMs - 2 * HOUR_MS)) / DAY_MS);

  const convection = Math.max(0, diurnalFactor) ** 4 * (0.25 + 0.75 * summerFactor);
  const frontalMoisture = interpolateCycle(FRONTAL_CYCLE.moisture, elapsedDays);
  const moisture = frontalMoisture * (1 - 0.4 * summerFactor) + convection;
  const anomalyC = interpolateCycle(FRONTAL_CYCLE.anomalyC, elapsedDays) * (1 - 0.8 * summerFactor);
  return {
    airTempC: 16 + 11.5 * summerFactor + anomalyC + 4 * diurnalFactor - 4 * latOffset,
    windMs: interpolateCycle(FRONTAL_CYCLE.windMs, elapsedDays) + 1.2 * diurnalFactor,
    windFromDeg: interpolateCycle(FRONTAL_CYCLE.windFromDeg, elapsedDays),
    moisture,
    rainMmPerHour: 8 * Math.max(0, moisture - 1) ** 2,
  };
}

function getSymbol({ moisture, rainMmPerHour }: Atmosphere, timeMs: number): string {
  const { sunriseMs, sunsetMs } = getDaylight(getCountyDate(timeMs));
  const variant = timeMs >= sunriseMs && timeMs < sunsetMs ? 'day' : 'night';
  if (rainMmPerHour >= 2) return `rainshowersandthunder_${variant}`;
  if (rainMmPerHour >= 0.5) return 'rain';
  if (rainMmPerHour >= 0.05) return 'lightrain';
  if (moisture >= 0.8) return 'cloudy';
  if (moisture >= 0.35) return `partlycloudy_${variant}`;
  return `${moisture >= 0.15 ? 'fair' : 'clearsky'}_${variant}`;
}

function roundToTenth(value: number): number {
  return Number(value.toFixed(1));
}

/** The row's precipitation is the total of its hours, and its symbol is that of the wettest. */
function generateRow(point: Coordinates, startMs: number, durationMs: number): WeatherHour {
  const { airTempC, windMs, windFromDeg } = simulateAtmosphere(point, startMs);
  const hours = Array.from({ length: durationMs / HOUR_MS }, (_, index) =>
    simulateAtmosphere(point, startMs + index * HOUR_MS),
  );
  const wettestHour = hours.reduce((wettest, hour) =>
    hour.moisture > wettest.moisture ? hour : wettest,
  );
  const precipMm = hours.reduce((totalMm, hour) => totalMm + roundToTenth(hour.rainMmPerHour), 0);
  return {
    ...point,
    time: new Date(startMs).toISOString(),
    airTempC: roundToTenth(airTempC),
    windMs: roundToTenth(windMs),
    windFromDeg: roundToTenth(windFromDeg),
    precipMm: roundToTenth(precipMm),
    symbol: getSymbol(wettestHour, startMs + durationMs / 2),
  };
}

/**
 * Generates 9 days from the hour of `nowMs`: hourly rows for at least 60 h, then 6 h rows at
 * 00, 06, 12 and 18 UTC. The weather depends only on `point` and the row's time.
 */
export function generateWeather(point: Coordinates, nowMs: number): WeatherHour[] {
  const rows: WeatherHour[] = [];
  let timeMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  while (timeMs < nowMs + FORECAST_DURATION_MS) {
    const isLongRow = timeMs >= nowMs + HOURLY_DURATION_MS && timeMs % LONG_ROW_DURATION_MS === 0;
    const durationMs = isLongRow ? LONG_ROW_DURATION_MS : HOUR_MS;
    rows.push(generateRow(point, timeMs, durationMs));
    timeMs += durationMs;
  }
  return rows;
}
