import { spawnSync } from 'node:child_process';

/** Runs the config plugins as a prebuild does, without writing native projects. */
function introspectConfig(environment) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_DOTENV: '1', NODE_ENV: 'production', ...environment },
  });
}

describe('the generated native configuration', () => {
  let ios, manifest;

  beforeAll(() => {
    const { stdout } = introspectConfig({
      EXPO_PUBLIC_COUNTY_FEED_URL: 'https://feeds.example.org',
      GOOGLE_MAPS_ANDROID_API_KEY: 'test-key',
    });
    const { modResults } = JSON.parse(stdout)._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  test('iOS asks for when-in-use location only', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('iOS has no entitlement, push included', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('iOS has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('the Android manifest adds no runtime permission but foreground location', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('Android cloud backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the Android map key comes from the environment', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});

test.each(['', 'http://feeds.example.org'])(
  'a release with the feed URL "%s" fails and names the variable',
  (feedUrl) => {
    const { status, stderr } = introspectConfig({ EXPO_PUBLIC_COUNTY_FEED_URL: feedUrl });
    expect(status).not.toBe(0);
    expect(stderr).toContain('EXPO_PUBLIC_COUNTY_FEED_URL must be an https URL');
  },
);
