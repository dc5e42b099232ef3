import * as fc from 'fast-check';
import { createCorruptionArbitrary } from '@/dev/testing/arbitraries';
import { buildFeature, buildStatusItem } from '@/dev/testing/builders';
import { diffStatuses } from '@/lib/domain/statusDiff';
import { getStatusReport } from '@/lib/domain/statusReport';
import { parseStatuses } from './feedParsers';

const openItem = buildStatusItem({ reason: '4x4 only' });
const openFeature = buildFeature({ status: 'open', statusUpdatedAt: openItem.updatedAt });
const listArbitrary = createCorruptionArbitrary([
  openItem,
  buildStatusItem({ featureId: 'ramp-2' }),
]).filter(Array.isArray);

test('a ramp that was open is open after any poll only if that poll says so', () => {
  const { snapshot: openSnapshot } = diffStatuses(undefined, [openItem]);
  fc.assert(
    fc.property(listArbitrary, (list) => {
      fc.pre(!list.some((item) => item?.featureId === 'ramp-1' && item.status === 'open'));
      const { snapshot } = diffStatuses(openSnapshot, parseStatuses(list));
      expect(getStatusReport(openFeature, snapshot).status).toBe('unknown');
    }),
  );
});

test('any parsed statuses survive the round trip through the cache', () => {
  fc.assert(
    fc.property(listArbitrary, (list) => {
      const items = parseStatuses(list);
      expect(parseStatuses(JSON.parse(JSON.stringify(items)))).toEqual(items);
    }),
  );
});
