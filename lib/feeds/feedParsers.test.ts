import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildFeature, buildStatusItem } from '@/dev/testing/builders';
import { TEST_INSTANT } from '@/dev/testing/testInstant';
import { LOG_KEY } from '@/lib/storage/storageKeys';
import { parseCameras, parseFeatureFeed, parseStatuses, parseTideFeed } from './feedParsers';

const parseFeatures = (features) =>
  parseFeatureFeed({ version: 1, generatedAt: TEST_INSTANT, features }).features;

async function readLogMessages() {
  await new Promise(setImmediate);
  return JSON.parse(await AsyncStorage.getItem(LOG_KEY)).map(({ message }) => message);
}

describe('a status item', () => {
  test.each([
    { reason: null },
    { reason: '' },
    { reason: '  ' },
    { extraField: 1 },
    { featureId: ' ramp-1 ' },
    { status: ' OPEN' },
    { updatedAt: '2027-01-09 14:41:00Z' },
  ])('with %j is read as the plain item', (overrides) => {
    expect(parseStatuses([buildStatusItem(overrides)])).toEqual([buildStatusItem()]);
  });

  test.each([
    '2026-06-01T10:05:00-04:00',
    '2026-06-01T14:05:00.147161Z',
    '2026-06-01T14:05Z',
    '2026-06-01T10:05:00-0400',
  ])('with the time %s is accepted', (updatedAt) => {
    expect(parseStatuses([buildStatusItem({ updatedAt })])).toHaveLength(1);
  });

  test.each([
    { updatedAt: '2026-06-01T10:05:00' },
    { updatedAt: '2026-02-30T10:05:00Z' },
    { status: 'ajar' },
    { status: 'not open' },
    { reason: 4 },
  ])('with %j is dropped, and the others stay', (overrides) => {
    const validItem = buildStatusItem({ featureId: 'ramp-2' });
    expect(parseStatuses([buildStatusItem(overrides), validItem])).toEqual([validItem]);
  });

  test('that is invalid also invalidates an open duplicate', () => {
    expect(parseStatuses([buildStatusItem(), buildStatusItem({ status: 'shut' })])).toEqual([]);
  });
});

describe('a feature', () => {
  test('with an empty photoUrl has no photo', () => {
    expect(parseFeatures([buildFeature({ photoUrl: '' })])).toEqual([buildFeature()]);
  });

  test.each([
    [{ lat: 0, lon: 0 }, 'lat, lon'],
    [{ photoUrl: 'file:///photo.jpg' }, 'photoUrl'],
    [{ statusUpdatedAt: '2026-06-01T10:05:00' }, 'statusUpdatedAt'],
  ])('with %j is dropped and logged with its id and field', async (overrides, expectedFields) => {
    expect(parseFeatures([buildFeature(), buildFeature({ id: 'bad', ...overrides })])).toHaveLength(
      1,
    );
    expect(await readLogMessages()).toContain(
      `Dropped features item bad: invalid ${expectedFields}`,
    );
  });

  test('that is listed twice appears once', () => {
    expect(parseFeatures([buildFeature(), buildFeature()])).toHaveLength(1);
  });
});

describe('a whole feed', () => {
  test('of features with no valid item fails', () => {
    expect(() => parseFeatures([{ id: 'bad' }])).toThrow('features has no valid item');
  });

  test('of no cameras is valid', () => {
    expect(parseCameras([])).toEqual([]);
  });

  test('of 10,000 items is accepted', () => {
    expect(parseStatuses(Array(10_000).fill(buildStatusItem()))).toHaveLength(10_000);
  });

  test('of 10,001 items fails', () => {
    expect(() => parseStatuses(Array(10_001).fill(buildStatusItem()))).toThrow(
      'statuses has 10001 items; the limit is 10000',
    );
  });

  test('of unordered and repeated tide points is put in time order', () => {
    const buildPoint = (time) => ({ stationId: '1', time, heightFt: 1 });
    const times = ['2027-01-09T02:00:00Z', '2027-01-09T01:00:00Z', '2027-01-09T02:00:00Z'];
    expect(parseTideFeed({ points: times.map(buildPoint) }).points).toEqual([
      buildPoint(times[1]),
      buildPoint(times[0]),
    ]);
  });
});

test('the log keeps the newest 100 entries', async () => {
  parseStatuses(Array.from({ length: 80 }, (_, index) => ({ featureId: `old-${index}` })));
  parseStatuses(Array.from({ length: 80 }, (_, index) => ({ featureId: `new-${index}` })));
  const messages = await readLogMessages();
  expect(messages).toHaveLength(100);
  expect(messages.at(-1)).toContain('new-79');
});
