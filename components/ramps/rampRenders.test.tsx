import { act, screen } from '@testing-library/react-native';
import * as changeHighlightModule from '@/components/status/ChangeHighlight';
import { advanceTime, advanceToNextPoll, launchApp } from '@/dev/testing/launchApp';

jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

// A row renders its highlight each time it renders, so the spy's calls are the rows' renders.
const highlightSpy = jest.spyOn(changeHighlightModule, 'ChangeHighlight');
const animationSpy = jest.spyOn(jest.requireMock('react-native-reanimated'), 'withSequence');
const getRenderedRowIds = () => highlightSpy.mock.calls.map(([{ featureId }]) => featureId);

async function launchAndResetSpies() {
  const device = await launchApp('/ramps');
  await advanceTime(1000);
  jest.clearAllMocks();
  return device;
}

test('an unchanged poll and a clock tick render no row', async () => {
  const { feed } = await launchAndResetSpies();
  await advanceToNextPoll();
  expect(feed.countRequests('/statuses')).toBe(2);
  expect(getRenderedRowIds()).toEqual([]);
});

test('a poll that changes one ramp renders that row alone', async () => {
  const { feed } = await launchAndResetSpies();
  feed.county.setStatus('NS-110', 'closed');
  await advanceToNextPoll();
  expect(getRenderedRowIds()).toEqual(['NS-110']);
});

test('a poll that changes one ramp starts one animation', async () => {
  const { feed } = await launchAndResetSpies();
  feed.county.setStatus('NS-110', 'closed');
  await advanceToNextPoll();
  expect(animationSpy).toHaveBeenCalledTimes(1);
});

test('a newer time for the same status starts no animation', async () => {
  const { feed } = await launchAndResetSpies();
  feed.county.setStatus('NS-110', 'open');
  await advanceToNextPoll();
  expect(animationSpy).not.toHaveBeenCalled();
});

test('a move of 1 m renders only the row whose distance text changes', async () => {
  const { location } = await launchAndResetSpies();
  const row = screen.getByRole('button', { name: /^El Portal St.*9\.6 miles/ });
  act(() => location.setPosition({ lat: 29.03261, lon: -80.9097 }));
  expect(row).toHaveTextContent(/9\.5 mi/);
  expect(getRenderedRowIds()).toEqual(['DBS-076']);
});
