import { screen } from '@testing-library/react-native';
import { getButtonLabels, pressButton } from '@/dev/testing/interactions';
import { advanceTime } from '@/dev/testing/launchApp';
import { completeCameraMove, getNativeMap, launchMap } from '@/dev/testing/launchMap';
import { createTestDevice } from '@/dev/testing/testDevice';

const USER_CENTER = { latitude: 29.0326, longitude: -80.9097 };
const COAST_CENTER = { latitude: expect.closeTo(29.17), longitude: expect.closeTo(-80.96) };

async function pressNearMe(location) {
  const device = await launchMap(createTestDevice({ location }));
  await pressButton('Near me');
  return device;
}

test('without permission the map centres on the county', async () => {
  await launchMap(createTestDevice({ location: 'denied' }));
  expect(getNativeMap().props.initialRegion).toMatchObject(COAST_CENTER);
});

test('"Near me" centres on the user', async () => {
  await pressNearMe('granted');
  expect(await completeCameraMove()).toMatchObject(USER_CENTER);
});

test('"Near me" gives its reason before the permission prompt', async () => {
  const { location } = await pressNearMe('undetermined');
  expect(screen.getByText(/It stays on this device/)).toBeOnTheScreen();
  expect(location.access).toBe('undetermined');
});

test('a granted prompt centres on the user with no further press', async () => {
  await pressNearMe('undetermined');
  await pressButton('Use my location');
  expect(await completeCameraMove()).toMatchObject(USER_CENTER);
});

test('after a denial, "Near me" offers the system settings', async () => {
  const { services } = await pressNearMe('denied');
  await pressButton('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('location services that are off get their own explanation', async () => {
  await pressNearMe('servicesOff');
  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
});

test('the wait for a fix ends after 10 s', async () => {
  await pressNearMe('noFix');
  expect(screen.getByText('Finding your location…')).toBeOnTheScreen();
  await advanceTime(10_000);
  expect(screen.getByText('Can’t find your location yet')).toBeOnTheScreen();
});

test('a user 1,000 mi away returns to the coast in one press', async () => {
  const device = createTestDevice();
  device.location.setPosition({ lat: 41.88, lon: -87.63 });
  await launchMap(device);
  await pressButton('Near me');
  await completeCameraMove();
  expect(getButtonLabels(/ places: /)).toEqual([]);
  await pressButton('Back to the coast');
  expect(await completeCameraMove()).toMatchObject(COAST_CENTER);
});
