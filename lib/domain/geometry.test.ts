import * as fc from 'fast-check';
import { getBearingDegrees, getDistanceMeters } from './geometry';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a quarter of the equator measures a quarter circle of radius 6,371 km', () => {
  expect(getDistanceMeters({ lat: 0, lon: 0 }, { lat: 0, lon: 90 })).toBeCloseTo(10_007_543.4, 1);
});

test('the bearing is the initial one of the great circle', () => {
  expect(getBearingDegrees({ lat: 35, lon: 45 }, { lat: 35, lon: 135 })).toBeCloseTo(60.16, 2);
});

test('distance is symmetric', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (first, second) => {
      expect(getDistanceMeters(first, second)).toBeCloseTo(getDistanceMeters(second, first), 0);
    }),
  );
});

test('a bearing is always in [0, 360)', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (first, second) => {
      const bearingDegrees = getBearingDegrees(first, second);
      expect(bearingDegrees).toBeGreaterThanOrEqual(0);
      expect(bearingDegrees).toBeLessThan(360);
    }),
  );
});
