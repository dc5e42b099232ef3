import { openSettings } from 'expo-linking';
import { AccessibilityInfo, Appearance, Share } from 'react-native';
import { createHttpFeedClient } from '@/lib/feeds/httpFeedClient';
import { locationService } from '@/lib/services/locationService';
import { createNetworkService } from '@/lib/services/networkService';
import { createNotificationService } from '@/lib/services/notificationService';
import { openDirections } from '@/lib/services/openDirections';
import type { Services } from '@/lib/services/services';

/** Assembles the real services of a phone, reading the feeds under `feedUrl`. */
export function createDeviceServices(feedUrl: string): Services {
  return {
    feedClient: createHttpFeedClient(feedUrl),
    locationService,
    notificationService: createNotificationService(),
    networkService: createNetworkService(),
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
