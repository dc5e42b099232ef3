import { FAULT_RESPONSES } from '@/dev/feed/faults';
import { createTestDevice } from '@/dev/testing/testDevice';
import { createHttpFeedClient } from './httpFeedClient';

function createClient(createResponse, baseUrl = 'http://localhost') {
  const fetchFunction = jest.fn(async () => createResponse());
  return { client: createHttpFeedClient(baseUrl, fetchFunction), fetchFunction };
}

beforeEach(() => jest.useFakeTimers());

test('every fixture feature passes validation', async () => {
  const { feed, services } = createTestDevice();
  expect((await services.feedClient.getFeatures()).features).toHaveLength(
    feed.county.features.length,
  );
});

test('a weather request rounds its coordinates to 4 decimals', async () => {
  const { feed, services } = createTestDevice();
  await services.feedClient.getWeather(29.038521, -80.89456);
  expect(feed.requestPaths).toEqual(['/weather?lat=29.0385&lon=-80.8946']);
});

test('a trailing slash in the base URL is ignored', async () => {
  const { client, fetchFunction } = createClient(
    () => Response.json([]),
    'http://localhost/beach/',
  );
  await client.getStatuses();
  expect(fetchFunction).toHaveBeenCalledWith('http://localhost/beach/statuses', expect.anything());
});

test('a request sends no cookie and bypasses the HTTP cache', async () => {
  const { client, fetchFunction } = createClient(() => Response.json([]));
  await client.getStatuses();
  expect(fetchFunction.mock.calls[0][1]).toMatchObject({
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-cache' },
  });
});

test('a body with a byte order mark is read', async () => {
  const { client } = createClient(() => new Response('\uFEFF{"version":7}'));
  await expect(client.getFeatureVersion()).resolves.toBe(7);
});

test.each([403, 429, 503])('HTTP %i fails the read', async (status) => {
  const { client } = createClient(() => Response.json([], { status }));
  await expect(client.getStatuses()).rejects.toThrow(`returned HTTP ${status}`);
});

test('HTTP 200 with an error object fails the read', async () => {
  const { client } = createClient(FAULT_RESPONSES.malformed);
  await expect(client.getStatuses()).rejects.toThrow('Expected statuses to be an array');
});

test('a body that never arrives is abandoned at 10 s, even when it ignores the abort', async () => {
  const { client, fetchFunction } = createClient(FAULT_RESPONSES.slow);
  const onFailure = jest.fn();
  client.getStatuses().catch(onFailure);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(fetchFunction.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a declared length over 5 MB fails without waiting for the body', async () => {
  const headers = { 'Content-Length': '5000001' };
  const { client } = createClient(() => new Response(new ReadableStream(), { headers }));
  await expect(client.getStatuses()).rejects.toThrow('5000001 bytes; the limit is 5000000');
});

test('an undeclared body over 5 MB fails', async () => {
  const { client } = createClient(() => new Response(`[${' '.repeat(5_000_000)}]`));
  await expect(client.getStatuses()).rejects.toThrow('the limit is 5000000');
});
