import { act, screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/interactions';
import { launchApp, pullToRefresh, relaunchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const queryChart = () => screen.queryByRole('img', { name: /tide chart/ });
const queryCurrentWeather = () => screen.queryByRole('heading', { name: /^Current weather/ });

function launchWithFault(endpoint, fault) {
  return launchApp('/tides', createTestDevice({ faults: { [endpoint]: fault } }));
}

/** Loads both feeds at 6 AM on 9 January, and relaunches at `instant`. */
async function relaunchAt(instant, { isConnected }) {
  const device = await launchApp('/tides', createTestDevice({ now: '2027-01-09T06:00-05:00' }));
  act(() => device.network.setConnected(isConnected));
  jest.setSystemTime(new Date(instant));
  await relaunchApp('/tides', device);
  return device;
}

describe('requests', () => {
  test.each([
    ['tides', '11:59'],
    ['weather', '06:59'],
  ])('a %s read from 06:00 is not repeated by a relaunch at %s', async (endpoint, time) => {
    const { feed } = await relaunchAt(`2027-01-09T${time}-05:00`, { isConnected: true });
    expect(feed.countRequests(`/${endpoint}`)).toBe(1);
  });

  test.each([
    ['tides', '12:01'],
    ['weather', '07:01'],
  ])('a %s read from 06:00 is repeated by a relaunch at %s', async (endpoint, time) => {
    const { feed } = await relaunchAt(`2027-01-09T${time}-05:00`, { isConnected: true });
    expect(feed.countRequests(`/${endpoint}`)).toBe(2);
  });

  test('pull to refresh reads both feeds', async () => {
    const { feed } = await launchApp('/tides');
    await pullToRefresh();
    expect([feed.countRequests('/tides'), feed.countRequests('/weather')]).toEqual([2, 2]);
  });
});

describe('with no cache', () => {
  test('slow tides do not delay the weather', async () => {
    await launchWithFault('tides', 'slow');
    expect(screen.getByRole('progressbar', { name: 'Loading tides' })).toBeOnTheScreen();
    expect(queryCurrentWeather()).toBeOnTheScreen();
  });

  test('a tide failure leaves the weather', async () => {
    await launchWithFault('tides', 'malformed');
    expect(screen.getByText('Couldn’t load tides')).toBeOnTheScreen();
    expect(queryCurrentWeather()).toBeOnTheScreen();
  });

  test.each(['weather', 'features'])('a %s failure leaves the tides', async (endpoint) => {
    await launchWithFault(endpoint, 'refusing');
    expect(screen.getByText('Couldn’t load the forecast')).toBeOnTheScreen();
    expect(queryChart()).toBeOnTheScreen();
  });

  test.each(['weather', 'features'])('"Try again" recovers from a %s failure', async (endpoint) => {
    const { feed } = await launchWithFault(endpoint, 'refusing');
    feed.faults.clear();
    await pressButton('Try again');
    expect(queryCurrentWeather()).toBeOnTheScreen();
  });

  test('no connection gives one failure state for the tab', async () => {
    await launchApp('/tides', createTestDevice({ isConnected: false }));
    expect(screen.getAllByRole('heading', { name: 'Needs connection' })).toHaveLength(1);
  });
});

describe('offline with a cache', () => {
  test('the chart and the weather show under the offline banner', async () => {
    await relaunchAt('2027-01-09T14:00-05:00', { isConnected: false });
    expect(screen.getByText('Offline: last updated 6:00 AM · Eastern time')).toBeOnTheScreen();
    expect(queryChart()).toBeOnTheScreen();
    expect(queryCurrentWeather()).toBeOnTheScreen();
  });

  test('a forecast from 6 AM shows its 2 PM row at 2 PM', async () => {
    await relaunchAt('2027-01-09T14:00-05:00', { isConnected: false });
    expect(queryCurrentWeather()).toHaveTextContent(/^77°/);
  });

  test('the weather goes out of date before the tides', async () => {
    await relaunchAt('2027-01-09T08:00-05:00', { isConnected: false });
    const [tideBadge, weatherBadge] = screen.getAllByLabelText(/^Updated 6:00 AM/);
    expect(tideBadge).toHaveTextContent('6:00 AM');
    expect(weatherBadge).toHaveTextContent('May be out of date');
  });

  test('tides that end before now show no height and no chart', async () => {
    await relaunchAt('2027-01-20T10:00-05:00', { isConnected: false });
    expect(screen.getByText('Tides are out of date')).toBeOnTheScreen();
    expect(screen.queryByText(/\d ft$/)).toBeNull();
    expect(queryChart()).toBeNull();
  });

  test('a forecast with no row for now shows nothing as current', async () => {
    await relaunchAt('2027-01-20T10:00-05:00', { isConnected: false });
    expect(screen.getByText('No current weather')).toBeOnTheScreen();
    expect(queryCurrentWeather()).toBeNull();
  });
});
