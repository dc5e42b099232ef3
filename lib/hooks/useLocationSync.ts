import { useEffect } from 'react';
import { LOCATION_FIX_TIMEOUT_MS } from '@/constants/intervals';
import {
  recordFixTimeout,
  recordLocationAccess,
  setPosition,
  useLocationStore,
} from '@/lib/stores/locationStore';
import { useIsForeground } from './useDeviceState';
import { useServices } from './useServices';

/** Tracks location access and the position in the foreground. Never prompts. Mount it once. */
export function useLocationSync(): void {
  const { locationService } = useServices();
  const isForeground = useIsForeground();
  const isGranted = useLocationStore(({ access }) => access === 'granted');

  useEffect(() => {
    if (isForeground) void recordLocationAccess(locationService.getAccess());
  }, [isForeground, locationService]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    const fixTimer = setTimeout(recordFixTimeout, LOCATION_FIX_TIMEOUT_MS);
    const stopWatching = locationService.watchPosition((position) => {
      clearTimeout(fixTimer);
      setPosition(position);
    });
    return () => {
      clearTimeout(fixTimer);
      stopWatching();
    };
  }, [isForeground, isGranted, locationService]);
}
