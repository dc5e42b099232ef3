import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ENDPOINTS } from '@/dev/feed/faults';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { relaunchApp } from '@/dev/testing/launchApp';
import { launchSaved } from '@/dev/testing/savedHelpers';
import { seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';
import { FAVOURITES_KEY, LAST_STATUS_KEY, LOG_KEY, SETTINGS_KEY } from '@/lib/storage/storageKeys';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

const getFlaglerRow = () => screen.getByRole('button', { name: /^Flagler Ave/ });

async function clearCacheFromSaved() {
  await pressButton('Settings');
  await pressButton(/^Clear cache/);
  await pressButton('Back');
}

test('feeds and the log are deleted, and favourites and settings stay', async () => {
  await seedSettings({ units: 'metric' });
  await AsyncStorage.setItem(LOG_KEY, '[]');
  const { feed } = await launchSaved([FLAGLER]);
  ENDPOINTS.forEach((endpoint) => feed.faults.set(endpoint, 'slow'));
  await clearCacheFromSaved();
  expect(new Set(await AsyncStorage.getAllKeys())).toEqual(
    new Set([FAVOURITES_KEY, SETTINGS_KEY, LAST_STATUS_KEY]),
  );
});

test('cached images are deleted', async () => {
  await launchSaved([]);
  await clearCacheFromSaved();
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(clearMemoryCache).toHaveBeenCalledTimes(1);
});

test('a toast confirms it', async () => {
  await launchSaved([]);
  await clearCacheFromSaved();
  expect(screen.getByText(/^Cache cleared/)).toBeOnTheScreen();
});

test('a failure is reported', async () => {
  await launchSaved([]);
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('Disk I/O error'));
  await clearCacheFromSaved();
  expect(screen.getByText(/^Couldn’t clear the cache/)).toBeOnTheScreen();
});

test('the statuses are read again at once', async () => {
  const { feed } = await launchSaved([FLAGLER]);
  feed.county.setStatus(FLAGLER.featureId, 'full');
  await clearCacheFromSaved();
  expect(getFlaglerRow()).toHaveTextContent(/Full/);
});

test('a change found before the features reload still gives an alert', async () => {
  const { feed, notifications } = await launchSaved([{ ...FLAGLER, alertOn: true }]);
  feed.faults.set('features', 'slow');
  feed.county.setStatus(FLAGLER.featureId, 'full');
  await clearCacheFromSaved();
  expect(notifications.deliveredNotifications).toMatchObject([{ body: 'Now Full' }]);
});

test('an unchanged status gives no alert', async () => {
  const { notifications } = await launchSaved([{ ...FLAGLER, alertOn: true }]);
  await clearCacheFromSaved();
  expect(notifications.deliveredNotifications).toEqual([]);
});

test('Saved shows the stored name and type when the features cannot be read again', async () => {
  const { feed } = await launchSaved([FLAGLER]);
  feed.faults.set('features', 'refusing');
  await clearCacheFromSaved();
  expect(getFlaglerRow()).toHaveAccessibleName('Flagler Ave, Vehicle ramp');
});

describe('when the status feed fails and the feature feed says open', () => {
  async function clearDuringStatusOutage() {
    const device = createTestDevice();
    const { county, faults } = device.feed;
    county.setFeatureFeedStatuses('open');
    await launchSaved([FLAGLER], device);
    faults.set('statuses', 'refusing');
    await clearCacheFromSaved();
    return device;
  }

  test('a ramp is Unknown', async () => {
    await clearDuringStatusOutage();
    expect(getFlaglerRow()).toHaveTextContent(/Unknown/);
  });

  test('a ramp is still Unknown after a restart', async () => {
    await relaunchApp('/saved', await clearDuringStatusOutage());
    expect(getFlaglerRow()).toHaveTextContent(/Unknown/);
  });
});
