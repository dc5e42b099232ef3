import * as Location from 'expo-location';
import { MINUTE_MS } from '@/constants/intervals';
import { appendToLog } from '@/lib/storage/localLog';
import type { LocationAccess, LocationService } from './services';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 25,
  // On Android the default shows a dialog that asks for Google's network location.
  mayShowUserSettingsDialog: false,
};

const MAX_LAST_FIX_AGE_MS = 2 * MINUTE_MS;

async function resolveAccess({ status }: Location.PermissionResponse): Promise<LocationAccess> {
  return (await Location.hasServicesEnabledAsync()) ? status : 'servicesOff';
}

function logFailure(error: unknown): undefined {
  appendToLog([`Location request failed: ${String(error)}`]);
}

export const locationService: LocationService = {
  getAccess: () => Location.getForegroundPermissionsAsync().then(resolveAccess),
  requestAccess: () => Location.requestForegroundPermissionsAsync().then(resolveAccess),

  watchPosition(listener) {
    let isWatching = true;
    const reportFix = (fix: Location.LocationObject | null): void => {
      if (isWatching && fix) listener({ lat: fix.coords.latitude, lon: fix.coords.longitude });
    };
    const pendingSubscription = Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS })
      .then(reportFix, logFailure)
      .then(() => Location.watchPositionAsync(WATCH_OPTIONS, reportFix))
      .catch(logFailure);
    return () => {
      isWatching = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
