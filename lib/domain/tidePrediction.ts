import type { TideExtreme, TideFeed, TimeInterval } from './models';
import {
  buildTideCurve,
  createSample,
  isTideGap,
  type TideCurve,
  type TideSample,
} from './tideCurve';
import { containsInstant } from './timeIntervals';

export interface ExtremeSample extends TideSample {
  kind: TideExtreme['kind'];
}

export interface TidePrediction extends TideCurve {
  /** In ascending time order. */
  extremes: ExtremeSample[];
}

export interface TideLevel extends TideSample {
  isRising: boolean;
}

export function buildTidePrediction(feed: Omit<TideFeed, 'stations'>): TidePrediction {
  return {
    ...buildTideCurve(feed),
    extremes: feed.extremes.map((extreme) => ({ ...createSample(extreme), kind: extreme.kind })),
  };
}

/** Interpolates the level at `timeMs`. Returns undefined outside the curve and in its gaps. */
export function getTideLevel(
  { samples, extremes }: TidePrediction,
  timeMs: number,
): TideLevel | undefined {
  const nextIndex = samples.findIndex((sample) => sample.timeMs > timeMs);
  const previous = samples[nextIndex - 1];
  const next = samples[nextIndex];
  if (!previous || !next || isTideGap(previous, next)) return undefined;

  const riseFt = next.heightFt - previous.heightFt;
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const heightFt = previous.heightFt + riseFt * fraction;

  const [extreme] = listExtremes(extremes, { startMs: previous.timeMs, endMs: next.timeMs });
  if (!extreme) return { timeMs, heightFt, isRising: riseFt > 0 };
  // The trend reverses between the two samples, so their slope does not give it.
  const isRising = extreme.kind === (timeMs < extreme.timeMs ? 'high' : 'low');
  return { timeMs, heightFt, isRising };
}

export function listExtremes(
  extremes: readonly ExtremeSample[],
  interval: TimeInterval,
): ExtremeSample[] {
  return extremes.filter(({ timeMs }) => containsInstant(interval, timeMs));
}

export function listNextExtremes(
  extremes: readonly ExtremeSample[],
  nowMs: number,
): ExtremeSample[] {
  return extremes.filter(({ timeMs }) => timeMs > nowMs);
}

export function hasPredictionEnded({ samples }: TidePrediction, nowMs: number): boolean {
  return samples.every(({ timeMs }) => timeMs <= nowMs);
}
