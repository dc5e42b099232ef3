import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import type { Units } from '@/lib/domain/models';
import { SETTINGS_KEY } from '@/lib/storage/storageKeys';
import { readUserData, updateUserData, type UserDataFormat } from '@/lib/storage/userData';
import { showToast } from './toastStore';

const FORMAT_VERSION = 1;

function getLocaleUnits(): Units {
  return getLocales()[0].measurementSystem === 'metric' ? 'metric' : 'imperial';
}

/** An absent or invalid field takes its default and does not affect the others. */
const settingsSchema = z.object({
  units: z.enum(['imperial', 'metric']).catch(getLocaleUnits),
  alertsOn: z.boolean().catch(true),
  mapType: z.enum(['standard', 'satellite']).catch('standard'),
  theme: z.enum(['dark', 'light', 'auto']).catch('dark'),
  tideStationId: z.string().min(1).catch(DEFAULT_TIDE_STATION_ID),
  weatherTown: z.string().optional().catch(undefined),
});

const envelopeSchema = z
  .object({ version: z.unknown().optional(), settings: z.looseObject({}) })
  .catch({ settings: {} });

export type Settings = z.infer<typeof settingsSchema>;

const SETTINGS_FORMAT: UserDataFormat<Settings> = {
  key: SETTINGS_KEY,
  parse(stored) {
    const { version, settings } = envelopeSchema.parse(stored);
    return { value: settingsSchema.parse(settings), isIntact: version === FORMAT_VERSION };
  },
  serialize: (settings) => ({ version: FORMAT_VERSION, settings }),
};

export const useSettingsStore = create<Settings>(() => settingsSchema.parse({}));

/** Rejects when storage throws, which leaves the defaults in effect. */
export async function hydrateSettings(): Promise<void> {
  const { value } = await readUserData(SETTINGS_FORMAT);
  useSettingsStore.setState(value);
}

/** Applies `changes` at once, and then merges them into the stored settings. */
export async function saveSettings(changes: Partial<Settings>): Promise<void> {
  useSettingsStore.setState(changes);
  await updateUserData(SETTINGS_FORMAT, (settings) => ({ ...settings, ...changes })).catch(() =>
    showToast({ tone: 'error', message: 'That setting wasn’t saved. Try again.' }),
  );
}
