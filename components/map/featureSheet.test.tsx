import { act, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, setAppState } from '@/dev/testing/launchApp';
import {
  completeCameraMove,
  getNativeMap,
  launchMap,
  panToFeature,
  pressMarker,
} from '@/dev/testing/launchMap';
import { createTestDevice } from '@/dev/testing/testDevice';
import { NIGHT_INSTANT } from '@/dev/testing/testInstant';

async function openSheet(featureId, device = createTestDevice()) {
  await launchMap(device);
  await panToFeature(featureId);
  const { name } = device.feed.county.features.find(({ id }) => id === featureId);
  await pressMarker(new RegExp(`^${name},`));
  return device;
}

const isSheetOpen = () => screen.queryByRole('button', { name: 'Directions' }) !== null;

describe('content', () => {
  test('a ramp 1 mi away reads "1.0 mi" with a compass direction', async () => {
    await openSheet('NS-110');
    expect(screen.getByLabelText('1.0 miles northeast')).toHaveTextContent(/1\.0 mi NE/);
  });

  test('the heading gives the name, type and town', async () => {
    await openSheet('NS-110');
    expect(screen.getByRole('heading', { name: /Flagler/ })).toHaveTextContent(
      /Flagler Ave.*Vehicle ramp · New Smyrna Beach/,
    );
  });

  test('without location there is no distance', async () => {
    await openSheet('NS-110', createTestDevice({ location: 'denied' }));
    expect(screen.getByLabelText('Flagler Ave')).not.toHaveTextContent(/\d mi/);
  });

  test.each([
    ['NS-118', 'Open · 4x4 only'],
    ['NS-106', 'May be out of date'],
    ['flagler-station', 'Staffed'],
    ['hiles-station', 'Not staffed'],
    ['hiles-restroom', 'Status unknown'],
  ])('the status of %s reads "%s"', async (featureId, expectedText) => {
    await openSheet(featureId);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('outside driving hours a ramp shows the next opening beside its status', async () => {
    await openSheet('NS-110', createTestDevice({ now: NIGHT_INSTANT }));
    expect(screen.getByLabelText('Flagler Ave')).toHaveTextContent(
      /Open.*Outside driving hours.*Driving starts tomorrow at 7:19 AM/,
    );
  });

  test('a poll updates the open sheet', async () => {
    const { feed } = await openSheet('NS-110');
    feed.county.setStatus('NS-110', 'closed');
    await advanceToNextPoll();
    expect(within(screen.getByLabelText('Flagler Ave')).getByText('Closed')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('the sheet takes screen-reader focus', async () => {
    const { services } = await openSheet('NS-110');
    await advanceTime(400);
    expect(services.focusView).toHaveBeenCalledTimes(1);
  });

  test('the map centres on the selected marker', async () => {
    await launchMap();
    await panToFeature('flagler-park-restroom');
    await pressMarker(/^Flagler Ave,/);
    expect(await completeCameraMove()).toMatchObject({ latitude: 29.03852, longitude: -80.89453 });
  });

  test('"Details" opens the feature', async () => {
    await openSheet('NS-110');
    await pressButton('Details');
    expect(screen).toHavePathname('/feature/NS-110');
  });

  test('"Directions" opens driving directions', async () => {
    const { directions } = await openSheet('NS-110');
    await pressButton('Directions');
    expect(directions.calls).toEqual([{ lat: 29.03852, lon: -80.89453, mode: 'driving' }]);
  });

  test('a park on the same point as a ramp is reachable from the ramp', async () => {
    await openSheet('NS-110');
    await pressButton('Also here: Flagler Avenue Beachfront Park');
    expect(
      screen.getByRole('heading', { name: /^Flagler Avenue Beachfront Park/ }),
    ).toBeOnTheScreen();
  });
});

describe('the sheet closes', () => {
  test('on "Close"', async () => {
    await openSheet('NS-110');
    await pressButton('Close');
    expect(isSheetOpen()).toBe(false);
  });

  test('on a press on the map', async () => {
    await openSheet('NS-110');
    act(() => getNativeMap().props.onPress());
    expect(isSheetOpen()).toBe(false);
  });

  test('on Android Back, which does not leave the app', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSheet('NS-110');
    const [, handleBack] = addListener.mock.lastCall;
    act(() => expect(handleBack()).toBe(true));
    expect(isSheetOpen()).toBe(false);
  });

  test('on a filter change', async () => {
    await openSheet('NS-110');
    await pressControl('checkbox', /^Restrooms/);
    expect(isSheetOpen()).toBe(false);
  });

  test('when its feature leaves the feed', async () => {
    const { feed } = await openSheet('NS-118');
    await setAppState('background');
    feed.county.removeFeature('NS-118');
    await setAppState('active');
    expect(isSheetOpen()).toBe(false);
  });
});
