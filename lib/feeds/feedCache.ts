import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { instantSchema } from '@/lib/domain/models';
import { readDisposableJson, writeJson } from '@/lib/storage/jsonStorage';
import { appendToLog } from '@/lib/storage/localLog';
import { CACHE_KEY_PREFIX } from '@/lib/storage/storageKeys';
import {
  parseCameras,
  parseFeatureFeed,
  parseStatuses,
  parseTideFeed,
  parseWeather,
} from './feedParsers';

const PARSERS = {
  features: parseFeatureFeed,
  statuses: parseStatuses,
  tides: parseTideFeed,
  weather: parseWeather,
  cameras: parseCameras,
};

type FeedName = keyof typeof PARSERS;

/** Identifies one feed read, in memory and in storage. `parameter` contains no slash. */
export type FeedKey = readonly [feedName: FeedName, parameter?: string];

interface CachedRead {
  feedKey: FeedKey;
  data: unknown;
  fetchedAtMs: number;
}

/** Android cannot read back a value over 2 MB, and allows 6 MB for all keys, favourites included. */
const MAX_ENTRY_LENGTH = 1_000_000;

const cacheEntrySchema = z
  .object({ key: z.string(), json: z.string(), fetchedAt: instantSchema })
  .transform(({ key, json, fetchedAt }): CachedRead => {
    const feedKey = key.split('/') as [FeedName, string?];
    const parseFeed = PARSERS[z.enum(Object.keys(PARSERS) as FeedName[]).parse(feedKey[0])];
    return { feedKey, data: parseFeed(JSON.parse(json)), fetchedAtMs: Date.parse(fetchedAt) };
  });

export async function listCacheKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

/** Reads each entry separately, so that an unreadable one does not affect the others. */
export async function readFeedCache(): Promise<CachedRead[]> {
  const keys = await listCacheKeys().catch(() => []);
  const reads = await Promise.all(keys.map((key) => readDisposableJson(key, cacheEntrySchema)));
  return reads.filter((read) => read !== undefined);
}

export async function writeFeedCache(feedKey: FeedKey, data: unknown): Promise<void> {
  const key = feedKey.join('/');
  const json = JSON.stringify(data);
  const entry = { key, json, fetchedAt: new Date().toISOString() };
  const isWritten =
    json.length <= MAX_ENTRY_LENGTH && (await writeJson(CACHE_KEY_PREFIX + key, entry));
  if (!isWritten) appendToLog([`Failed to cache ${key} (${json.length} characters)`]);
}
