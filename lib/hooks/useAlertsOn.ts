import { useSettingsStore } from '@/lib/stores/settingsStore';

export function useAlertsOn(): boolean {
  return useSettingsStore(({ alertsOn }) => alertsOn);
}
