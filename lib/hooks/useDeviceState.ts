import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { startClock } from '@/lib/stores/clockStore';
import { useServices } from './useServices';

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

export function useIsConnected(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Tracks the foreground state and the connection, and runs the clock. Mount it once. */
export function useDeviceStateSync(): void {
  const { networkService } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    // iOS reports `inactive` while the app is visible under a system prompt.
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () => networkService.watchConnection((isConnected) => onlineManager.setOnline(isConnected)),
    [networkService],
  );

  useEffect(() => (isForeground ? startClock() : undefined), [isForeground]);
}
