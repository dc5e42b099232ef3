import * as Location from 'expo-location';
import { locationService } from './locationService';

jest.mock('expo-location');

const flushPromises = () => new Promise(setImmediate);
const buildFix = (latitude, longitude) => ({ coords: { latitude, longitude } });
const subscription = { remove: jest.fn() };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

test.each(['granted', 'denied', 'undetermined'])(
  'a %s permission is reported without a prompt',
  async (status) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    await expect(locationService.getAccess()).resolves.toBe(status);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('a permission revoked after it was granted is reported as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await expect(locationService.requestAccess()).resolves.toBe('granted');
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await expect(locationService.getAccess()).resolves.toBe('denied');
});

test('a granted permission with location services off is reported as servicesOff', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(locationService.getAccess()).resolves.toBe('servicesOff');
});

test('a watch reports the last known fix and then each new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildFix(29, -81));
  const listener = jest.fn();
  locationService.watchPosition(listener);
  await flushPromises();
  Location.watchPositionAsync.mock.calls[0][1](buildFix(30, -82));
  expect(listener.mock.calls.flat()).toEqual([
    { lat: 29, lon: -81 },
    { lat: 30, lon: -82 },
  ]);
});

test('a watch stopped before it has started is still removed', async () => {
  const stopWatching = locationService.watchPosition(jest.fn());
  stopWatching();
  await flushPromises();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('a failed read of the last known fix does not prevent the watch', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Provider unavailable'));
  locationService.watchPosition(jest.fn());
  await flushPromises();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});
