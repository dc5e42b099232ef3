import { recordLocationAccess, useLocationStore } from '@/lib/stores/locationStore';
import { useServices } from './useServices';

export interface LocationGuidance {
  title: string;
  message: string;
  action?: { title: string; onPress(): void };
}

/** Explains why there is no position. Undefined when there is one, or while one is expected. */
export function useLocationGuidance(): LocationGuidance | undefined {
  const { locationService, openSystemSettings } = useServices();
  const access = useLocationStore((state) => state.access);
  const hasFixTimedOut = useLocationStore((state) => state.hasFixTimedOut);
  const settingsAction = { title: 'Open Settings', onPress: openSystemSettings };

  if (access === 'undetermined') {
    return {
      title: 'See what’s nearest',
      message: 'Shoreway uses your location to show distances. It stays on this device.',
      action: {
        title: 'Use my location',
        onPress: () => recordLocationAccess(locationService.requestAccess()),
      },
    };
  }
  if (access === 'denied') {
    return {
      title: 'Location is off for Shoreway',
      message: 'To see distances, allow location for Shoreway in your device’s Settings.',
      action: settingsAction,
    };
  }
  if (access === 'servicesOff') {
    return {
      title: 'Location services are off',
      message: 'To see distances, turn on location services in your device’s Settings.',
      action: settingsAction,
    };
  }
  if (hasFixTimedOut) {
    return {
      title: 'Can’t find your location yet',
      message: 'Distances will appear as soon as your device has a signal.',
    };
  }
  return undefined;
}
