import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Feature, TimeInterval } from '@/lib/domain/models';
import { findReminder, getReminderTimeMs, REMINDER_LEAD_MINUTES } from '@/lib/domain/reminders';
import { useAlertsOn } from '@/lib/hooks/useAlertsOn';
import { useClock } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useReminders } from '@/lib/hooks/useReminders';

interface ReminderToggleProps {
  interval: TimeInterval;
  intervalText: string;
  ramp: Feature;
}

/** Sets or cancels the reminder of `interval`, until it is too late for one. */
export function ReminderToggle({ interval, intervalText, ramp }: ReminderToggleProps): ReactNode {
  const { reminders, addReminder, removeReminder } = useReminders();
  const alertsOn = useAlertsOn();
  const isTooLate = useClock((nowMs) => nowMs >= getReminderTimeMs(interval));
  const hasStarted = useClock((nowMs) => nowMs >= interval.startMs);
  const style = useIsLargeText() ? styles.row : styles.column;
  const reminder = findReminder(reminders, interval);

  if (isTooLate) {
    return (
      <View style={style}>
        <AppText variant="caption" color="water">
          {hasStarted ? 'Now' : 'Soon'}
        </AppText>
      </View>
    );
  }

  return (
    <Touchable
      role="checkbox"
      label={`Remind me ${REMINDER_LEAD_MINUTES} minutes before ${intervalText}`}
      aria-checked={reminder !== undefined}
      disabled={!alertsOn}
      onPress={() => (reminder ? removeReminder(reminder) : addReminder(interval, ramp))}
      style={style}
    >
      <Icon name={reminder ? 'bell' : 'bellOutline'} color="accent" />
      <AppText variant="caption" color="accent" weight="500">
        {reminder ? 'Set' : 'Remind me'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', minWidth: 68 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
});
