import { act, screen } from '@testing-library/react-native';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, setAppState } from '@/dev/testing/launchApp';
import { launchSaved } from '@/dev/testing/savedHelpers';

const INTERRUPTIONS = {
  'a return to the foreground': async () => {
    await setAppState('background');
    await setAppState('active');
  },
  'a reconnection': async ({ network }) => {
    act(() => network.setConnected(false));
    await advanceTime(0);
    act(() => network.setConnected(true));
    await advanceTime(0);
  },
  'Clear cache': async () => {
    await pressButton('Settings');
    await pressButton(/^Clear cache/);
    await pressButton('Back');
  },
};

test.each(Object.entries(INTERRUPTIONS))(
  'a poll that started before %s cannot bring back Open',
  async (_description, interruptPoll) => {
    const device = await launchSaved([FLAGLER]);
    const { app, county } = device.feed;
    const openResponse = await app.request('/statuses');
    let resolvePoll;
    jest
      .spyOn(app, 'request')
      .mockReturnValueOnce(new Promise((resolve) => (resolvePoll = resolve)));
    await advanceToNextPoll();

    county.setStatus(FLAGLER.featureId, 'closed');
    await interruptPoll(device);
    resolvePoll(openResponse);
    await advanceTime(0);
    expect(screen.getByRole('button', { name: /^Flagler Ave, Closed/ })).toBeOnTheScreen();
  },
);
