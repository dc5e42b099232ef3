import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import type { Units } from '@/lib/domain/models';
import { readDisposableJson, writeJson } from '@/lib/storage/jsonStorage';
import { SETTINGS_KEY } from '@/lib/storage/storageKeys';
import { showToast } from './toastStore';

const FORMAT_VERSION = 1;

function getLocaleUnits(): Units {
  return getLocales()[0].measurementSystem === 'metric' ? 'metric' : 'imperial';
}

/** An absent or invalid field takes its default and costs no other field. */
const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).catch(getLocaleUnits),
  alertsOn: z.boolean().catch(true),
  mapType: z.enum(['standard', 'satellite']).catch('standard'),
  theme: z.enum(['dark', 'light', 'auto']).catch('dark'),
  tideStationId: z.string().min(1).catch(DEFAULT_TIDE_STATION_ID),
  weatherTown: z.string().optional().catch(undefined),
});

const storedSettingsSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  settings: settingsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

export async function hydrateSettings(): Promise<void> {
  const stored = await readDisposableJson(SETTINGS_KEY, storedSettingsSchema);
  if (stored) useSettingsStore.setState(stored.settings);
}

/** Applies `changes` at once, and then stores them. */
export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  const settings = useSettingsStore.getState();
  const isWritten = await writeJson(SETTINGS_KEY, { version: FORMAT_VERSION, settings });
  if (!isWritten) showToast({ tone: 'error', message: 'That setting wasn’t saved. Try again.' });
}
