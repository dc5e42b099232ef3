import { ENDPOINTS } from './faults';
import { buildStatusItem } from '../testing/builders';
import { createTestDevice } from '../testing/testDevice';

function submitForm(feed, path, fields) {
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  return feed.app.request(path, {
    method: 'POST',
    headers,
    body: String(new URLSearchParams(fields)),
  });
}

const putStatuses = (feed, items) =>
  feed.app.request('/control/statuses', { method: 'PUT', body: JSON.stringify(items) });

test('status times stay as they were at startup', async () => {
  const { feedClient } = createTestDevice().services;
  const firstItems = await feedClient.getStatuses();
  jest.advanceTimersByTime(600_000);
  expect(await feedClient.getStatuses()).toEqual(firstItems);
});

test('PUT /control/statuses replaces the status of a listed feature', async () => {
  const { feed } = createTestDevice();
  const item = buildStatusItem({ featureId: 'NS-110', status: 'full' });
  await putStatuses(feed, [item]);
  expect(feed.county.statuses.filter(({ featureId }) => featureId === 'NS-110')).toEqual([item]);
});

test('PUT /control/statuses refuses an invalid item and names its field', async () => {
  const response = await putStatuses(createTestDevice().feed, [
    buildStatusItem({ status: 'ajar' }),
  ]);
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('[0].status');
});

test('the control page removes a feature', async () => {
  const { feed, services } = createTestDevice();
  await submitForm(feed, '/control/remove-feature', { featureId: 'NS-110' });
  const { features } = await services.feedClient.getFeatures();
  expect(features.map(({ id }) => id)).not.toContain('NS-110');
});

test('the control page makes a feed refuse', async () => {
  const { feed, services } = createTestDevice();
  const healthyFields = Object.fromEntries(ENDPOINTS.map((endpoint) => [endpoint, 'healthy']));
  await submitForm(feed, '/control/faults', { ...healthyFields, statuses: 'refusing' });
  await expect(services.feedClient.getStatuses()).rejects.toThrow('HTTP 503');
});
