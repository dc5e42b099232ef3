import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/constants/intervals';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, launchApp } from '@/dev/testing/launchApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { NIGHT_INSTANT } from '@/dev/testing/testInstant';

describe('facts', () => {
  test.each([
    ['type, town, distance and direction', 'NS-110', 'Vehicle ramp · New Smyrna Beach · 1.0 mi NE'],
    ['restriction', 'NS-118', 'Open · 4x4 only'],
    ['status time in the county’s zone', 'NS-118', 'Updated 9:15 AM · Eastern time'],
    ['driving hours', 'NS-110', 'Driving hours today 7:19 AM – 5:43 PM'],
    ['amenities', 'sun-splash-park', 'Play fountain'],
    ['description', 'sunglow-pier', 'Beach access on foot beside the fishing pier.'],
    ['unlisted status', 'sun-splash-park', 'Status unknown'],
    ['lifeguard hours', 'flagler-station', 'Posted lifeguard hours 9 AM – 5 PM'],
  ])('the detail shows the %s', async (_description, featureId, expectedText) => {
    await launchApp(`/feature/${featureId}`);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('posted hours alone do not make a station staffed', async () => {
    const device = createTestDevice();
    device.feed.county.statuses = [];
    await launchApp('/feature/flagler-station', device);
    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Staffed')).toBeNull();
  });

  test('outside driving hours, a ramp shows the notice beside the county’s status', async () => {
    await launchApp('/feature/NS-118', createTestDevice({ now: NIGHT_INSTANT }));
    expect(screen.getByText('Outside driving hours')).toBeOnTheScreen();
    expect(screen.getByText('Open · 4x4 only')).toBeOnTheScreen();
  });
});

describe('directions', () => {
  test.each([
    ['Drive', 'driving'],
    ['Walk', 'walking'],
  ])('%s on a park opens %s directions to its coordinates', async (buttonName, mode) => {
    const { directions } = await launchApp('/feature/sun-splash-park');
    await pressButton(buttonName);
    expect(directions.calls).toEqual([{ lat: 29.21763, lon: -81.00296, mode }]);
  });

  test('with no maps app, a message keeps the coordinates on screen', async () => {
    const { directions } = await launchApp('/feature/sun-splash-park');
    directions.hasMapsApp = false;
    await pressButton('Drive');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(/Sun Splash Park is at 29\.21763, -81\.00296/)).toBeOnTheScreen();
  });
});

describe('nearby', () => {
  test.each([
    /^Flagler Park restroom, Restroom, 207 feet west/,
    /^Flagler station, Lifeguard station, Staffed/,
    /^Flagler Avenue Beachfront Park, Park with parking, here/,
  ])('a ramp lists %s, measured from the ramp', async (name) => {
    await launchApp('/feature/NS-110', createTestDevice({ location: 'denied' }));
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the town’s camera opens in the player', async () => {
    await launchApp('/feature/PI-097');
    await pressButton(/^North Jetty camera/);
    expect(screen).toHavePathname('/camera/north-jetty');
  });

  test('a restroom lists another restroom, not itself', async () => {
    await launchApp('/feature/flagler-park-restroom');
    expect(screen.getByRole('button', { name: /, Restroom, / })).toHaveTextContent(/Esther Street/);
  });

  test('a ramp that is not open offers the open ramp nearest to it', async () => {
    await launchApp('/feature/OB-034');
    expect(screen.getByRole('button', { name: 'Drive to Cardinal Dr' })).toBeOnTheScreen();
  });

  test('an open ramp offers no other ramp', async () => {
    await launchApp('/feature/NS-110');
    expect(screen.queryByRole('button', { name: /^Drive to/ })).toBeNull();
  });

  test('a lifeguard station leads to Beach safety', async () => {
    await launchApp('/feature/flagler-station');
    await pressButton(/^Beach safety/);
    expect(screen.getByRole('heading', { name: 'Rip currents' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the message has the name, the status with its time, and a map link', async () => {
    const { services } = await launchApp('/feature/NS-118');
    await pressButton('Share');
    expect(services.shareMessage.mock.calls[0][0].split('\n')).toEqual([
      '3rd Ave, New Smyrna Beach',
      'Status: Open · 4x4 only, updated Jan 9 at 9:15 AM Eastern time',
      'https://www.google.com/maps/search/?api=1&query=29.03008,-80.88987',
    ]);
  });

  test('a ramp shared at night says that it is outside driving hours', async () => {
    const { services } = await launchApp(
      '/feature/NS-110',
      createTestDevice({ now: NIGHT_INSTANT }),
    );
    await pressButton('Share');
    expect(services.shareMessage).toHaveBeenCalledWith(
      expect.stringContaining('Outside driving hours'),
    );
  });
});

test.each([
  ['/feature/unknown-id', 'Place not found'],
  ['/no-such-page', 'Page not found'],
])('a link to %s shows "%s" with a way back', async (path, expectedHeading) => {
  await launchApp(path);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  await pressButton('Open the map');
  expect(screen).toHavePathname('/');
});

test('Beach safety works on a first launch with no connection', async () => {
  await launchApp('/safety', createTestDevice({ isConnected: false }));
  expect(screen.getByText('No flag does not mean safe.')).toBeOnTheScreen();
});
