import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as fc from 'fast-check';
import { createCorruptionArbitrary } from '@/dev/testing/arbitraries';
import { getButtonLabels } from '@/dev/testing/interactions';
import { advanceTime, launchApp } from '@/dev/testing/launchApp';
import { resetStores } from '@/dev/testing/storeRegistry';
import { createTestDevice } from '@/dev/testing/testDevice';

// Each run renders every screen, so there are few runs; the parsers have their own properties.
const RUN_OPTIONS = { numRuns: 6, endOnFailure: true };
const PATHS = ['/tides', '/cameras', '/saved', '/ramps', '/feature/NS-110'];
const FEATURE_IDS = ['NS-110', 'NS-118', 'smyrna-dunes-park', 'flagler-park-restroom'];

/** A small county in which nothing is open, so that any Open on screen is false. */
function createClosedCounty(options = {}) {
  const device = createTestDevice(options);
  const { county } = device.feed;
  county.setFeatures(county.features.filter(({ id }) => FEATURE_IDS.includes(id)));
  county.statuses = [];
  county.setAllRampStatuses('closed');
  return device;
}

async function expectNoCrashAndNoOpen(device) {
  resetStores();
  await launchApp('/', device);
  for (const path of PATHS) {
    act(() => router.navigate(path));
    await advanceTime(0);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(getButtonLabels(/, Open\b/)).toEqual([]);
  }
  screen.unmount();
}

test.each([
  ['features', '/features'],
  ['version', '/version'],
  ['statuses', '/statuses'],
  ['tides', '/tides/8721120'],
  ['weather', '/weather?lat=29&lon=-81'],
  ['cameras', '/cameras'],
])('arbitrary JSON in the %s feed causes no crash and no false Open', async (endpoint, path) => {
  const validBody = await (await createClosedCounty().feed.app.request(path)).json();
  await fc.assert(
    fc.asyncProperty(createCorruptionArbitrary(validBody), async (body) => {
      await AsyncStorage.clear();
      const device = createClosedCounty();
      device.feed.bodyOverrides.set(endpoint, body);
      await expectNoCrashAndNoOpen(device);
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary JSON in every storage key causes no crash and no false Open', async () => {
  await expectNoCrashAndNoOpen(createClosedCounty());
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const entryArbitraries = entries.map(([key, json]) =>
    fc.tuple(
      fc.constant(key),
      fc.oneof(fc.constant(json), createCorruptionArbitrary(JSON.parse(json)).map(JSON.stringify)),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.tuple(...entryArbitraries), async (corruptEntries) => {
      await AsyncStorage.multiSet(corruptEntries);
      await expectNoCrashAndNoOpen(createClosedCounty({ isConnected: false }));
    }),
    { ...RUN_OPTIONS, numRuns: 12 },
  );
});
