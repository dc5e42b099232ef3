import { screen } from '@testing-library/react-native';
import { getButtonLabels, pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime, launchApp, setAppState } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';

const getRampNames = () =>
  getButtonLabels(/^[^,]+, (Open|Closed|Full|Tide-closed|Unknown)/).map(
    (label) => label.split(',')[0],
  );

describe('with a position', () => {
  test('the hero counts the open ramps', async () => {
    await launchApp('/ramps');
    expect(screen.getByRole('heading', { name: '19 of 27 open' })).toBeOnTheScreen();
    expect(screen.getByText('4 with restrictions')).toBeOnTheScreen();
  });

  test('ramps are listed nearest first', async () => {
    await launchApp('/ramps');
    expect(getRampNames().slice(0, 3)).toEqual(['Flagler Ave', 'Crawford Rd', '3rd Ave']);
  });

  test('a row gives the status, restriction, time, distance and direction', async () => {
    await launchApp('/ramps');
    const name = '3rd Ave, Open · 4x4 only, updated 9:15 AM, 1.2 miles east';
    expect(screen.getByRole('button', { name })).toHaveTextContent(
      /1\.2 mi E · 9:15 AM.*Open · 4x4 only/,
    );
  });

  test('"North to south" groups the ramps under their towns', async () => {
    await launchApp('/ramps');
    await pressControl('radio', 'North to south');
    expect(getRampNames()[0]).toBe('Granada Blvd');
    expect(screen.getByRole('heading', { name: 'Ormond Beach' })).toBeOnTheScreen();
  });

  test('"Open only" hides every ramp that is not open', async () => {
    await launchApp('/ramps');
    await pressControl('checkbox', 'Open only');
    expect(screen.getByRole('heading', { name: '19 ramps' })).toBeOnTheScreen();
    expect(getButtonLabels(/, (Closed|Full|Tide-closed)/)).toEqual([]);
  });

  test('a row opens its ramp', async () => {
    await launchApp('/ramps');
    await pressButton(/^Crawford Rd/);
    expect(screen).toHavePathname('/feature/NS-108');
  });
});

describe('without a position', () => {
  test('with location denied, ramps have no distances and run north to south', async () => {
    await launchApp('/ramps', createTestDevice({ location: 'denied' }));
    expect(screen.queryByText(/\d (mi|ft) [NESW]/)).toBeNull();
    expect(getRampNames().slice(0, 3)).toEqual(['Granada Blvd', 'Rockefeller Dr', 'Cardinal Dr']);
  });

  test('a denial offers the system settings', async () => {
    const { services } = await launchApp('/ramps', createTestDevice({ location: 'denied' }));
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('launch shows no permission prompt', async () => {
    const { location } = await launchApp('/ramps', createTestDevice({ location: 'undetermined' }));
    expect(location.access).toBe('undetermined');
  });

  test('"Use my location" asks for permission and then shows distances', async () => {
    await launchApp('/ramps', createTestDevice({ location: 'undetermined' }));
    await pressButton('Use my location');
    expect(screen.getByRole('button', { name: /^Flagler Ave.*1\.0 miles/ })).toBeOnTheScreen();
  });

  test('a refused prompt leads to "Open Settings"', async () => {
    const { location } = await launchApp('/ramps', createTestDevice({ location: 'undetermined' }));
    location.promptResult = 'denied';
    await pressButton('Use my location');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('location services that are off get their own explanation', async () => {
    await launchApp('/ramps', createTestDevice({ location: 'servicesOff' }));
    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  test('a fix that never arrives is explained after 10 s', async () => {
    await launchApp('/ramps', createTestDevice({ location: 'noFix' }));
    await advanceTime(10_000);
    expect(screen.getByText('Can’t find your location yet')).toBeOnTheScreen();
  });

  test('a permission revoked in the background hides the distances', async () => {
    const { location } = await launchApp('/ramps');
    await setAppState('background');
    location.access = 'denied';
    await setAppState('active');
    expect(screen.queryByText(/\d mi [NESW]/)).toBeNull();
  });
});

test('a county with no ramps gets an empty state', async () => {
  const device = createTestDevice();
  const { county } = device.feed;
  county.setFeatures(county.features.filter(({ type }) => type !== 'ramp'));
  await launchApp('/ramps', device);
  expect(screen.getByRole('heading', { name: 'No ramps listed' })).toBeOnTheScreen();
});
