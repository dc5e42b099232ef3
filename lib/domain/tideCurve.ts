import { HOUR_MS, MINUTE_MS } from '@/constants/intervals';
import { getAdjacentPairs } from './collections';
import type { TideExtreme, TideFeed, TidePoint, TimeInterval } from './models';

export interface TideSample {
  timeMs: number;
  heightFt: number;
}

export interface TideCurve {
  /** In ascending time order. The level is unknown between samples that `isTideGap` separates. */
  samples: TideSample[];
  /** True when the samples are interpolated from the extremes. */
  isApproximate: boolean;
}

const INTERPOLATION_STEP_MS = 15 * MINUTE_MS;
const MAX_SAMPLE_SPACING_MS = 2 * HOUR_MS;
const MAX_EXTREME_SPACING_MS = 15 * HOUR_MS;

export function createSample({ time, heightFt }: TidePoint): TideSample {
  return { timeMs: Date.parse(time), heightFt };
}

/** Returns the samples strictly between two extremes, on half a cosine wave. */
function interpolateExtremes([first, second]: [TideExtreme, TideExtreme]): TideSample[] {
  const startMs = Date.parse(first.time);
  const durationMs = Date.parse(second.time) - startMs;
  const isExtremeMissing = first.kind === second.kind || durationMs > MAX_EXTREME_SPACING_MS;
  if (isExtremeMissing) return [];

  const samples: TideSample[] = [];
  for (
    let offsetMs = INTERPOLATION_STEP_MS;
    offsetMs < durationMs;
    offsetMs += INTERPOLATION_STEP_MS
  ) {
    const weight = (1 - Math.cos((Math.PI * offsetMs) / durationMs)) / 2;
    const heightFt = first.heightFt + (second.heightFt - first.heightFt) * weight;
    samples.push({ timeMs: startMs + offsetMs, heightFt });
  }
  return samples;
}

/** Builds the water-level curve from the feed's points, or from its extremes when it has none. */
export function buildTideCurve({ points, extremes }: Omit<TideFeed, 'stations'>): TideCurve {
  if (points.length > 1) return { samples: points.map(createSample), isApproximate: false };
  const samples = [
    ...extremes.map(createSample),
    ...getAdjacentPairs(extremes).flatMap(interpolateExtremes),
  ].sort((first, second) => first.timeMs - second.timeMs);
  return { samples, isApproximate: true };
}

/** True when adjacent samples are too far apart for linear interpolation. */
export function isTideGap(first: TideSample, second: TideSample): boolean {
  return second.timeMs - first.timeMs > MAX_SAMPLE_SPACING_MS;
}

/** Returns the gap-free runs of `samples` that cover `interval`. Each has at least 2 samples. */
export function sliceTideCurve(
  samples: readonly TideSample[],
  { startMs, endMs }: TimeInterval,
): TideSample[][] {
  const segments: TideSample[][] = [];
  for (const [first, second] of getAdjacentPairs(samples)) {
    if (second.timeMs <= startMs || first.timeMs >= endMs || isTideGap(first, second)) continue;
    const segment = segments.at(-1);
    if (segment?.at(-1) === first) segment.push(second);
    else segments.push([first, second]);
  }
  return segments;
}
