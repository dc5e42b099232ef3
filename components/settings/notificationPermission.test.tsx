import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/interactions';
import { launchApp, setAppState } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const SHEET_PATH = '/notification-permission';

const launchSheet = (notifications) => launchApp(SHEET_PATH, createTestDevice({ notifications }));

test('launch shows no permission prompt', async () => {
  const device = await launchApp('/saved', createTestDevice({ notifications: 'undetermined' }));
  expect(device.notifications.permission).toBe('undetermined');
});

test('the sheet closes when the system prompt is accepted', async () => {
  const { notifications } = await launchSheet('undetermined');
  await pressButton('Continue');
  expect(notifications.permission).toBe('granted');
  expect(screen).not.toHavePathname(SHEET_PATH);
});

test('a refusal offers the system settings', async () => {
  const { notifications, services } = await launchSheet('undetermined');
  notifications.promptResult = 'denied';
  await pressButton('Continue');
  await pressButton('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a refusal that Android then reports as undetermined still offers the settings', async () => {
  const { notifications } = await launchSheet('undetermined');
  notifications.promptResult = 'undetermined';
  await pressButton('Continue');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('the sheet closes on return from granting permission in the system settings', async () => {
  const { notifications } = await launchSheet('denied');
  await setAppState('background');
  notifications.permission = 'granted';
  await setAppState('active');
  expect(screen).not.toHavePathname(SHEET_PATH);
});
