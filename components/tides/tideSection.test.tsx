import { screen } from '@testing-library/react-native';
import { buildTideExtreme } from '@/dev/testing/forecastBuilders';
import { advanceTime, launchApp } from '@/dev/testing/launchApp';
import { seedSettings } from '@/dev/testing/storageHelpers';
import { createTestDevice } from '@/dev/testing/testDevice';

const getExtremeLabels = () =>
  screen.getAllByLabelText(/^(High|Low) tide/).map(({ props }) => props['aria-label']);

function launchWithExtremes(now, extremes) {
  return launchApp('/tides', createTestDevice({ now, bodyOverrides: { tides: { extremes } } }));
}

test('the station and its chart come before the details and the weather', async () => {
  await launchApp('/tides');
  const labels = screen.getAllByLabelText(/./).map(({ props }) => props['aria-label']);
  expect(screen.getByRole('heading', { name: 'Daytona Beach Shores' })).toBeOnTheScreen();
  expect(labels.join('\n')).toMatch(/^48-hour tide chart.*^Low tide.*^Sunrise.*^Current weather/ms);
});

test('the readout gives the height, the trend and the time to the next extreme', async () => {
  await launchApp('/tides');
  expect(screen.getByLabelText('Tide, 3.8 feet, Falling, Low in 5 h 16 min')).toHaveTextContent(
    /3\.8 ft/,
  );
});

test('the time to the next extreme counts down', async () => {
  await launchApp('/tides');
  await advanceTime(60_000);
  expect(screen.getByText('Low in 5 h 15 min')).toBeOnTheScreen();
});

test('metric units give heights in metres', async () => {
  await seedSettings({ units: 'metric' });
  await launchApp('/tides');
  expect(screen.getAllByText(/^−?\d\.\d\d m$/)).toHaveLength(5);
});

test('a phone in Los Angeles shows county time and names the zone', async () => {
  await launchWithExtremes('2026-10-31T15:00Z', [buildTideExtreme('high', '2026-10-31T16:59Z', 4)]);
  expect(getExtremeLabels()).toEqual(['High tide, 12:59 PM, 4.0 feet']);
  expect(screen.getByText(/Eastern time/)).toBeOnTheScreen();
});

test('highs on each side of the clock change have their own offsets', async () => {
  await launchWithExtremes('2026-11-01T04:30Z', [
    buildTideExtreme('high', '2026-11-01T05:26Z', 4),
    buildTideExtreme('high', '2026-11-01T18:01Z', 4),
  ]);
  expect(getExtremeLabels()).toEqual([
    'High tide, 1:26 AM, 4.0 feet',
    'High tide, 1:01 PM, 4.0 feet',
  ]);
});

describe('with extremes and no points', () => {
  const extremes = [
    buildTideExtreme('low', '2027-01-09T05:50-05:00', 0),
    buildTideExtreme('high', '2027-01-09T12:00-05:00', 4),
    buildTideExtreme('low', '2027-01-09T18:10-05:00', 0),
    buildTideExtreme('high', '2027-01-10T00:20-05:00', 3.5),
    buildTideExtreme('low', '2027-01-10T06:35-05:00', -0.826),
  ];

  test('at 11:50 PM the next high and low are those after midnight', async () => {
    await launchWithExtremes('2027-01-09T23:50-05:00', extremes);
    expect(getExtremeLabels()).toEqual([
      'High tide, Sun 12:20 AM, 3.5 feet',
      'Low tide, Sun 6:35 AM, −0.8 feet',
    ]);
  });

  test('the curve is labelled approximate', async () => {
    await launchWithExtremes('2027-01-09T09:00-05:00', extremes);
    expect(screen.getByText(/Approximate between highs and lows/)).toBeOnTheScreen();
  });

  test('there is no current height before the first extreme', async () => {
    await launchWithExtremes('2027-01-09T05:00-05:00', extremes);
    expect(screen.getByLabelText('Tide, Height unavailable, Low in 50 min')).toBeOnTheScreen();
  });
});

test('sunrise and sunset are those of today', async () => {
  await launchApp('/tides');
  expect(screen.getByLabelText('Sunrise, 7:19 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset, 5:43 PM')).toBeOnTheScreen();
});

test('after sunset, sunrise and sunset are those of tomorrow', async () => {
  await launchApp('/tides', createTestDevice({ now: '2027-01-09T21:00-05:00' }));
  expect(screen.getByLabelText('Sunset tomorrow, 5:44 PM')).toBeOnTheScreen();
});
