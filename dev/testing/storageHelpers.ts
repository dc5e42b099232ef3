import type { Favourite } from '@/lib/domain/favourites';
import { BACKUP_KEY_PREFIX, FAVOURITES_KEY, SETTINGS_KEY } from '@/lib/storage/storageKeys';
import type { Settings } from '@/lib/stores/settingsStore';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildStoredFavourites, type FavouriteSeed } from './favouriteFixtures';

const workingMethods = { getItem: AsyncStorage.getItem, setItem: AsyncStorage.setItem };

export function seedFavourites(seeds: readonly FavouriteSeed[]): Promise<void> {
  return AsyncStorage.setItem(FAVOURITES_KEY, JSON.stringify(buildStoredFavourites(seeds)));
}

export function seedSettings(settings: Partial<Settings>): Promise<void> {
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify({ version: 1, settings }));
}

export async function readStoredFavourites(): Promise<Favourite[]> {
  return JSON.parse((await AsyncStorage.getItem(FAVOURITES_KEY)) ?? '{}').favourites;
}

export async function readBackups(): Promise<(string | null)[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
  return Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
}

/** Makes `method` reject for keys that start with `keyPrefix`, until the test ends. */
export function injectStorageFault(method: 'getItem' | 'setItem', keyPrefix: string): void {
  Object.assign(AsyncStorage, {
    [method]: async (key: string, value: never) => {
      if (key.startsWith(keyPrefix)) throw new Error(`Injected ${method} failure for ${key}`);
      return workingMethods[method](key, value);
    },
  });
}

export function clearStorageFaults(): void {
  Object.assign(AsyncStorage, workingMethods);
}

afterEach(clearStorageFaults);
