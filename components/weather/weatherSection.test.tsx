import { screen, within } from '@testing-library/react-native';
import { buildWeatherHour } from '@/dev/testing/forecastBuilders';
import { getButtonLabels, pressButton, pressControl } from '@/dev/testing/interactions';
import { launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';

const getWeatherPaths = (feed) => feed.requestPaths.filter((path) => path.startsWith('/weather'));
const queryOverlay = () =>
  screen.queryByTestId('overcast-overlay', { includeHiddenElements: true });

function launchWithCurrentHour(overrides, path = '/tides') {
  return launchApp(
    path,
    createTestDevice({
      bodyOverrides: { weather: [buildWeatherHour('2027-01-09T14:00Z', overrides)] },
    }),
  );
}

describe('current conditions', () => {
  test.each([
    ['imperial', '68°', '9 miles per hour', '0.10 inches'],
    ['metric', '20°', '14 kilometres per hour', '2.5 millimetres'],
  ])('give the temperature, wind and rain in %s units', async (units, temperature, wind, rain) => {
    await seedSettings({ units });
    await launchWithCurrentHour({ airTempC: 20, windMs: 4, precipMm: 2.5, symbol: 'rain' });
    expect(screen.getByLabelText(`Current weather, ${temperature}, Rain`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Wind ${wind} from the northeast`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Rain this hour, ${rain}`)).toBeOnTheScreen();
  });

  test('a wind from 0° reads "From the N" and its arrow points south', async () => {
    await launchWithCurrentHour({ windFromDeg: 0 });
    const tile = within(screen.getByLabelText(/^Wind/));
    expect(tile.getByText('From the N')).toBeOnTheScreen();
    expect(tile.getByTestId('wind-arrow')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
  });

  test('a row with an unknown symbol is kept', async () => {
    await launchWithCurrentHour({ symbol: 'xyz' });
    expect(screen.getByLabelText('Current weather, 68°')).toBeOnTheScreen();
  });

  test.each(['/tides', '/ramps'])('rain greys the hero of %s', async (path) => {
    await launchWithCurrentHour({ symbol: 'rain' }, path);
    expect(queryOverlay()).not.toBeNull();
  });

  test('a clear sky leaves the hero in colour', async () => {
    await launchWithCurrentHour({ symbol: 'clearsky_day' });
    expect(queryOverlay()).toBeNull();
  });
});

describe('the town', () => {
  test.each(['granted', 'denied'])(
    'is the central one by default with location %s',
    async (location) => {
      const { feed } = await launchApp('/tides', createTestDevice({ location }));
      expect(getWeatherPaths(feed)).toEqual(['/weather?lat=29.1649&lon=-80.9764']);
    },
  );

  test('changes the weather point', async () => {
    const { feed } = await launchApp('/tides');
    await pressControl('radio', 'New Smyrna Beach');
    expect(getWeatherPaths(feed).at(-1)).toBe('/weather?lat=29.0255&lon=-80.8872');
  });

  test('is read from the cache when it is chosen again', async () => {
    const { feed } = await launchApp('/tides');
    await pressControl('radio', 'Ponce Inlet');
    await pressControl('radio', 'Daytona Beach Shores');
    expect(getWeatherPaths(feed)).toHaveLength(2);
  });

  test('survives a relaunch', async () => {
    const device = await launchApp('/tides');
    await pressControl('radio', 'Ponce Inlet');
    await relaunchApp('/tides', device);
    expect(screen.getByRole('radio', { name: 'Ponce Inlet' })).toBeChecked();
  });
});

test('the strip has 24 hours', async () => {
  await launchApp('/tides');
  expect(screen.getAllByLabelText(/^(Now|\d+ [AP]M), /)).toHaveLength(24);
});

describe('the week', () => {
  test('lists 7 days from today', async () => {
    await launchApp('/tides');
    const dayNames = getButtonLabels(/High \d+°/).map((label) => label.split(',')[0]);
    expect(dayNames.join(' ')).toBe('Today Sunday Monday Tuesday Wednesday Thursday Friday');
  });

  test('gives each day its condition, range and rain', async () => {
    await launchApp('/tides');
    expect(getButtonLabels(/^Monday/)).toEqual([
      expect.stringContaining('Monday, Thunder, High 74°, Low 57°, Rain 1.07 inches'),
    ]);
  });

  test('on Monday, a tap on Saturday shows its tides, sunrise and sunset', async () => {
    await launchApp('/tides', createTestDevice({ now: '2027-01-11T14:10-05:00' }));
    await pressButton(/^Saturday/);
    expect(screen.getByLabelText(/^Low tide, 7:50 AM/)).toBeOnTheScreen();
    expect(screen.getByText('Sunrise 7:19 AM')).toBeOnTheScreen();
    expect(screen.getByText('Sunset 5:49 PM')).toBeOnTheScreen();
  });

  test('a second tap collapses a day', async () => {
    await launchApp('/tides');
    await pressButton(/^Monday/);
    expect(screen.getByRole('heading', { name: /Mon, Jan 11/ })).toBeOnTheScreen();
    await pressButton(/^Monday/);
    expect(screen.queryByRole('heading', { name: /Mon, Jan 11/ })).toBeNull();
  });

  test('an expanded day says when its tides are unavailable', async () => {
    await launchApp('/tides', createTestDevice({ faults: { tides: 'refusing' } }));
    await pressButton(/^Monday/);
    expect(screen.getByText('Tide times aren’t available for this day.')).toBeOnTheScreen();
  });
});
