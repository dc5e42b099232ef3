import { screen } from '@testing-library/react-native';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { predictTides } from '@/dev/feed/tides';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime, launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';
import { TEST_INSTANT } from '@/dev/testing/testInstant';

const DEFAULT_TIDES = predictTides(DEFAULT_TIDE_STATION_ID, Date.parse(TEST_INSTANT));
const REMOVED_STATION = { id: 'removed', name: 'Old Pier', lat: 29.2, lon: -81 };

function launchWithStations(stations) {
  return launchApp(
    '/tides',
    createTestDevice({ bodyOverrides: { tides: { ...DEFAULT_TIDES, stations } } }),
  );
}

async function selectStation(name) {
  await pressButton('Change tide station');
  await pressControl('radio', name);
}

function expectChartOf(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /tide chart/ })).toBeOnTheScreen();
}

test('the picker marks the current station', async () => {
  await launchApp('/tides');
  await pressButton('Change tide station');
  expect(
    screen.getByRole('radio', { name: 'Daytona Beach Shores, Best for the open beach' }),
  ).toBeChecked();
});

test('choosing a station shows its tides', async () => {
  await launchApp('/tides');
  await selectStation('Ponce de Leon Inlet');
  expectChartOf('Ponce de Leon Inlet');
  expect(screen.queryByText('3.8 ft')).toBeNull();
});

test('the chosen station survives a relaunch', async () => {
  const device = await launchApp('/tides');
  await selectStation('Ponce de Leon Inlet');
  await relaunchApp('/tides', device);
  expectChartOf('Ponce de Leon Inlet');
});

test('a feed with one station has no picker', async () => {
  await launchWithStations(DEFAULT_TIDES.stations.slice(0, 1));
  expect(screen.queryByRole('button', { name: 'Change tide station' })).toBeNull();
});

test('a station that fails to load can be changed back', async () => {
  const { feed } = await launchApp('/tides');
  feed.faults.set('tides', 'refusing');
  await selectStation('Ponce de Leon Inlet');
  await selectStation(/Best for the open beach/);
  expectChartOf('Daytona Beach Shores');
});

describe('a saved station that is no longer offered', () => {
  test('falls back to the default when the feed omits it', async () => {
    await seedSettings({ tideStationId: '8721164' });
    await launchWithStations(DEFAULT_TIDES.stations.slice(0, 2));
    expectChartOf('Daytona Beach Shores');
  });

  test('falls back to the default when it answers 404', async () => {
    await seedSettings({ tideStationId: REMOVED_STATION.id });
    await launchApp('/tides');
    expectChartOf('Daytona Beach Shores');
  });

  test('falls back to the default when only the cached list has it', async () => {
    const { feed } = await launchWithStations([...DEFAULT_TIDES.stations, REMOVED_STATION]);
    feed.bodyOverrides.clear();
    await selectStation(REMOVED_STATION.name);
    expectChartOf('Daytona Beach Shores');
  });

  test('is not requested again', async () => {
    await seedSettings({ tideStationId: REMOVED_STATION.id });
    const { feed } = await launchApp('/tides');
    await advanceTime(120_000);
    expect(feed.countRequests('/tides/removed')).toBe(1);
  });
});
