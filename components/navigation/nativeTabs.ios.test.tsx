import { screen } from '@testing-library/react-native';
import { advanceToNextPoll, launchApp } from '@/dev/testing/launchApp';

// Native tabs mount every tab at launch.

test('the native tab bar labels the five tabs in order', async () => {
  await launchApp('/ramps');
  const labels = screen.root
    .findAll(({ type, props }) => typeof type === 'string' && props.tabBarItemAccessibilityLabel)
    .map(({ props }) => props.tabBarItemAccessibilityLabel);
  expect(labels).toEqual(['Map', 'Ramps', 'Tides & Weather', 'Cameras', 'Saved']);
});

test('only the focused tab announces a change', async () => {
  const { feed, announcements } = await launchApp('/ramps');
  feed.county.setStatus('NS-110', 'closed');
  await advanceToNextPoll();
  expect(announcements).toEqual(['Flagler Ave is now Closed']);
});
