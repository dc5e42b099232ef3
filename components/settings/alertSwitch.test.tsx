import { screen } from '@testing-library/react-native';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { launchApp, relaunchApp, setAppState } from '@/dev/testing/launchApp';
import { launchEditor, launchSaved } from '@/dev/testing/savedHelpers';
import { readStoredFavourites, seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';

const SWITCH_NAME = /^Status alerts?, .*while Shoreway is open/;
const ALERT_FAVOURITE = { ...FLAGLER, alertOn: true };

const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });
const pressSwitch = () => pressControl('switch', SWITCH_NAME);

describe('the first time that an alert is turned on', () => {
  async function turnAlertOn() {
    const device = await launchEditor(
      [FLAGLER],
      createTestDevice({ notifications: 'undetermined' }),
    );
    await pressSwitch();
    return device;
  }

  test('a sheet explains before the system prompts', async () => {
    const { notifications } = await turnAlertOn();
    expect(screen).toHavePathname('/notification-permission');
    expect(notifications.permission).toBe('undetermined');
  });

  test('granting permission enables the alert', async () => {
    await turnAlertOn();
    await pressButton('Continue');
    await pressButton('Done');
    expect(await readStoredFavourites()).toMatchObject([ALERT_FAVOURITE]);
  });

  test('"Not now" leaves the switch off', async () => {
    await turnAlertOn();
    await pressButton('Not now');
    expect(getSwitch()).not.toBeChecked();
  });

  test('the sheet opens again after "Not now"', async () => {
    await turnAlertOn();
    await pressButton('Not now');
    await pressSwitch();
    expect(screen).toHavePathname('/notification-permission');
  });
});

describe('with status alerts off in Settings', () => {
  beforeEach(() => seedSettings({ alertsOn: false }));

  test('a row says that its alert is paused', async () => {
    await launchSaved([ALERT_FAVOURITE]);
    expect(screen.getByText(/^Alert paused/)).toBeOnTheScreen();
  });

  test('the switch of a favourite looks off and says why', async () => {
    await launchEditor([ALERT_FAVOURITE]);
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText('Alerts are off for all your saved places.')).toBeOnTheScreen();
  });

  test('"Turn on alerts" enables the setting', async () => {
    const device = await launchEditor([ALERT_FAVOURITE]);
    await pressButton('Turn on alerts');
    await relaunchApp('/settings', device);
    expect(getSwitch()).toBeChecked();
  });
});

describe('the switch in Settings', () => {
  test('stays off after a restart', async () => {
    const device = await launchApp('/settings');
    await pressSwitch();
    await relaunchApp('/settings', device);
    expect(getSwitch()).not.toBeChecked();
  });

  test('looks off and offers the fix after permission is revoked in the background', async () => {
    const { notifications } = await launchApp('/settings');
    await setAppState('background');
    notifications.permission = 'denied';
    await setAppState('active');
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });
});
