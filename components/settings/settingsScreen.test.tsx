import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { launchSaved } from '@/dev/testing/savedHelpers';
import { injectStorageFault } from '@/dev/testing/storageHelpers';
import { SETTINGS_KEY } from '@/lib/storage/storageKeys';

test('metric units apply at once', async () => {
  await launchSaved([FLAGLER]);
  await pressButton('Settings');
  await pressControl('radio', 'Metric');
  await pressButton('Back');
  expect(screen.getByText(/^1\.6 km NE/)).toBeOnTheScreen();
});

test('the light theme applies at once', async () => {
  await launchApp('/settings');
  await pressControl('radio', 'Light');
  expect(screen.getByText('Theme')).toHaveStyle({ color: PALETTES.light.text });
});

test('every choice survives a restart', async () => {
  const names = ['Metric', 'Satellite', 'Auto'];
  const device = await launchApp('/settings');
  for (const name of names) await pressControl('radio', name);
  await relaunchApp('/settings', device);
  for (const name of names) expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('a setting that fails to write is reported', async () => {
  await launchApp('/settings');
  injectStorageFault('setItem', SETTINGS_KEY);
  await pressControl('radio', 'Metric');
  expect(screen.getByText(/That setting wasn’t saved/)).toBeOnTheScreen();
});

test.each([
  ['Beach safety, Flags, rip currents, driving', '/safety'],
  ['Privacy and data, No account, no tracking', '/privacy'],
])('the row "%s" opens %s', async (name, expectedPath) => {
  await launchApp('/settings');
  await pressButton(name);
  expect(screen).toHavePathname(expectedPath);
});

test('the privacy screen names the map providers', async () => {
  await launchApp('/privacy');
  expect(
    screen.getByText(/Apple serves the map on iPhone, and Google on Android/),
  ).toBeOnTheScreen();
});

test('Android 14 gets a link to the exact alarm setting', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await launchApp('/settings');
  await pressButton(/^Get reminders on time/);
  expect(Linking.sendIntent.mock.calls[0][0]).toBe('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
