import AsyncStorage from '@react-native-async-storage/async-storage';
import { BACKUP_KEY_PREFIX } from './storageKeys';

export interface ParsedUserData<Value> {
  value: Value;
  /** False when the stored data is damaged or has another format version. */
  isIntact: boolean;
}

/** The storage format of a value that the user owns, and that the app cannot rebuild. */
export interface UserDataFormat<Value> {
  key: string;
  /** Recovers whatever is valid in `stored`, which may be any JSON or undefined. Never throws. */
  parse(stored: unknown): ParsedUserData<Value>;
  serialize(value: Value): unknown;
}

// Updates are serialised because each one reads and then rewrites a whole value.
let lastUpdate: Promise<unknown> = Promise.resolve();

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Reads the value of `format`, with the raw `json` behind it. Rejects when storage throws. */
export async function readUserData<Value>({
  key,
  parse,
}: UserDataFormat<Value>): Promise<ParsedUserData<Value> & { json: string }> {
  const json = (await AsyncStorage.getItem(key)) ?? '';
  const { value, isIntact } = parse(parseJson(json));
  return { value, isIntact: isIntact || json === '', json };
}

/**
 * Applies `updateValue` to the stored value, and resolves to the result once it is written.
 * Data that is not intact is first copied to a backup key. Rejects, with the stored data
 * unchanged, when the read, the backup or the write fails.
 */
export function updateUserData<Value>(
  format: UserDataFormat<Value>,
  updateValue: (value: Value) => Value,
): Promise<Value> {
  const update = lastUpdate.then(async () => {
    const { value, isIntact, json } = await readUserData(format);
    if (!isIntact) {
      await AsyncStorage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${format.key}`, json);
    }
    const updatedValue = updateValue(value);
    await AsyncStorage.setItem(format.key, JSON.stringify(format.serialize(updatedValue)));
    return updatedValue;
  });
  lastUpdate = Promise.allSettled([update]);
  return update;
}
