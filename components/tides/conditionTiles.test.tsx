import { screen } from '@testing-library/react-native';
import { getButtonLabels, pressButton } from '@/dev/testing/interactions';
import { launchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const getTileLabels = () => getButtonLabels(/^(Tide|Next \w+|Weather),/);

test('Ramps shows the tide, its next extreme and the weather', async () => {
  await launchApp('/ramps');
  expect(getTileLabels()).toEqual([
    'Tide, 3.8 feet, Falling',
    'Next low, 2:57 PM',
    'Weather, 71°F, Sunny',
  ]);
});

test('an extreme after midnight has its day', async () => {
  await launchApp('/ramps', createTestDevice({ now: '2027-01-09T23:50-05:00' }));
  expect(screen.getByRole('button', { name: 'Low on Sun, 2:57 AM' })).toBeOnTheScreen();
});

test('a tile with no data says so', async () => {
  await launchApp('/ramps', createTestDevice({ faults: { tides: 'refusing' } }));
  expect(getTileLabels()).toEqual([
    'Tide, not available',
    'Next tide, not available',
    'Weather, 71°F, Sunny',
  ]);
});

test('a tile opens Tides & Weather', async () => {
  await launchApp('/ramps');
  await pressButton(/^Weather, /);
  expect(screen).toHavePathname('/tides');
});

test('both tabs share one read of each feed', async () => {
  const { feed } = await launchApp('/ramps');
  await pressButton(/^Tide, /);
  expect([feed.countRequests('/tides'), feed.countRequests('/weather')]).toEqual([1, 1]);
});
