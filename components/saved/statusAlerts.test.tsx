import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { FLAGLER, SMYRNA_DUNES } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { enterNote, launchEditor } from '@/dev/testing/savedHelpers';
import { seedFavourites, seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';

async function launchWithAlerts(seeds = [FLAGLER]) {
  await seedFavourites(seeds.map((seed) => ({ alertOn: true, ...seed })));
  return launchApp('/privacy');
}

/** Publishes each `[status, reason]` for Flagler Ave in its own poll. Returns the notifications. */
async function pollStatuses({ feed, notifications }, ...statuses) {
  for (const [status, reason] of statuses) {
    feed.county.setStatus(FLAGLER.featureId, status, reason);
    await advanceToNextPoll();
  }
  return notifications.deliveredNotifications;
}

async function tapLatestNotification({ notifications }) {
  act(() => notifications.tapNotification(notifications.deliveredNotifications.at(-1)));
  await advanceTime(0);
}

test('a status change of a favourite with its alert on presents a notification', async () => {
  const device = await launchWithAlerts();
  expect(await pollStatuses(device, ['closed', 'High tide'])).toMatchObject([
    { title: 'Flagler Ave', body: 'Now Closed · High tide' },
  ]);
});

test('no notification is presented when the alert of the favourite is off', async () => {
  const device = await launchWithAlerts([{ ...FLAGLER, alertOn: false }]);
  expect(await pollStatuses(device, ['closed'])).toEqual([]);
});

test('no notification is presented when status alerts are off', async () => {
  await seedSettings({ alertsOn: false });
  expect(await pollStatuses(await launchWithAlerts(), ['closed'])).toEqual([]);
});

test.each([
  ['the first poll after install gives no alert', [], []],
  ['the same status with a newer time gives no alert', [['open']], []],
  ['an item that fails its schema gives no alert', [['flooded']], []],
  ['open, unknown, open gives no alert', [['unknown'], ['open']], []],
  ['open, unknown, closed gives one alert', [['unknown'], ['closed']], ['Now Closed']],
  ['a new restriction gives an alert', [['open', '4x4 only']], ['Now Open · 4x4 only']],
  [
    'a new reason for a closure gives no alert before the opening',
    [['closed'], ['closed', 'Cleared for turtles'], ['open']],
    ['Now Closed', 'Now Open'],
  ],
])('%s', async (_description, statuses, expectedBodies) => {
  const notifications = await pollStatuses(await launchWithAlerts(), ...statuses);
  expect(notifications.map(({ body }) => body)).toEqual(expectedBodies);
});

test('27 ramps that close in one poll make one notification', async () => {
  const ramps = FIXTURE_FEATURES.filter(({ type }) => type === 'ramp');
  await seedFavourites(ramps.map(({ id }) => ({ featureId: id, alertOn: true })));
  const device = createTestDevice();
  device.feed.county.setAllRampStatuses('open');
  await launchApp('/privacy', device);
  device.feed.county.setAllRampStatuses('closed');
  await advanceToNextPoll();
  expect(device.notifications.deliveredNotifications).toMatchObject([
    { title: '27 saved places changed', body: '27 ramps now Closed' },
  ]);
});

test('a restart does not repeat an alert', async () => {
  const device = await launchWithAlerts();
  await pollStatuses(device, ['closed']);
  await relaunchApp('/saved', device);
  expect(device.notifications.deliveredNotifications).toHaveLength(1);
});

describe('a tap', () => {
  test('on an alert for one feature opens that feature', async () => {
    const device = await launchWithAlerts();
    await pollStatuses(device, ['closed']);
    await tapLatestNotification(device);
    expect(screen).toHavePathname('/feature/NS-110');
  });

  test('on an alert for several features returns to the Saved tab', async () => {
    const device = await launchWithAlerts([FLAGLER, SMYRNA_DUNES]);
    device.feed.county.setStatus(SMYRNA_DUNES.featureId, 'full');
    await pollStatuses(device, ['closed']);
    await tapLatestNotification(device);
    expect(screen).toHavePathname('/saved');
    expect(router.canDismiss()).toBe(false);
  });

  test('that launched the app opens its route', async () => {
    const device = createTestDevice();
    device.notifications.watchTaps = (listener) => {
      listener('/feature/NS-110');
      return () => {};
    };
    await launchApp('/', device);
    expect(screen).toHavePathname('/feature/NS-110');
  });

  test('keeps an unsaved note', async () => {
    const device = await launchEditor([{ ...FLAGLER, alertOn: true }]);
    await enterNote('Soft sand');
    await pollStatuses(device, ['closed']);
    await tapLatestNotification(device);
    act(() => router.back());
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Soft sand');
  });
});
