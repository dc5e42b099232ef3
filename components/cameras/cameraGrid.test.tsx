import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DAY_MS } from '@/constants/intervals';
import { buildCamera } from '@/dev/testing/builders';
import { getSnapshotUrls, setPlayerStatus } from '@/dev/testing/cameraInteractions';
import { getButtonLabels, pressButton } from '@/dev/testing/interactions';
import {
  advanceTime,
  advanceToNextPoll,
  launchApp,
  pullToRefresh,
  relaunchApp,
  setAppState,
} from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const getTileLabels = () => getButtonLabels(/, (Online|Offline)$/);

function launchWithCameras(cameras: unknown[]) {
  return launchApp('/cameras', createTestDevice({ bodyOverrides: { cameras: cameras } }));
}

function failFirstSnapshot() {
  fireEvent(screen.UNSAFE_getByProps({ source: getSnapshotUrls()[0] }), 'error');
}

describe('the grid', () => {
  test('a tile gives the name, the town and the availability in words', async () => {
    await launchApp('/cameras');
    expect(
      screen.getByRole('button', { name: 'Dunlawton, Daytona Beach Shores, Offline' }),
    ).toHaveTextContent(/Offline.*Dunlawton.*Daytona Beach Shores/);
  });

  test('the caption counts the online cameras', async () => {
    await launchApp('/cameras');
    expect(screen.getByText('5 of 6 online')).toBeOnTheScreen();
  });

  test('cameras run north to south, whatever the order of the feed', async () => {
    await launchWithCameras([
      buildCamera(),
      buildCamera({ id: 'granada', name: 'Granada', town: 'Ormond Beach' }),
    ]);
    expect(getTileLabels()).toEqual([
      'Granada, Ormond Beach, Online',
      'North Jetty, Ponce Inlet, Online',
    ]);
  });

  test('a tile opens its player', async () => {
    await launchApp('/cameras');
    await pressButton(/^North Jetty/);
    expect(screen).toHavePathname('/camera/north-jetty');
  });

  test('a double tap opens one player', async () => {
    await launchApp('/cameras');
    const tile = screen.getByRole('button', { name: /^North Jetty/ });
    fireEvent.press(tile);
    fireEvent.press(tile);
    await pressButton('Close');
    expect(screen).toHavePathname('/cameras');
  });
});

describe('snapshots', () => {
  test.each([
    ['each minute', advanceToNextPoll],
    ['on pull', pullToRefresh],
  ])('every snapshot reloads %s', async (_trigger, triggerRefresh) => {
    await launchApp('/cameras');
    const previousUrls = getSnapshotUrls();
    await triggerRefresh();
    expect(getSnapshotUrls().filter((url) => !previousUrls.includes(url))).toHaveLength(6);
  });

  test('yesterday’s snapshots are hidden while the list reloads', async () => {
    const { feed } = await launchApp('/cameras');
    await setAppState('background');
    jest.setSystemTime(Date.now() + DAY_MS);
    feed.faults.set('cameras', 'slow');
    await setAppState('active');
    expect(getSnapshotUrls()).toEqual([]);
    expect(screen.getByRole('progressbar', { name: 'Loading the cameras' })).toBeOnTheScreen();
  });

  test('the list is not read while another tab is focused', async () => {
    const { feed } = await launchApp('/cameras');
    act(() => router.navigate('/ramps'));
    await advanceToNextPoll();
    expect(feed.countRequests('/cameras')).toBe(1);
  });

  test('the tiles under the player do not reload', async () => {
    await launchApp('/cameras');
    const expectedUrls = getSnapshotUrls();
    await pressButton(/^North Jetty/);
    await setPlayerStatus('readyToPlay');
    await advanceToNextPoll();
    expect(getSnapshotUrls()).toEqual(expectedUrls);
  });

  test('a placeholder replaces a snapshot that fails', async () => {
    await launchApp('/cameras');
    failFirstSnapshot();
    expect(screen.getByRole('button', { name: /^North Shore/ })).toHaveTextContent(/No picture/);
    expect(getSnapshotUrls()).toHaveLength(5);
  });

  test('a failed snapshot loads again on the next refresh', async () => {
    await launchApp('/cameras');
    failFirstSnapshot();
    await pullToRefresh();
    expect(getSnapshotUrls()).toHaveLength(6);
  });
});

describe('without a current list', () => {
  test('an empty list says that no cameras are listed', async () => {
    await launchWithCameras([]);
    expect(screen.getByRole('heading', { name: 'No cameras listed' })).toBeOnTheScreen();
  });

  test('an offline relaunch shows "Needs connection" in place of the cached list', async () => {
    const device = await launchApp('/cameras');
    act(() => device.network.setConnected(false));
    await relaunchApp('/cameras', device);
    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
    expect(getTileLabels()).toEqual([]);
  });

  test('the grid loads when the connection returns', async () => {
    const { network } = await launchApp('/cameras', createTestDevice({ isConnected: false }));
    act(() => network.setConnected(true));
    await advanceTime(0);
    expect(getTileLabels()).toHaveLength(6);
  });

  test('"Try again" recovers from a failed read', async () => {
    const device = createTestDevice();
    device.feed.faults.set('cameras', 'refusing');
    await launchApp('/cameras', device);
    device.feed.faults.clear();
    await pressButton('Try again');
    expect(getTileLabels()).toHaveLength(6);
  });
});
