import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import {
  useEnsureNotificationPermission,
  useNotificationPermission,
} from '@/lib/hooks/useNotificationPermission';
import { useAlertBlocker } from '@/lib/hooks/useStatusAlerts';
import { saveSettings } from '@/lib/stores/settingsStore';

interface AlertSwitchProps {
  /** Whether `value` is the global `alertsOn` setting or the `alertOn` of one favourite. */
  scope: 'global' | 'favourite';
  value: boolean;
  onChange(value: boolean): void;
}

const ROW_TEXTS = {
  global: {
    title: 'Status alerts',
    subtitle: 'For saved places, while Shoreway is open. Off also cancels reminders.',
  },
  favourite: { title: 'Status alert', subtitle: 'Works while Shoreway is open' },
};

const BLOCKER_TEXTS = {
  setting: { message: 'Alerts are off for all your saved places.', fixTitle: 'Turn on alerts' },
  permission: { message: 'Notifications are off for Shoreway.', fixTitle: 'Allow notifications' },
};

/** An alert switch that looks on only when alerts can work, and otherwise offers the fix. */
export function AlertSwitch({ scope, value, onChange }: AlertSwitchProps): ReactNode {
  const blocker = useAlertBlocker();
  const permission = useNotificationPermission();
  const ensureNotificationPermission = useEnsureNotificationPermission();
  // A permission that the user has not been asked for needs no notice on a switch that is off.
  const isBlockedByUser = blocker === 'setting' || permission === 'denied';
  const hasNotice = value || (scope === 'favourite' && isBlockedByUser);

  async function enableAlert(): Promise<void> {
    if (!(await ensureNotificationPermission())) return;
    if (scope === 'favourite' && blocker === 'setting') void saveSettings({ alertsOn: true });
    onChange(true);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="bell"
        {...ROW_TEXTS[scope]}
        isOn={value && !blocker}
        onChange={(isOn) => (isOn ? enableAlert() : onChange(false))}
      />
      {blocker && hasNotice && (
        <View style={styles.notice}>
          <IconText icon="bellOff" text={BLOCKER_TEXTS[blocker].message} />
          <Button title={BLOCKER_TEXTS[blocker].fixTitle} onPress={enableAlert} />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
