import type { Units } from '@/lib/domain/models';
import { useSettingsStore } from '@/lib/stores/settingsStore';

export function useUnits(): Units {
  return useSettingsStore(({ units }) => units);
}
