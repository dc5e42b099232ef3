import { create } from 'zustand';
import { getFeaturePath } from '@/lib/domain/featurePath';
import type { Feature, TimeInterval } from '@/lib/domain/models';
import {
  buildReminderId,
  formatReminder,
  getReminderTimeMs,
  parseReminderIds,
} from '@/lib/domain/reminders';
import type { NotificationService } from '@/lib/services/services';

/** Mirrors the system's schedule: the driving intervals that have a reminder. */
export const useReminderStore = create<{ reminders: TimeInterval[] }>(() => ({ reminders: [] }));

export async function loadReminders(service: NotificationService): Promise<void> {
  useReminderStore.setState({ reminders: parseReminderIds(await service.getScheduledIds()) });
}

/** Schedules a reminder for `interval`. A tap on it opens `ramp`. */
export async function scheduleReminder(
  service: NotificationService,
  interval: TimeInterval,
  ramp: Feature,
): Promise<void> {
  await service.scheduleNotification(buildReminderId(interval), getReminderTimeMs(interval), {
    ...formatReminder(interval, ramp.name),
    path: getFeaturePath(ramp.id),
  });
  await loadReminders(service);
}

export async function cancelReminder(
  service: NotificationService,
  reminder: TimeInterval,
): Promise<void> {
  await service.cancelNotification(buildReminderId(reminder));
  await loadReminders(service);
}

export async function cancelAllReminders(service: NotificationService): Promise<void> {
  await loadReminders(service);
  for (const reminder of useReminderStore.getState().reminders)
    await cancelReminder(service, reminder);
}
