import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as fc from 'fast-check';
import formatOne from '@/dev/testing/fixtures/storage-format-1.json';
import {
  clearStorageFaults,
  injectStorageFault,
  readBackups,
  seedSettings,
} from '@/dev/testing/storageHelpers';
import { SETTINGS_KEY } from '@/lib/storage/storageKeys';
import { hydrateSettings, saveSettings, useSettingsStore } from './settingsStore';

const DEFAULTS = { units: 'imperial', alertsOn: true, mapType: 'standard', theme: 'dark' };

async function hydrateFromValue(stored: unknown) {
  await AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(stored));
  await hydrateSettings();
  return useSettingsStore.getState();
}

test('format 1 loads completely', async () => {
  const stored = formatOne[SETTINGS_KEY];
  expect(await hydrateFromValue(stored)).toEqual(stored.settings);
});

test('a metric locale defaults to metric units', async () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ measurementSystem: 'metric' }]);
  await hydrateSettings();
  expect(useSettingsStore.getState().units).toBe('metric');
});

test('a newer format version is kept under a backup key before a write', async () => {
  const stored = { version: 2, settings: { theme: 'sepia' } };
  await hydrateFromValue(stored);
  await saveSettings({ units: 'metric' });
  expect(await readBackups()).toEqual([JSON.stringify(stored)]);
});

test('a change after a failed read keeps the other stored settings', async () => {
  await seedSettings({ theme: 'light' });
  injectStorageFault('getItem', SETTINGS_KEY);
  await expect(hydrateSettings()).rejects.toThrow();
  clearStorageFaults();
  await saveSettings({ units: 'metric' });
  await hydrateSettings();
  expect(useSettingsStore.getState()).toMatchObject({ theme: 'light', units: 'metric' });
});

test('arbitrary JSON under the key gives the defaults', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (stored) => {
      expect(await hydrateFromValue(stored)).toMatchObject(DEFAULTS);
    }),
  );
});

test('arbitrary JSON in one field affects no other field', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (theme) => {
      const settings = await hydrateFromValue({ version: 1, settings: { units: 'metric', theme } });
      expect(settings).toMatchObject({ ...DEFAULTS, units: 'metric' });
    }),
  );
});
