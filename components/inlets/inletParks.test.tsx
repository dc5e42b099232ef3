import { act, screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/interactions';
import { advanceToNextPoll, launchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { saveSettings } from '@/lib/stores/settingsStore';

test('the Ramps header opens Inlet parks', async () => {
  await launchApp('/ramps');
  await pressButton('Inlet parks');
  expect(screen.getByRole('button', { name: /^Lighthouse Point Park, Open/ })).toBeOnTheScreen();
});

test('with notifications off, an inlet park that closes shows closed after one poll', async () => {
  const { feed } = await launchApp('/inlet-parks', createTestDevice({ notifications: 'denied' }));
  await act(() => saveSettings({ alertsOn: false }));
  feed.county.setStatus('smyrna-dunes-park', 'closed');
  await advanceToNextPoll();
  expect(screen.getByRole('button', { name: /^Smyrna Dunes Park, Closed/ })).toBeOnTheScreen();
});

test('a county with no inlet parks gets an empty state', async () => {
  const device = createTestDevice();
  ['smyrna-dunes-park', 'lighthouse-point-park'].forEach((id) =>
    device.feed.county.removeFeature(id),
  );
  await launchApp('/inlet-parks', device);
  expect(screen.getByRole('heading', { name: 'No inlet parks listed' })).toBeOnTheScreen();
});
