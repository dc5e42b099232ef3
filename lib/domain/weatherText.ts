import { HOUR_MS } from '@/constants/intervals';
import { getCompassPoint } from './compass';
import { formatClockTime } from './countyTime';
import { METERS_PER_MILE } from './distanceText';
import type { ForecastDay, TemperatureRange } from './forecastDays';
import type { ForecastRow } from './forecastRows';
import type { Units } from './models';
import { formatDecimal } from './numberText';
import { joinLabelParts, type MeasurementText } from './text';

export const TEMPERATURE_SCALE_LETTERS = { imperial: 'F', metric: 'C' } as const;

const SECONDS_PER_HOUR = 3600;

const SPEED_UNITS = {
  imperial: { meters: METERS_PER_MILE, symbol: 'mph', name: 'miles per hour' },
  metric: { meters: 1000, symbol: 'km/h', name: 'kilometres per hour' },
} as const;

const PRECIPITATION_UNITS = {
  imperial: { millimeters: 25.4, symbol: 'in', name: 'inches', decimalCount: 2 },
  metric: { millimeters: 1, symbol: 'mm', name: 'millimetres', decimalCount: 1 },
} as const;

/** Returns whole degrees without the scale letter: "74°". */
export function formatTemperature(temperatureC: number, units: Units): string {
  return `${formatDecimal(units === 'metric' ? temperatureC : temperatureC * 1.8 + 32, 0)}°`;
}

export function formatRangeParts({ highC, lowC }: TemperatureRange, units: Units): string[] {
  return [`High ${formatTemperature(highC, units)}`, `Low ${formatTemperature(lowC, units)}`];
}

export function formatWindSpeed(windMs: number, units: Units): MeasurementText {
  const { meters, symbol, name } = SPEED_UNITS[units];
  const speed = Math.round((windMs * SECONDS_PER_HOUR) / meters);
  return { text: `${speed} ${symbol}`, spokenText: `${speed} ${name}` };
}

/** A positive amount below the unit's precision is "<0.01 in", never zero. */
export function formatPrecipitation(precipMm: number, units: Units): MeasurementText {
  const { millimeters, symbol, name, decimalCount } = PRECIPITATION_UNITS[units];
  if (precipMm === 0) return { text: `0 ${symbol}`, spokenText: `0 ${name}` };
  const amount = precipMm / millimeters;
  const precision = 10 ** -decimalCount;
  const digits = Math.max(amount, precision).toFixed(decimalCount);
  return amount < precision / 2
    ? { text: `<${digits} ${symbol}`, spokenText: `less than ${digits} ${name}` }
    : { text: `${digits} ${symbol}`, spokenText: `${digits} ${name}` };
}

/** Names the time that a row's `precipMm` covers. */
export function formatPrecipitationCaption({ startMs, endMs }: ForecastRow): string {
  return endMs - startMs > HOUR_MS ? `Rain by ${formatHour(endMs)}` : 'Rain this hour';
}

/** Returns "3 PM", or "3:30 PM" off the hour. */
export function formatHour(instantMs: number): string {
  return formatClockTime(instantMs).replace(':00', '');
}

/** Returns "Wind 9 miles per hour from the northeast", for a screen reader. */
export function formatWindLabel({ windMs, windFromDeg }: ForecastRow, units: Units): string {
  const { spokenText } = formatWindSpeed(windMs, units);
  return `Wind ${spokenText} from the ${getCompassPoint(windFromDeg).name}`;
}

function formatRainLabel(precipMm: number, units: Units): string | undefined {
  return precipMm > 0 ? `Rain ${formatPrecipitation(precipMm, units).spokenText}` : undefined;
}

/** Describes the weather of `row`, for a screen reader. */
export function formatRowSummary(row: ForecastRow, units: Units): string {
  return joinLabelParts(
    row.condition.text,
    formatTemperature(row.airTempC, units),
    formatWindLabel(row, units),
    formatRainLabel(row.precipMm, units),
  );
}

/** Describes the weather of `day`, for a screen reader. */
export function formatDaySummary(day: ForecastDay, units: Units): string {
  return joinLabelParts(
    day.condition.text,
    ...formatRangeParts(day, units),
    formatRainLabel(day.precipMm, units),
  );
}
