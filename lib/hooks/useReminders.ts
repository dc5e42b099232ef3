import { useEffect } from 'react';
import type { Feature, TimeInterval } from '@/lib/domain/models';
import { getReminderTimeMs } from '@/lib/domain/reminders';
import {
  cancelAllReminders,
  cancelReminder,
  loadReminders,
  scheduleReminder,
  useReminderStore,
} from '@/lib/stores/reminderStore';
import { showToast } from '@/lib/stores/toastStore';
import { useAlertsOn } from './useAlertsOn';
import { useClock } from './useClock';
import { useIsForeground } from './useDeviceState';
import { useEnsureNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';

interface Reminders {
  /** The intervals whose reminder is still to come, earliest first. */
  reminders: TimeInterval[];
  addReminder(interval: TimeInterval, ramp: Feature): Promise<void>;
  removeReminder(reminder: TimeInterval): Promise<void>;
}

function reportFailure(): void {
  showToast({ tone: 'error', message: 'Couldn’t update your reminders.' });
}

export function useReminders(): Reminders {
  const { notificationService } = useServices();
  const ensureNotificationPermission = useEnsureNotificationPermission();
  const scheduledReminders = useReminderStore((state) => state.reminders);
  const reminders = useClock((nowMs) =>
    scheduledReminders.filter((reminder) => getReminderTimeMs(reminder) > nowMs),
  );

  return {
    reminders,
    addReminder: async (interval, ramp) => {
      if (!(await ensureNotificationPermission())) return;
      await scheduleReminder(notificationService, interval, ramp).catch(reportFailure);
    },
    removeReminder: (reminder) =>
      cancelReminder(notificationService, reminder).catch(reportFailure),
  };
}

/** Reads the system's schedule, and empties it while alerts are off. Mount it once. */
export function useReminderSync(): void {
  const { notificationService } = useServices();
  const isForeground = useIsForeground();
  const alertsOn = useAlertsOn();

  useEffect(() => {
    if (!isForeground) return;
    const syncReminders = alertsOn ? loadReminders : cancelAllReminders;
    syncReminders(notificationService).catch(reportFailure);
  }, [alertsOn, isForeground, notificationService]);
}
