import { MINUTE_MS } from '@/constants/intervals';
import { formatDayAndTime } from './countyTime';
import { METERS_PER_FOOT } from './distanceText';
import type { Units } from './models';
import { formatDecimal } from './numberText';
import { joinLabelParts, type MeasurementText } from './text';
import type { ExtremeSample, TideLevel } from './tidePrediction';

export const EXTREME_WORDS = { high: 'High', low: 'Low' } as const;

const HEIGHT_UNITS = {
  imperial: { perFoot: 1, symbol: 'ft', name: 'feet', decimalCount: 1 },
  metric: { perFoot: METERS_PER_FOOT, symbol: 'm', name: 'metres', decimalCount: 2 },
} as const;

interface TideHeightText extends MeasurementText {
  /** The number without its unit: "−0.8". */
  valueText: string;
}

export function formatTideHeight(heightFt: number, units: Units): TideHeightText {
  const { perFoot, symbol, name, decimalCount } = HEIGHT_UNITS[units];
  const valueText = formatDecimal(heightFt * perFoot, decimalCount);
  return { valueText, text: `${valueText} ${symbol}`, spokenText: `${valueText} ${name}` };
}

export function formatTideTrend({ isRising }: TideLevel): string {
  return isRising ? 'Rising' : 'Falling';
}

/** Returns "High in 3 h 7 min". `timeMs` must be later than `nowMs`. */
export function formatTimeToExtreme({ kind, timeMs }: ExtremeSample, nowMs: number): string {
  const totalMinutes = Math.ceil((timeMs - nowMs) / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`];
  return `${EXTREME_WORDS[kind]} in ${parts.filter(Boolean).join(' ')}`;
}

/** Returns "High tide, 12:48 PM, 4.3 feet", for a screen reader. */
export function formatExtremeLabel(extreme: ExtremeSample, timeText: string, units: Units): string {
  const { spokenText } = formatTideHeight(extreme.heightFt, units);
  return joinLabelParts(`${EXTREME_WORDS[extreme.kind]} tide`, timeText, spokenText);
}

/** Describes the chart that marks `extremes`, for a screen reader. */
export function formatChartSummary(
  extremes: readonly ExtremeSample[],
  nowMs: number,
  units: Units,
): string {
  const labels = extremes.map((extreme) =>
    formatExtremeLabel(extreme, formatDayAndTime(extreme.timeMs, nowMs), units),
  );
  return ['48-hour tide chart', ...labels].join('. ');
}
