import type { ReactNode } from 'react';
import { formatDayAndTime } from '@/lib/domain/countyTime';
import { getReminderTimeMs } from '@/lib/domain/reminders';
import { useAlertsOn } from '@/lib/hooks/useAlertsOn';
import { useNowMs } from '@/lib/hooks/useClock';
import {
  useEnsureNotificationPermission,
  useNotificationPermission,
} from '@/lib/hooks/useNotificationPermission';
import { useReminders } from '@/lib/hooks/useReminders';
import { saveSettings } from '@/lib/stores/settingsStore';
import { ReminderLine } from './ReminderLine';

/** The scheduled reminders, and whatever would keep one from arriving. It needs no tides. */
export function ReminderList(): ReactNode {
  const { reminders, removeReminder } = useReminders();
  const nowMs = useNowMs();
  const alertsOn = useAlertsOn();
  const permission = useNotificationPermission();
  const ensureNotificationPermission = useEnsureNotificationPermission();

  if (!alertsOn) {
    return (
      <ReminderLine
        icon="bellOff"
        text="Reminders need status alerts."
        action={{
          title: 'Turn on',
          label: 'Turn on alerts',
          onPress: () => saveSettings({ alertsOn: true }),
        }}
      />
    );
  }

  return (
    <>
      {reminders.map((reminder) => {
        const timeText = formatDayAndTime(getReminderTimeMs(reminder), nowMs);
        return (
          <ReminderLine
            key={reminder.startMs}
            icon="bell"
            text={`Reminder set for ${timeText}`}
            action={{
              title: 'Cancel',
              label: `Cancel the reminder for ${timeText}`,
              onPress: () => removeReminder(reminder),
            }}
          />
        );
      })}
      {reminders.length > 0 && permission !== 'granted' && (
        <ReminderLine
          icon="bellOff"
          text="Reminders can’t arrive while notifications are off."
          action={{ title: 'Allow notifications', onPress: ensureNotificationPermission }}
        />
      )}
    </>
  );
}
