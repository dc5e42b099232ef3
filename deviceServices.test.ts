import Constants from 'expo-constants';
import { MapCanvas } from '@/components/map/MapCanvas';
import { createDeviceServices } from './deviceServices';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@/lib/services/notificationService', () => ({ createNotificationService: jest.fn() }));

test('an Android build with a map key has the map', () => {
  Constants.expoConfig.extra = { hasAndroidMapKey: true };
  expect(createDeviceServices('https://feeds.example.org').MapCanvas).toBe(MapCanvas);
});

test('an Android build with no map key has no map', () => {
  Constants.expoConfig.extra = { hasAndroidMapKey: false };
  expect(createDeviceServices('https://feeds.example.org').MapCanvas).toBeUndefined();
});
