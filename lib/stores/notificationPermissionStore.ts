import { create } from 'zustand';
import type { PermissionState } from '@/lib/services/services';
import { appendToLog } from '@/lib/storage/localLog';

interface NotificationPermissionState {
  /** Undefined until the first check ends. */
  permission?: PermissionState;
  /** Present while a caller waits for the permission sheet to close. */
  onSheetClose?(): void;
}

export const useNotificationPermissionStore = create<NotificationPermissionState>(() => ({}));

/** Stores the result of a permission check or prompt. A rejection is logged and changes nothing. */
export async function recordNotificationPermission(
  pendingPermission: Promise<PermissionState>,
): Promise<void> {
  try {
    useNotificationPermissionStore.setState({ permission: await pendingPermission });
  } catch (error) {
    appendToLog([`Notification permission request failed: ${String(error)}`]);
  }
}

export function waitForPermissionSheetClose(): Promise<void> {
  return new Promise((onSheetClose) => useNotificationPermissionStore.setState({ onSheetClose }));
}

export function reportPermissionSheetClose(): void {
  useNotificationPermissionStore.getState().onSheetClose?.();
  useNotificationPermissionStore.setState({ onSheetClose: undefined });
}
