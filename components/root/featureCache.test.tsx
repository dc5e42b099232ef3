import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@/constants/intervals';
import { launchApp, pullToRefresh, relaunchApp, setAppState } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { CACHE_KEY_PREFIX } from '@/lib/storage/storageKeys';

test.each([
  ['23 h later', 23, 1],
  ['25 h later', 25, 2],
  ['before the cache’s date', -1, 2],
])(
  'a relaunch %s (%i h) brings the feature requests to %i',
  async (_description, offsetHours, expectedCount) => {
    const device = await launchApp('/ramps');
    jest.setSystemTime(Date.now() + offsetHours * HOUR_MS);
    await relaunchApp('/ramps', device);
    expect(device.feed.countRequests('/features')).toBe(expectedCount);
  },
);

test.each([
  ['a relaunch', (device) => relaunchApp('/ramps', device)],
  ['a pull', pullToRefresh],
  ['a return to the foreground', () => setAppState('background').then(() => setAppState('active'))],
])('%s loads a new feature version', async (_description, triggerCheck) => {
  const device = await launchApp('/ramps');
  device.feed.county.removeFeature('NS-110');
  await triggerCheck(device);
  expect(screen.getByRole('heading', { name: '26 ramps' })).toBeOnTheScreen();
});

test('a failed version check reloads nothing and reports nothing', async () => {
  const { feed, announcements } = await launchApp('/ramps');
  feed.faults.set('version', 'refusing');
  await pullToRefresh();
  expect(feed.countRequests('/features')).toBe(1);
  expect(announcements).toEqual([]);
});

test('a lost status cache does not bring back the feature feed’s Open', async () => {
  const device = createTestDevice();
  const { county, faults } = device.feed;
  county.setFeatureFeedStatuses('open');
  await launchApp('/ramps', device);
  await AsyncStorage.setItem(`${CACHE_KEY_PREFIX}statuses`, '{');
  faults.set('statuses', 'refusing');
  await relaunchApp('/ramps', device);
  expect(screen.getByRole('heading', { name: 'Status unknown' })).toBeOnTheScreen();
});

test('a clock moved back in the background expires the features', async () => {
  const { feed } = await launchApp('/ramps');
  await setAppState('background');
  jest.setSystemTime(Date.now() - HOUR_MS);
  await setAppState('active');
  expect(feed.countRequests('/features')).toBe(2);
});
