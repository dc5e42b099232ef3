import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { openDirections } from './openDirections';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'driving', 'https://maps.apple.com/?daddr=29.1,-80.9&dirflg=d'],
  ['ios', 'walking', 'https://maps.apple.com/?daddr=29.1,-80.9&dirflg=w'],
  [
    'android',
    'driving',
    'https://www.google.com/maps/dir/?api=1&destination=29.1,-80.9&travelmode=driving',
  ],
  [
    'android',
    'walking',
    'https://www.google.com/maps/dir/?api=1&destination=29.1,-80.9&travelmode=walking',
  ],
])('%s opens %s directions with no origin', async (platform, mode, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await openDirections(29.1, -80.9, mode);
  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('it rejects when no app opens the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(openDirections(29.1, -80.9, 'driving')).rejects.toThrow('No activity found');
});
