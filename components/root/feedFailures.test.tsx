import { act, screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@/constants/intervals';
import { pressButton } from '@/dev/testing/interactions';
import {
  advanceTime,
  advanceToNextPoll,
  launchApp,
  pullToRefresh,
  relaunchApp,
} from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const OUTAGE_MESSAGE = 'Couldn’t get the latest beach updates.';

async function setConnected({ network }, isConnected) {
  act(() => network.setConnected(isConnected));
  await advanceTime(0);
}

describe('with a cache', () => {
  test('a relaunch in airplane mode shows the cached ramps and the offline banner', async () => {
    const device = await launchApp('/ramps');
    await setConnected(device, false);
    await relaunchApp('/ramps', device);
    expect(screen.getByRole('button', { name: /^Flagler Ave, Open/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline: last updated 9:41 AM · Eastern time')).toBeOnTheScreen();
  });

  test('launch shows content without waiting for the network, in the past tense', async () => {
    const device = await launchApp('/ramps');
    ['features', 'version', 'statuses'].forEach((endpoint) =>
      device.feed.faults.set(endpoint, 'slow'),
    );
    jest.setSystemTime(Date.now() + DAY_MS);
    await relaunchApp('/ramps', device);
    expect(screen.getByRole('heading', { name: '19 of 27 were open' })).toBeOnTheScreen();
  });

  test.each(['refusing', 'malformed', 'slow'])(
    'a %s status feed keeps the last state and gives the last success',
    async (fault) => {
      const { feed } = await launchApp('/ramps');
      feed.faults.set('statuses', fault);
      await advanceTime(6 * MINUTE_MS);
      expect(screen.getByRole('heading', { name: '19 of 27 were open' })).toBeOnTheScreen();
      expect(screen.getByText('Offline: last updated 9:41 AM · Eastern time')).toBeOnTheScreen();
    },
  );

  test('the banner names the day of a success before today', async () => {
    const device = await launchApp('/ramps');
    await setConnected(device, false);
    jest.setSystemTime(Date.now() + DAY_MS);
    await relaunchApp('/ramps', device);
    expect(
      screen.getByText('Offline: last updated Yesterday 9:41 AM · Eastern time'),
    ).toBeOnTheScreen();
  });

  test('a feature feed with no valid item keeps the cache and shows the toast', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.setFeatures([{ id: 'broken' }]);
    await pullToRefresh();
    expect(screen.getByRole('heading', { name: '27 ramps' })).toBeOnTheScreen();
    expect(screen.getByText(OUTAGE_MESSAGE)).toBeOnTheScreen();
  });

  test('a closure found after an offline launch is announced', async () => {
    const device = await launchApp('/ramps');
    await setConnected(device, false);
    await relaunchApp('/ramps', device);
    device.feed.county.setStatus('NS-110', 'closed');
    await setConnected(device, true);
    expect(device.announcements).toContain('Flagler Ave is now Closed');
  });

  test('a returning connection polls at once and removes the banner', async () => {
    const device = await launchApp('/ramps');
    await setConnected(device, false);
    await advanceToNextPoll();
    await setConnected(device, true);
    expect(device.feed.countRequests('/statuses')).toBe(2);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the toast', () => {
  test('appears once in an outage of several polls', async () => {
    const { feed, announcements } = await launchApp('/ramps');
    feed.faults.set('statuses', 'refusing');
    for (let pollIndex = 0; pollIndex < 3; pollIndex += 1) await advanceToNextPoll();
    expect(announcements).toEqual([OUTAGE_MESSAGE]);
  });

  test('appears again in the next outage', async () => {
    const { feed, announcements } = await launchApp('/ramps');
    feed.faults.set('statuses', 'refusing');
    await advanceToNextPoll();
    feed.faults.clear();
    await advanceToNextPoll();
    feed.faults.set('statuses', 'refusing');
    await advanceToNextPoll();
    expect(announcements).toEqual([OUTAGE_MESSAGE, OUTAGE_MESSAGE]);
  });
});

describe('with no cache', () => {
  test('a slow feed shows placeholders', async () => {
    await launchApp('/ramps', createTestDevice({ faults: { features: 'slow' } }));
    expect(screen.getByRole('progressbar', { name: 'Loading ramps' })).toBeOnTheScreen();
  });

  test('the banner stays during the retry of a status feed that never loaded', async () => {
    const { feed } = await launchApp('/ramps', createTestDevice({ faults: { statuses: 'slow' } }));
    await advanceTime(75_000);
    expect(feed.countRequests('/statuses')).toBe(2);
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  test('a first launch with no connection says so', async () => {
    await launchApp('/ramps', createTestDevice({ isConnected: false }));
    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });

  test('"Try again" reads every feed that failed', async () => {
    const device = createTestDevice();
    device.feed.faults.set('features', 'refusing').set('statuses', 'refusing');
    await launchApp('/ramps', device);
    device.feed.faults.clear();
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: '19 of 27 open' })).toBeOnTheScreen();
  });
});
