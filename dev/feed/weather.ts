import { HOUR_MS } from '@/constants/intervals';
import type { Coordinates, WeatherHour } from '@/lib/domain/models';

export function generateWeather(point: Coordinates, nowMs: number): WeatherHour[] {
  const time = new Date(Math.floor(nowMs / HOUR_MS) * HOUR_MS).toISOString();
  return [
    { ...point, time, airTempC: 22, windMs: 4, windFromDeg: 45, precipMm: 0, symbol: 'fair_day' },
  ];
}
