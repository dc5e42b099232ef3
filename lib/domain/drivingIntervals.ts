import { DRIVING_TIDE_THRESHOLD_FT } from '@/constants/county';
import { MINUTE_MS } from '@/constants/intervals';
import { getAdjacentPairs } from './collections';
import { addCountyDays, type CountyDate, formatTimeRange, getCountyDate } from './countyTime';
import { getDrivingHours } from './drivingHours';
import type { TimeInterval } from './models';
import { isTideGap, type TideSample } from './tideCurve';

/** The best times to drive on one day. They are advice from predicted tides, never a status. */
export interface DrivingDay {
  date: CountyDate;
  hours: TimeInterval;
  intervals: TimeInterval[];
  /** False when the predictions do not cover the remaining hours, so intervals may be missing. */
  isFullyPredicted: boolean;
}

type SamplePair = [TideSample, TideSample];

export const DRIVING_ADVICE_CAVEAT = 'Best times follow predicted tides. Signs and staff decide.';

const ROUNDING_STEP_MS = 5 * MINUTE_MS;
const MIN_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_DAY_COUNT = 7;

function roundToStep(instantMs: number, roundNumber: (value: number) => number): number {
  return roundNumber(instantMs / ROUNDING_STEP_MS) * ROUNDING_STEP_MS;
}

/** Joins each interval to the previous one where they touch. `intervals` must be in order. */
function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const merged: TimeInterval[] = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous?.endMs === interval.startMs) previous.endMs = interval.endMs;
    else merged.push({ ...interval });
  }
  return merged;
}

/** Returns the part of a segment, if any, in which the level is under the threshold. */
function findLowLevelPart([first, second]: SamplePair): TimeInterval[] {
  const isFirstLow = first.heightFt < DRIVING_TIDE_THRESHOLD_FT;
  const isSecondLow = second.heightFt < DRIVING_TIDE_THRESHOLD_FT;
  if (!isFirstLow && !isSecondLow) return [];
  if (isFirstLow && isSecondLow) return [{ startMs: first.timeMs, endMs: second.timeMs }];
  const fraction =
    (DRIVING_TIDE_THRESHOLD_FT - first.heightFt) / (second.heightFt - first.heightFt);
  const crossingMs = first.timeMs + (second.timeMs - first.timeMs) * fraction;
  return [
    isFirstLow
      ? { startMs: first.timeMs, endMs: crossingMs }
      : { startMs: crossingMs, endMs: second.timeMs },
  ];
}

/** Rounds to the nearest step, except that `hours` round inwards and are never exceeded. */
function fitToHours({ startMs, endMs }: TimeInterval, hours: TimeInterval): TimeInterval {
  return {
    startMs: Math.max(roundToStep(startMs, Math.round), roundToStep(hours.startMs, Math.ceil)),
    endMs: Math.min(roundToStep(endMs, Math.round), roundToStep(hours.endMs, Math.floor)),
  };
}

/** Finds the intervals of `date` that have not ended by `nowMs`. */
export function getDrivingDay(
  samples: readonly TideSample[],
  date: CountyDate,
  nowMs: number,
): DrivingDay {
  const hours = getDrivingHours(date);
  const segments = getAdjacentPairs(samples).filter(
    ([first, second]) =>
      second.timeMs > hours.startMs && first.timeMs < hours.endMs && !isTideGap(first, second),
  );
  const intervals = mergeIntervals(segments.flatMap(findLowLevelPart))
    .map((interval) => fitToHours(interval, hours))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_INTERVAL_MS && endMs > nowMs);

  const predictedSpans = mergeIntervals(
    segments.map(([first, second]) => ({ startMs: first.timeMs, endMs: second.timeMs })),
  );
  const isFullyPredicted =
    nowMs >= hours.endMs ||
    predictedSpans.some(
      ({ startMs, endMs }) => startMs <= Math.max(hours.startMs, nowMs) && endMs >= hours.endMs,
    );
  return { date, hours, intervals, isFullyPredicted };
}

/** Lists days from today until they hold `intervalCount` intervals or the predictions end. */
export function listUpcomingDrivingDays(
  samples: readonly TideSample[],
  nowMs: number,
  intervalCount: number,
): DrivingDay[] {
  const days: DrivingDay[] = [];
  let remainingCount = intervalCount;
  while (remainingCount > 0 && days.length < MAX_DAY_COUNT) {
    const day = getDrivingDay(samples, addCountyDays(getCountyDate(nowMs), days.length), nowMs);
    days.push({ ...day, intervals: day.intervals.slice(0, remainingCount) });
    remainingCount -= day.intervals.length;
    if (!day.isFullyPredicted) break;
  }
  return days;
}

/** Says why `day` has no interval. */
export function describeEmptyDay(
  { date, isFullyPredicted }: DrivingDay,
  today: CountyDate,
): string {
  if (!isFullyPredicted) return 'No tide prediction';
  return date === today ? 'None left today' : 'No low tide in driving hours';
}

/** Returns "Best to drive: 12:25 – 5:30 PM", or the reason why `day` has no interval. */
export function describeDrivingDay(day: DrivingDay, today: CountyDate): string {
  const timesText = day.intervals.map(formatTimeRange).join(' and ');
  return `Best to drive: ${timesText || describeEmptyDay(day, today).toLowerCase()}`;
}
