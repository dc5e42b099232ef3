import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { useDraftStore } from '@/lib/stores/draftStore';
import { useServices } from './useServices';

/** Returns to the tabs first, so that `path` opens neither inside a sheet nor in a second tab bar. */
function openNotificationPath(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  // A draft blocks the dismissal and shows its confirmation prompt, which must stay on top.
  if (!useDraftStore.getState().hasDraft) router.navigate(path as Href);
}

/** Opens the route of each tapped notification. Mount it once, after the navigator. */
export function useNotificationTaps(): void {
  const { notificationService } = useServices();
  useEffect(() => notificationService.watchTaps(openNotificationPath), [notificationService]);
}
