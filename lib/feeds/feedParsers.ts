import { z } from 'zod';
import { deduplicateById } from '@/lib/domain/collections';
import {
  type Camera,
  cameraSchema,
  type FeatureFeed,
  featureSchema,
  instantSchema,
  type StatusItem,
  statusItemSchema,
  tideExtremeSchema,
  type TideFeed,
  tidePointSchema,
  tideStationSchema,
  type WeatherHour,
  weatherHourSchema,
} from '@/lib/domain/models';
import { validateItems } from './validateItems';

// Each parser accepts its own output, so cached data passes the same validation as a response.

const versionSchema = z.object({ version: z.number() });
const featureFeedSchema = versionSchema.extend({
  generatedAt: instantSchema,
  features: z.unknown(),
});
const tideFeedSchema = z.record(z.string(), z.unknown());

function assertNotEmpty(listName: string, itemCount: number): void {
  if (itemCount === 0) throw new Error(`${listName} has no valid item`);
}

/** Sorts by ascending time, and keeps the last item of each instant. */
function normalizeTimeSeries<Item extends { time: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [Date.parse(item.time), item]))]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .map(([, item]) => item);
}

export function parseFeatureVersion(body: unknown): number {
  return versionSchema.parse(body).version;
}

export function parseFeatureFeed(body: unknown): FeatureFeed {
  const feed = featureFeedSchema.parse(body);
  const { items } = validateItems('features', feed.features, featureSchema);
  assertNotEmpty('features', items.length);
  return { ...feed, features: deduplicateById(items) };
}

/** An invalid item also invalidates the other items of its feature, which it may supersede. */
export function parseStatuses(body: unknown): StatusItem[] {
  const { items, invalidItemIds } = validateItems('statuses', body, statusItemSchema);
  return items.filter(({ featureId }) => !invalidItemIds.has(featureId));
}

export function parseTideFeed(body: unknown): TideFeed {
  const feed = tideFeedSchema.parse(body);
  const stations = validateItems('tide stations', feed.stations ?? [], tideStationSchema).items;
  const points = validateItems('tide points', feed.points ?? [], tidePointSchema).items;
  const extremes = validateItems('tide extremes', feed.extremes ?? [], tideExtremeSchema).items;
  assertNotEmpty('tides', points.length + extremes.length);
  return {
    stations: deduplicateById(stations),
    points: normalizeTimeSeries(points),
    extremes: normalizeTimeSeries(extremes),
  };
}

export function parseWeather(body: unknown): WeatherHour[] {
  const { items } = validateItems('weather', body, weatherHourSchema);
  assertNotEmpty('weather', items.length);
  return normalizeTimeSeries(items);
}

/** An empty list is valid: a county may have no cameras. */
export function parseCameras(body: unknown): Camera[] {
  const { items, invalidItemIds } = validateItems('cameras', body, cameraSchema);
  if (invalidItemIds.size > 0) assertNotEmpty('cameras', items.length);
  return deduplicateById(items);
}
