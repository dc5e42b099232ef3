import { router } from 'expo-router';
import { useEffect } from 'react';
import type { PermissionState } from '@/lib/services/services';
import {
  recordNotificationPermission,
  useNotificationPermissionStore,
  waitForPermissionSheetClose,
} from '@/lib/stores/notificationPermissionStore';
import { useIsForeground } from './useDeviceState';
import { useServices } from './useServices';

/** Returns the system's notification permission, or undefined until the first check ends. */
export function useNotificationPermission(): PermissionState | undefined {
  return useNotificationPermissionStore(({ permission }) => permission);
}

/** Checks the permission at launch and on return to the foreground. Never prompts. Mount it once. */
export function useNotificationPermissionSync(): void {
  const { notificationService } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void recordNotificationPermission(notificationService.getPermission());
  }, [isForeground, notificationService]);
}

/**
 * Returns a function that resolves to whether notifications are permitted. Without permission it
 * opens the explanatory sheet, and resolves when that closes. A call made meanwhile gives false.
 */
export function useEnsureNotificationPermission(): () => Promise<boolean> {
  const { notificationService } = useServices();

  return async function ensureNotificationPermission() {
    await recordNotificationPermission(notificationService.getPermission());
    const { permission, onSheetClose } = useNotificationPermissionStore.getState();
    if (permission !== 'granted' && !onSheetClose) {
      router.push('/notification-permission');
      await waitForPermissionSheetClose();
    }
    return useNotificationPermissionStore.getState().permission === 'granted';
  };
}
