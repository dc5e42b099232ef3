import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins.js';

function assertFeedUrl(feedUrl: string | undefined): void {
  const url = URL.parse(feedUrl ?? '');
  if (url?.protocol !== 'https:' || url.search || url.hash) {
    throw new Error(
      `EXPO_PUBLIC_COUNTY_FEED_URL must be an https URL with no query or fragment, received: ${feedUrl}`,
    );
  }
}

/** Removes the push entitlement that expo-notifications adds: all notifications are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** Extends app.json with the values that come from the environment. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    assertFeedUrl(process.env.EXPO_PUBLIC_COUNTY_FEED_URL);
  }
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return withoutPushEntitlement({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) },
  });
}
