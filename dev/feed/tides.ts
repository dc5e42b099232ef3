import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/intervals';
import type { TideFeed, TidePoint } from '@/lib/domain/models';
import { type Station, useStation as createPredictor } from '@neaps/tide-predictor';
import stationFixtures from './fixtures/tide-stations.json' with { type: 'json' };

const POINT_SPACING_MS = 15 * MINUTE_MS;

const stations = stationFixtures as unknown as Station[];

/** Predicts real tides from 12 h before `nowMs` to 8 days after. Undefined for an unknown id. */
export function predictTides(stationId: string, nowMs: number): TideFeed | undefined {
  const station = stations.find(({ id }) => id === stationId);
  if (!station) return undefined;

  const predictor = createPredictor(station);
  const options = {
    start: new Date(nowMs - 12 * HOUR_MS),
    end: new Date(nowMs + 8 * DAY_MS),
    datum: 'MLLW',
    units: 'feet',
  } as const;
  const { extremes } = predictor.getExtremesPrediction(options);
  const { timeline } = predictor.getTimelinePrediction({
    ...options,
    timeFidelity: POINT_SPACING_MS / SECOND_MS,
  });

  const createPoint = ({ time, level }: { time: Date; level: number }): TidePoint => ({
    stationId,
    time: new Date(Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS).toISOString(),
    heightFt: Number(level.toFixed(3)),
  });

  return {
    stations: stations.map(({ id, name, latitude, longitude }) => ({
      id,
      name,
      lat: latitude,
      lon: longitude,
    })),
    points: timeline.map(createPoint),
    extremes: extremes.map((extreme) => ({
      ...createPoint(extreme),
      kind: extreme.high ? 'high' : 'low',
    })),
  };
}
