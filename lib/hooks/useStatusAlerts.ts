import { getFeaturePath } from '@/lib/domain/featurePath';
import { type FeatureChange, formatChangeSummary, formatStatus } from '@/lib/domain/statusText';
import type { LocalNotification } from '@/lib/services/services';
import { appendToLog } from '@/lib/storage/localLog';
import { useAlertsOn } from './useAlertsOn';
import { useFavourites, useSavedFeatures } from './useFavourites';
import { useFeatureChanges } from './useFeatureChanges';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

function buildAlert(changes: readonly FeatureChange[]): LocalNotification {
  const [change] = changes;
  if (change && changes.length === 1) {
    const { feature, report } = change;
    return {
      title: feature.name,
      body: `Now ${formatStatus(feature.type, report)}`,
      path: getFeaturePath(feature.id),
    };
  }
  return {
    title: `${changes.length} saved places changed`,
    body: formatChangeSummary(changes),
    path: '/saved',
  };
}

/** Presents one notification for each poll that changes favourites with an alert. Mount it once. */
export function useStatusAlerts(): void {
  const { notificationService } = useServices();
  const alertsOn = useAlertsOn();
  const features = useSavedFeatures(useFavourites().filter(({ alertOn }) => alertsOn && alertOn));

  useFeatureChanges(features, (changes) => {
    notificationService
      .presentNotification(buildAlert(changes))
      .catch((error) => appendToLog([`Failed to present a status alert: ${String(error)}`]));
  });
}

/** Returns what prevents every status alert: the app's setting, the system's permission or nothing. */
export function useAlertBlocker(): 'setting' | 'permission' | undefined {
  const alertsOn = useAlertsOn();
  const permission = useNotificationPermission();
  if (!alertsOn) return 'setting';
  return permission === 'granted' ? undefined : 'permission';
}
