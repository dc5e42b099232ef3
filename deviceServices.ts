import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { AccessibilityInfo, Appearance, Platform, Share } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import { createHttpFeedClient } from '@/lib/feeds/httpFeedClient';
import { locationService } from '@/lib/services/locationService';
import { createNetworkService } from '@/lib/services/networkService';
import { createNotificationService } from '@/lib/services/notificationService';
import { openDirections } from '@/lib/services/openDirections';
import type { Services } from '@/lib/services/services';

/** Google Maps crashes on mount in an Android build that has no API key. */
function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}

/** Assembles the real services of a phone, reading the feeds under `feedUrl`. */
export function createDeviceServices(feedUrl: string): Services {
  return {
    feedClient: createHttpFeedClient(feedUrl),
    locationService,
    notificationService: createNotificationService(),
    networkService: createNetworkService(),
    MapCanvas: isMapAvailable() ? MapCanvas : undefined,
    openDirections,
    openSystemSettings: openSettings,
    shareMessage: async (message) => {
      await Share.share({ message });
    },
    announceMessage: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    setSystemTheme: (theme) => Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme),
  };
}
