import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime, launchApp, relaunchApp, setAppState } from '@/dev/testing/launchApp';
import { seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';
import { NIGHT_INSTANT } from '@/dev/testing/testInstant';
import { getCountyInstant } from '@/lib/domain/countyTime';
import { saveSettings } from '@/lib/stores/settingsStore';

const RAMP_PATH = '/feature/NS-110';
const SUNDAY_TOGGLE_NAME = 'Remind me 30 minutes before Sun 12:55 – 5:40 PM';

async function launchWithReminder(options = {}) {
  const device = await launchApp(RAMP_PATH, createTestDevice(options));
  await pressControl('checkbox', SUNDAY_TOGGLE_NAME);
  return device;
}

describe('best times', () => {
  test('a ramp shows the next three', async () => {
    await launchApp(RAMP_PATH);
    const labels = screen
      .getAllByRole('checkbox', { name: /^Remind me/ })
      .map(({ props }) => props.accessibilityLabel.split('before ')[1]);
    expect(labels).toEqual(['Today 12:25 – 5:30 PM', 'Sun 12:55 – 5:40 PM', 'Mon 1:25 – 5:45 PM']);
  });

  test('each day of the 7-day list gives its own', async () => {
    await launchApp('/tides');
    expect(screen.getAllByText(/^Best to drive: /)).toHaveLength(7);
    expect(
      screen.getByRole('button', { name: /^Sunday.*Best to drive: 12:55 – 5:40 PM$/ }),
    ).toBeOnTheScreen();
  });

  test('a day of high water says that it has none', async () => {
    const device = createTestDevice();
    const tides = await device.services.feedClient.getTides('8721120');
    const points = tides.points.map((point) => ({ ...point, heightFt: point.heightFt + 3 }));
    device.feed.bodyOverrides.set('tides', { ...tides, points });
    await launchApp('/tides', device);
    expect(
      screen.getByRole('button', { name: /^Sunday.*no low tide in driving hours$/ }),
    ).toBeOnTheScreen();
  });

  test('a park shows none', async () => {
    await launchApp('/feature/sun-splash-park');
    expect(screen.queryByRole('heading', { name: 'Best times to drive' })).toBeNull();
  });

  test.each([RAMP_PATH, '/ramps'])(
    '%s reads the default station when another is selected',
    async (route) => {
      await seedSettings({ tideStationId: '8721164' });
      const { feed } = await launchApp(route);
      expect(feed.requestPaths.filter((path) => path.startsWith('/tides'))).toEqual([
        '/tides/8721120',
      ]);
    },
  );

  test('an evening says that today has none left', async () => {
    await launchApp(RAMP_PATH, createTestDevice({ now: NIGHT_INSTANT }));
    expect(screen.getByText('None left today')).toBeOnTheScreen();
  });

  test('an interval in progress offers no reminder', async () => {
    await launchApp(RAMP_PATH, createTestDevice({ now: '2027-01-09T20:00:00Z' }));
    expect(screen.getByText('Now')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /before Today/ })).toBeNull();
  });
});

describe('a reminder', () => {
  test('arrives 30 minutes before its interval, with the app closed', async () => {
    const { notifications } = await launchWithReminder();
    screen.unmount();
    await jest.advanceTimersByTimeAsync(getCountyInstant('2027-01-10', '12:25') - Date.now() - 1);
    expect(notifications.deliveredNotifications).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(notifications.deliveredNotifications).toMatchObject([{ path: RAMP_PATH }]);
  });

  test('is still shown after a relaunch', async () => {
    await relaunchApp(RAMP_PATH, await launchWithReminder());
    expect(screen.getByRole('checkbox', { name: SUNDAY_TOGGLE_NAME })).toBeChecked();
    expect(screen.getByText('Reminder set for Sun 12:25 PM')).toBeOnTheScreen();
  });

  test('is cancelled where it was set', async () => {
    const { notifications } = await launchWithReminder();
    await pressButton(/^Cancel the reminder/);
    expect(await notifications.getScheduledIds()).toEqual([]);
  });

  test('is cancelled when alerts are turned off', async () => {
    const { notifications } = await launchWithReminder();
    await act(() => saveSettings({ alertsOn: false }));
    await advanceTime(0);
    expect(await notifications.getScheduledIds()).toEqual([]);
  });

  test('can be set again after "Turn on alerts"', async () => {
    await seedSettings({ alertsOn: false });
    await launchApp(RAMP_PATH);
    expect(screen.getByRole('checkbox', { name: SUNDAY_TOGGLE_NAME })).toBeDisabled();
    await pressButton('Turn on alerts');
    expect(screen.getByRole('checkbox', { name: SUNDAY_TOGGLE_NAME })).toBeEnabled();
  });

  test('is set once the permission is granted', async () => {
    const { notifications } = await launchWithReminder({ notifications: 'undetermined' });
    await pressButton('Continue');
    expect(await notifications.getScheduledIds()).toHaveLength(1);
  });

  test('is not set without the permission', async () => {
    const { notifications } = await launchWithReminder({ notifications: 'denied' });
    await pressButton('Not now');
    expect(await notifications.getScheduledIds()).toEqual([]);
  });

  test('warns when the permission is revoked', async () => {
    const { notifications } = await launchWithReminder();
    await setAppState('background');
    notifications.permission = 'denied';
    await setAppState('active');
    expect(
      screen.getByText('Reminders can’t arrive while notifications are off.'),
    ).toBeOnTheScreen();
  });

  test('that the system refuses is reported and not shown as set', async () => {
    const { notifications } = await launchApp(RAMP_PATH);
    jest
      .spyOn(notifications, 'scheduleNotification')
      .mockRejectedValue(new Error('Schedule is full'));
    await pressControl('checkbox', SUNDAY_TOGGLE_NAME);
    expect(screen.getByText('Couldn’t update your reminders.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: SUNDAY_TOGGLE_NAME })).not.toBeChecked();
  });
});
