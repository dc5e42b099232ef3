import { COUNTY_CENTER, DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import type { TideExtreme, TidePoint, WeatherHour } from '@/lib/domain/models';

export function buildTidePoint(time: string, heightFt: number): TidePoint {
  return { stationId: DEFAULT_TIDE_STATION_ID, time, heightFt };
}

export function buildTideExtreme(
  kind: TideExtreme['kind'],
  time: string,
  heightFt: number,
): TideExtreme {
  return { ...buildTidePoint(time, heightFt), kind };
}

/** Returns a dry, sunny row at `time`, with `overrides` applied. */
export function buildWeatherHour(time: string, overrides: Partial<WeatherHour> = {}): WeatherHour {
  const weather = { airTempC: 20, windMs: 4, windFromDeg: 45, precipMm: 0, symbol: 'clearsky_day' };
  return { ...COUNTY_CENTER, time, ...weather, ...overrides };
}
