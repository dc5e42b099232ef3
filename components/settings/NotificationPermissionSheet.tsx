import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useNotificationPermission } from '@/lib/hooks/useNotificationPermission';
import { useServices } from '@/lib/hooks/useServices';
import {
  recordNotificationPermission,
  reportPermissionSheetClose,
} from '@/lib/stores/notificationPermissionStore';

/** Explains notifications before the system's prompt, and closes once they are permitted. */
export function NotificationPermissionSheet(): ReactNode {
  const { notificationService, openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  // After a first refusal Android reports `undetermined` again, because it allows a second prompt.
  const [hasPrompted, setHasPrompted] = useState(false);
  const isRefused = permission === 'denied' || (hasPrompted && permission !== 'granted');

  useEffect(() => {
    return () => reportPermissionSheetClose();
  }, []);
  useEffect(() => {
    if (permission === 'granted') router.back();
  }, [permission]);

  async function requestPermission(): Promise<void> {
    await recordNotificationPermission(notificationService.requestPermission());
    setHasPrompted(true);
  }

  return (
    <SheetScreen
      title="Notifications"
      trailing={<TextButton title="Not now" textVariant="header" onPress={router.back} />}
    >
      {isRefused ? (
        <EmptyState
          icon="bellOff"
          title="Notifications are off"
          message="Allow them for Shoreway in your device’s Settings to get status alerts and drive reminders."
          action={{ title: 'Open Settings', onPress: openSystemSettings }}
        />
      ) : (
        <EmptyState
          icon="bell"
          title="Know when to go"
          message="Shoreway needs your permission to show the status alerts and drive reminders that you turn on. It sends nothing else."
          action={{ title: 'Continue', onPress: requestPermission }}
        />
      )}
    </SheetScreen>
  );
}
