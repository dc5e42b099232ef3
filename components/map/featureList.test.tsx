import { act, fireEvent, screen } from '@testing-library/react-native';
import { getButtonLabels, pressButton, pressControl } from '@/dev/testing/interactions';
import {
  advanceTime,
  advanceToNextPoll,
  launchApp,
  pullToRefresh,
  relaunchApp,
} from '@/dev/testing/launchApp';
import { emitMapReady, launchMap } from '@/dev/testing/launchMap';
import { createTestDevice } from '@/dev/testing/testDevice';

async function launchList(device = createTestDevice()) {
  await launchApp('/', device);
  await pressButton('Show list');
  return device;
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search the coast'), query);
  await advanceTime(0);
}

const getRowNames = () => getButtonLabels(/ · /).map((label) => label.split(',')[0]);

describe('order', () => {
  test('rows are nearest first', async () => {
    await launchList();
    await pressControl('checkbox', /^Ramps/);
    expect(getRowNames().slice(0, 3)).toEqual(['Flagler Ave', 'Crawford Rd', '3rd Ave']);
  });

  test('the sort button switches to north to south', async () => {
    await launchList();
    await pressButton('Sort order: Nearest first');
    expect(getRowNames()[0]).toBe('North Peninsula State Park');
  });

  test('without location, rows run north to south', async () => {
    await launchList(createTestDevice({ location: 'denied' }));
    expect(getRowNames()[0]).toBe('North Peninsula State Park');
  });

  test('without location, the sort button explains how to enable it', async () => {
    await launchList(createTestDevice({ location: 'denied' }));
    await pressButton('Sort order: North to south');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('typing on the map lists the matches', async () => {
    await launchApp('/');
    await typeQuery('flagler avenue');
    expect(getRowNames()).toEqual(['Flagler Ave', 'Flagler Avenue Beachfront Park']);
  });

  test('chip counts follow the query', async () => {
    await launchList();
    await typeQuery('flagler');
    expect(screen.getByRole('checkbox', { name: 'Ramps, 1' })).toBeOnTheScreen();
  });

  test('the match count is announced once after typing stops', async () => {
    const { announcements } = await launchList();
    await typeQuery('fla');
    await typeQuery('flagler');
    await advanceTime(1000);
    expect(announcements).toEqual(['4 places found']);
  });

  test('the map zooms to the matches of the query', async () => {
    await launchMap();
    await typeQuery('sunglow');
    await pressButton('Show map');
    await emitMapReady();
    expect(getButtonLabels(/Access point$| places: /)).toEqual(['Sunglow Pier, Access point']);
  });

  test('an amenity chosen in the list stays visible on the map', async () => {
    await launchList();
    await pressControl('checkbox', 'Picnic');
    await pressButton('Show map');
    expect(screen.getByRole('checkbox', { name: 'Picnic' })).toBeChecked();
  });

  test('"Clear filters" recovers from no match', async () => {
    await launchList();
    await pressControl('checkbox', /^Lifeguards/);
    await pressControl('checkbox', 'Picnic');
    await typeQuery('ski lift');
    await pressButton('Clear filters');
    expect(screen.getByRole('heading', { name: '119 places' })).toBeOnTheScreen();
  });

  test('the chips lead to Inlet parks', async () => {
    await launchApp('/');
    await pressButton('Inlet parks');
    expect(screen).toHavePathname('/inlet-parks');
  });
});

describe('feed states', () => {
  test('a pull updates the statuses', async () => {
    const { feed } = await launchList();
    feed.county.setStatus('NS-110', 'closed');
    await pullToRefresh();
    expect(screen.getByRole('button', { name: /^Flagler Ave, .*Closed/ })).toBeOnTheScreen();
  });

  test('a status change is announced', async () => {
    const { feed, announcements } = await launchApp('/');
    feed.county.setStatus('NS-110', 'closed');
    await advanceToNextPoll();
    expect(announcements).toEqual(['Flagler Ave is now Closed']);
  });

  test('a first launch offline offers "Try again"', async () => {
    await launchApp('/', createTestDevice({ isConnected: false }));
    expect(screen.getByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('"Try again" recovers from a failed first read', async () => {
    const device = createTestDevice();
    device.feed.faults.set('features', 'refusing');
    await launchApp('/', device);
    device.feed.faults.clear();
    await pressButton('Try again');
    expect(screen.getByRole('checkbox', { name: 'Ramps, 27' })).toBeOnTheScreen();
  });

  test('a relaunch offline shows the cached features and the banner', async () => {
    const device = await launchApp('/');
    act(() => device.network.setConnected(false));
    await relaunchApp('/', device);
    expect(screen.getByText('Offline: last updated 9:41 AM · Eastern time')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Ramps, 27' })).toBeOnTheScreen();
  });
});

test('a build with no map opens on the list and offers no map', async () => {
  const device = createTestDevice();
  device.services.MapCanvas = undefined;
  await launchApp('/', device);
  expect(screen.getByRole('heading', { name: '119 places' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});
