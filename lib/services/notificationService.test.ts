import * as Notifications from 'expo-notifications';
import { createNotificationService } from './notificationService';

// The mock has no push token function, so a request for a token would throw.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTIFICATION = { title: 'Flagler Ave', body: 'Now Closed', path: '/feature/NS-110' };
const TAP_RESPONSE = {
  notification: { request: { content: { data: { path: NOTIFICATION.path } } } },
};

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the response %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  await expect(createNotificationService().getPermission()).resolves.toBe(expected);
});

test('a permission revoked after it was granted is reported as denied', async () => {
  const service = createNotificationService();
  await expect(service.requestPermission()).resolves.toBe('granted');
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  await expect(service.getPermission()).resolves.toBe('denied');
});

test('the Android channel exists before the permission prompt', async () => {
  await createNotificationService().requestPermission();
  const [channelOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('a notification in the foreground shows a banner with sound', async () => {
  createNotificationService();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  await expect(handleNotification()).resolves.toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('an immediate notification goes to the channel with its path', async () => {
  await createNotificationService().presentNotification(NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: 'Flagler Ave', body: 'Now Closed', data: { path: '/feature/NS-110' } },
    trigger: { channelId: 'beach-alerts' },
  });
});

test('a scheduled notification has a date trigger, which fires with the app closed', async () => {
  await createNotificationService().scheduleNotification(
    'reminder',
    1_800_000_000_000,
    NOTIFICATION,
  );
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'reminder',
    trigger: { type: 'date', date: 1_800_000_000_000 },
  });
});

test('the tap that launched the app is reported and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();
  createNotificationService().watchTaps(listener);
  expect(listener.mock.calls).toEqual([['/feature/NS-110']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  createNotificationService().watchTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([['/feature/NS-110']]);
});
