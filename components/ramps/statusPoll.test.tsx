import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '@/constants/intervals';
import { pressButton } from '@/dev/testing/interactions';
import {
  advanceTime,
  advanceToNextPoll,
  launchApp,
  pullToRefresh,
  relaunchApp,
  setAppState,
} from '@/dev/testing/launchApp';

const getFlaglerRow = () => screen.getByRole('button', { name: /^Flagler Ave, / });

describe('the poll', () => {
  test('a ramp that closes shows closed after 60 s', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.setStatus('NS-110', 'closed', 'High tide');
    await advanceToNextPoll();
    expect(getFlaglerRow()).toHaveTextContent(/Closed.*High tide/);
  });

  test('a pull polls at once', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.setStatus('NS-110', 'full');
    await pullToRefresh();
    expect(getFlaglerRow()).toHaveTextContent(/Full/);
  });

  test('a foreground hour makes 60 status requests and one feature request', async () => {
    const { feed } = await launchApp('/ramps');
    await advanceTime(HOUR_MS - 1000);
    expect([feed.countRequests('/statuses'), feed.countRequests('/features')]).toEqual([60, 1]);
  });

  test('the background makes no request', async () => {
    const { feed } = await launchApp('/ramps');
    await setAppState('background');
    const requestCount = feed.requestPaths.length;
    await advanceTime(2 * HOUR_MS);
    expect(feed.requestPaths).toHaveLength(requestCount);
  });

  test('a return to the foreground polls at once', async () => {
    const { feed } = await launchApp('/ramps');
    await setAppState('background');
    await setAppState('active');
    expect(feed.countRequests('/statuses')).toBe(2);
  });

  test('a pull during a slow poll starts no second request', async () => {
    const { feed } = await launchApp('/ramps');
    feed.faults.set('statuses', 'slow');
    await advanceToNextPoll();
    await pullToRefresh();
    expect(feed.countRequests('/statuses')).toBe(2);
  });
});

describe('a row', () => {
  test('turns Unknown when its item leaves the feed', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.removeStatus('NS-110');
    await advanceToNextPoll();
    expect(getFlaglerRow()).toHaveAccessibleName('Flagler Ave, Unknown, 1.0 miles northeast');
  });

  test('turns Unknown when its item is invalid, while others update', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.setStatus('NS-110', 'ajar');
    feed.county.setStatus('NS-118', 'closed');
    await advanceToNextPoll();
    expect(getFlaglerRow()).toHaveTextContent(/Unknown/);
    expect(screen.getByRole('button', { name: /^3rd Ave, Closed/ })).toBeOnTheScreen();
  });

  test('shows a newer time for the same status', async () => {
    const { feed } = await launchApp('/ramps');
    feed.county.setStatus('NS-110', 'open');
    await advanceToNextPoll();
    expect(getFlaglerRow()).toHaveTextContent(/9:41 AM/);
  });

  test('gets the stale badge when its status passes 2 h', async () => {
    await launchApp('/ramps');
    await advanceTime(81 * MINUTE_MS);
    expect(getFlaglerRow()).not.toHaveTextContent(/May be out of date/);
    await advanceTime(MINUTE_MS);
    expect(getFlaglerRow()).toHaveTextContent(/May be out of date/);
  });
});

describe('announcements', () => {
  test('a change names the ramp, the status and the restriction', async () => {
    const { feed, announcements } = await launchApp('/ramps');
    feed.county.setStatus('NS-110', 'open', '4x4 only');
    await advanceToNextPoll();
    expect(announcements).toEqual(['Flagler Ave is now Open · 4x4 only']);
  });

  test('the first poll after install has none', async () => {
    const { announcements } = await launchApp('/ramps');
    expect(announcements).toEqual([]);
  });

  test('the first poll after a relaunch has none', async () => {
    const device = await launchApp('/ramps');
    device.feed.county.setStatus('NS-110', 'closed');
    await relaunchApp('/ramps', device);
    expect(device.announcements).toEqual([]);
  });

  test('every ramp closing in one poll is one announcement', async () => {
    const { feed, announcements } = await launchApp('/ramps');
    feed.county.setAllRampStatuses('closed');
    await advanceToNextPoll();
    expect(announcements).toEqual(['24 ramps now Closed']);
  });

  test('a screen that is not focused announces nothing', async () => {
    const { feed, announcements } = await launchApp('/ramps');
    await pressButton(/^Crawford Rd/);
    feed.county.setStatus('NS-110', 'closed');
    await advanceToNextPoll();
    expect(announcements).toEqual([]);
  });
});
