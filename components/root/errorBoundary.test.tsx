import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/interactions';
import { launchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

test('"Try again" recovers from a crash', async () => {
  // React reports each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  device.services.setSystemTheme.mockImplementationOnce(() => {
    throw new Error('setSystemTheme failed');
  });
  await launchApp('/safety', device);
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  consoleSpy.mockRestore();

  await pressButton('Try again');
  expect(screen.queryByRole('heading', { name: 'Something went wrong' })).toBeNull();
});
