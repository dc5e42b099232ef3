import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { FLAGLER, SUN_SPLASH } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceToNextPoll, launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { getSavedNames, launchSaved } from '@/dev/testing/savedHelpers';
import { clearStorageFaults, injectStorageFault } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

test('a fresh install shows the empty hint', async () => {
  await launchApp('/saved');
  expect(screen.getByText('Tap Save on any beach feature.')).toBeOnTheScreen();
});

describe('a row', () => {
  test('gives the status, distance and note', async () => {
    await launchSaved([{ ...FLAGLER, note: 'Go early' }]);
    expect(getButton('Flagler Ave, Open, updated 9:02 AM, 1.0 miles northeast')).toBeOnTheScreen();
    expect(screen.getByText('Go early')).toBeOnTheScreen();
  });

  test('has no badge for a park without a status', async () => {
    await launchSaved([SUN_SPLASH]);
    expect(getButton(/^Sun Splash Park/)).not.toHaveTextContent(/Unknown/);
  });

  test('opens its feature', async () => {
    await launchSaved([FLAGLER]);
    await pressButton(/^Flagler Ave/);
    expect(screen).toHavePathname('/feature/NS-110');
  });
});

describe('a poll that changes a favourite', () => {
  async function pollClosure() {
    const device = await launchSaved([FLAGLER]);
    jest.mocked(AsyncStorage.setItem).mockClear();
    device.feed.county.setStatus(FLAGLER.featureId, 'closed');
    await advanceToNextPoll();
    return device;
  }

  test('updates its row', async () => {
    await pollClosure();
    expect(getButton(/^Flagler Ave, Closed/)).toBeOnTheScreen();
  });

  test('is announced', async () => {
    const { announcements } = await pollClosure();
    expect(announcements).toEqual(['Flagler Ave is now Closed']);
  });

  test('does not write the favourites key', async () => {
    await pollClosure();
    expect(AsyncStorage.setItem).toHaveBeenCalled();
    expect(AsyncStorage.setItem).not.toHaveBeenCalledWith(FAVOURITES_KEY, expect.anything());
  });
});

describe('a favourite whose feature leaves the feed', () => {
  function launchUnlisted() {
    const device = createTestDevice();
    device.feed.county.removeFeature(FLAGLER.featureId);
    return launchSaved([{ ...FLAGLER, note: 'Go early' }], device);
  }

  test('is no longer listed, with its note and no status', async () => {
    await launchUnlisted();
    expect(getButton('Flagler Ave, No longer listed')).not.toHaveTextContent(/Open/);
    expect(screen.getByText('Go early')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await launchUnlisted();
    await pressButton('Delete Flagler Ave');
    expect(getSavedNames()).toEqual([]);
  });

  test('recovers when the feature returns', async () => {
    const device = await launchUnlisted();
    device.feed.county.setFeatures(FIXTURE_FEATURES);
    await relaunchApp('/saved', device);
    expect(getButton(/^Flagler Ave, Open/)).toBeOnTheScreen();
  });

  test('keeps the last name that the county gave it', async () => {
    const device = await launchSaved([{ ...FLAGLER, featureName: 'Former name' }]);
    device.feed.county.removeFeature(FLAGLER.featureId);
    await relaunchApp('/saved', device);
    expect(getButton('Flagler Ave, No longer listed')).toBeOnTheScreen();
  });
});

describe('with no features loaded', () => {
  test('an offline launch shows the stored name and type', async () => {
    await launchSaved([FLAGLER], createTestDevice({ isConnected: false }));
    expect(getButton('Flagler Ave, Vehicle ramp')).toBeOnTheScreen();
  });

  test('a feed with no valid item makes no favourite unlisted', async () => {
    const device = createTestDevice();
    device.feed.county.setFeatures([{ id: 'invalid' }]);
    await launchSaved([FLAGLER], device);
    expect(getButton('Flagler Ave, Vehicle ramp')).toBeOnTheScreen();
  });
});

describe('with a storage fault', () => {
  test('invalid JSON is reported', async () => {
    await AsyncStorage.setItem(FAVOURITES_KEY, '{');
    await launchApp('/saved');
    expect(screen.getByText('Some saved places may be missing')).toBeOnTheScreen();
  });

  test('a read that throws is reported', async () => {
    injectStorageFault('getItem', FAVOURITES_KEY);
    await launchSaved([FLAGLER]);
    expect(screen.getByText('Couldn’t open your saved places')).toBeOnTheScreen();
  });

  test('"Try again" loads the favourites once storage recovers', async () => {
    injectStorageFault('getItem', FAVOURITES_KEY);
    await launchSaved([FLAGLER]);
    clearStorageFaults();
    await pressButton('Try again');
    expect(getSavedNames()).toEqual(['Flagler Ave']);
  });
});
