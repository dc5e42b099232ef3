import { HOUR_MS, MINUTE_MS } from '@/constants/intervals';
import { formatCountyDate, getCountyInstant } from './countyTime';
import { getDaylight } from './daylight';
import type { TimeInterval } from './models';
import { sliceTideCurve, type TideSample } from './tideCurve';
import { type ExtremeSample, listExtremes, type TidePrediction } from './tidePrediction';
import { containsInstant, getDayInterval, listCountyDates } from './timeIntervals';

const CHART_DURATION_MS = 48 * HOUR_MS;
const HISTORY_DURATION_MS = 5 * HOUR_MS;
const CURSOR_STEP_MS = 10 * MINUTE_MS;
const EXTREME_SNAP_DISTANCE_MS = 20 * MINUTE_MS;
/** Keeps the vertical scale finite for a flat curve. */
const MIN_HEIGHT_RANGE_FT = 1;
/** Space for the cursor's label and the heights of the extremes, in points. */
const PLOT_INSETS = { top: 50, bottom: 28 };
/** From an extreme's marker to the baseline of its label, in points. */
const EXTREME_LABEL_OFFSETS = { high: -10, low: 19 };

interface AxisTick {
  timeMs: number;
  label: string;
}

export interface TideChartLayout {
  width: number;
  height: number;
  interval: TimeInterval;
  /** The gap-free runs of the curve. */
  segments: TideSample[][];
  extremes: ExtremeSample[];
  nights: TimeInterval[];
  ticks: AxisTick[];
  getX(timeMs: number): number;
  getY(heightFt: number): number;
}

/** Returns the 48 h on the chart. It advances hourly, so that a clock tick reuses the layout. */
export function getChartInterval(nowMs: number): TimeInterval {
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS - HISTORY_DURATION_MS;
  return { startMs, endMs: startMs + CHART_DURATION_MS };
}

/** Lists the parts of `interval` from a sunset to the next sunrise. */
function listNights(interval: TimeInterval): TimeInterval[] {
  const nights: TimeInterval[] = [];
  let startMs = interval.startMs;
  for (const { sunriseMs, sunsetMs } of listCountyDates(interval).map(getDaylight)) {
    nights.push({ startMs, endMs: Math.min(sunriseMs, interval.endMs) });
    startMs = Math.max(sunsetMs, interval.startMs);
  }
  nights.push({ startMs, endMs: interval.endMs });
  return nights.filter((night) => night.startMs < night.endMs);
}

function listTicks(interval: TimeInterval): AxisTick[] {
  return listCountyDates(interval)
    .flatMap((date) => [
      { timeMs: getDayInterval(date).startMs, label: formatCountyDate(date, 'EEE') },
      { timeMs: getCountyInstant(date, '12:00'), label: 'Noon' },
    ])
    .filter(({ timeMs }) => containsInstant(interval, timeMs));
}

/** Fits `interval` of `prediction` to a plot of the given size. The x axis is linear in epoch time. */
export function buildTideChartLayout(
  prediction: TidePrediction,
  interval: TimeInterval,
  { width, height }: Pick<TideChartLayout, 'width' | 'height'>,
): TideChartLayout {
  const segments = sliceTideCurve(prediction.samples, interval);
  const extremes = listExtremes(prediction.extremes, interval);
  const heightsFt = [...segments.flat(), ...extremes].map(({ heightFt }) => heightFt);
  const minHeightFt = Math.min(0, ...heightsFt);
  const maxHeightFt = Math.max(minHeightFt + MIN_HEIGHT_RANGE_FT, ...heightsFt);
  const yScale = (height - PLOT_INSETS.top - PLOT_INSETS.bottom) / (maxHeightFt - minHeightFt);
  const xScale = width / (interval.endMs - interval.startMs);

  return {
    width,
    height,
    interval,
    segments,
    extremes,
    nights: listNights(interval),
    ticks: listTicks(interval),
    getX: (timeMs) => (timeMs - interval.startMs) * xScale,
    getY: (heightFt) => PLOT_INSETS.top + (maxHeightFt - heightFt) * yScale,
  };
}

export function getLabelBaseline({ getY }: TideChartLayout, extreme: ExtremeSample): number {
  return getY(extreme.heightFt) + EXTREME_LABEL_OFFSETS[extreme.kind];
}

/** Returns the instant at `x`, clamped to the plot and snapped to a nearby extreme or a round time. */
export function getCursorTimeMs({ width, interval, extremes }: TideChartLayout, x: number): number {
  const fraction = Math.min(1, Math.max(0, x / width));
  const timeMs = interval.startMs + fraction * (interval.endMs - interval.startMs);
  const nearbyExtreme = extremes.find(
    (extreme) => Math.abs(extreme.timeMs - timeMs) <= EXTREME_SNAP_DISTANCE_MS,
  );
  return nearbyExtreme?.timeMs ?? Math.round(timeMs / CURSOR_STEP_MS) * CURSOR_STEP_MS;
}

/** Returns the SVG path data of `segment` and of the area below it. */
export function buildCurvePaths(
  segment: TideSample[],
  { getX, getY, height }: TideChartLayout,
): { line: string; area: string } {
  const points = segment.map(
    ({ timeMs, heightFt }) => `${getX(timeMs).toFixed(2)},${getY(heightFt).toFixed(2)}`,
  );
  const line = `M${points.join('L')}`;
  return { line, area: `${line}V${height}H${getX((segment[0] as TideSample).timeMs)}Z` };
}
