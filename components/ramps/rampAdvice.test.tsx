import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceToNextPoll, launchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { NIGHT_INSTANT } from '@/dev/testing/testInstant';

function launchWithAllRampsClosed(options = {}) {
  const device = createTestDevice(options);
  device.feed.county.setAllRampStatuses('closed');
  return launchApp('/ramps', device);
}

describe('the nearest open ramp', () => {
  test('has one-tap driving directions', async () => {
    const { directions } = await launchApp('/ramps');
    await pressButton('Drive to Flagler Ave');
    expect(directions.calls).toEqual([{ lat: 29.03852, lon: -80.89453, mode: 'driving' }]);
  });

  test('skips nearer ramps that are not open, and shows its restriction', async () => {
    const device = createTestDevice();
    device.feed.county.removeStatus('NS-110');
    await launchApp('/ramps', device);
    expect(screen.getByRole('button', { name: /^Nearest open ramp/ })).toHaveTextContent(
      /3rd Ave.*Open · 4x4 only/,
    );
  });

  test('is not recommended outside driving hours', async () => {
    await launchApp('/ramps', createTestDevice({ now: NIGHT_INSTANT }));
    expect(screen.queryByRole('button', { name: /^Drive to/ })).toBeNull();
  });
});

describe('the hero', () => {
  test('gives today’s driving hours', async () => {
    await launchApp('/ramps');
    expect(screen.getByText('Driving hours 7:19 AM – 5:43 PM')).toBeOnTheScreen();
  });

  test('outside driving hours, gives the next opening beside the open count', async () => {
    await launchApp('/ramps', createTestDevice({ now: NIGHT_INSTANT }));
    expect(screen.getByText('Outside driving hours')).toBeOnTheScreen();
    expect(screen.getByText('Driving starts tomorrow at 7:19 AM')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '19 of 27 open' })).toBeOnTheScreen();
  });

  test('gives no count when no status is known', async () => {
    await launchApp('/ramps', createTestDevice({ faults: { statuses: 'refusing' } }));
    expect(screen.getByRole('heading', { name: 'Status unknown' })).toBeOnTheScreen();
  });
});

describe('when no ramp is open', () => {
  test('the nearest parks with parking are offered', async () => {
    await launchWithAllRampsClosed();
    expect(
      screen.getByRole('button', { name: /^Esther Street Beachfront Park/ }),
    ).toBeOnTheScreen();
  });

  test('a closed park is not offered', async () => {
    const { feed } = await launchWithAllRampsClosed();
    feed.county.setStatus('esther-street-beachfront-park', 'closed');
    await advanceToNextPoll();
    expect(screen.queryByRole('button', { name: /^Esther Street Beachfront Park/ })).toBeNull();
  });

  test('without a position, a park in each town is offered', async () => {
    await launchWithAllRampsClosed({ location: 'denied' });
    expect(
      screen.getByRole('button', { name: 'Andy Romano Beachfront Park, Ormond Beach' }),
    ).toBeOnTheScreen();
  });

  test('"Show all ramps" leaves the empty "Open only" list', async () => {
    await launchWithAllRampsClosed();
    await pressControl('checkbox', 'Open only');
    await pressButton('Show all ramps');
    expect(screen.getByRole('heading', { name: '27 ramps' })).toBeOnTheScreen();
  });
});
