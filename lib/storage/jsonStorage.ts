import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/**
 * Reads a value that the app can rebuild. Returns undefined when the value under `key` is
 * absent, unreadable or invalid, so it must not be used for data that the user owns.
 */
export async function readDisposableJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Stores `value` under `key`, and resolves to whether the write succeeded. */
export async function writeJson(key: string, value: unknown): Promise<boolean> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
