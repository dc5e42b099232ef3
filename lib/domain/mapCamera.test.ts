import { assert, constantFrom, property, subarray } from 'fast-check';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { sortByDistance } from './geometry';
import {
  fitCamera,
  fitClusterCamera,
  fitNearbyCamera,
  isInViewport,
  MAX_FIT_ZOOM,
} from './mapCamera';

const VIEWPORT = { width: 390, height: 670 };

test('a fitted camera shows every point', () => {
  const viewports = constantFrom(VIEWPORT, { width: 320, height: 100 });
  assert(
    property(subarray(FIXTURE_FEATURES, { minLength: 1 }), viewports, (points, viewport) => {
      const camera = fitCamera(points, viewport);
      return points.every((point) => isInViewport(point, camera, viewport));
    }),
  );
});

test('a single point is fitted at the maximum zoom', () => {
  const point = { lat: 29, lon: -81 };
  expect(fitCamera([point], VIEWPORT)).toEqual({ ...point, zoom: MAX_FIT_ZOOM });
});

test('a cluster that is larger than the viewport still zooms in', () => {
  expect(fitClusterCamera(FIXTURE_FEATURES, VIEWPORT, 12).zoom).toBe(13);
});

test('the nearby camera of an inland user shows the nearest feature', () => {
  const position = { lat: 29.1, lon: -81.05 };
  const camera = fitNearbyCamera(position, FIXTURE_FEATURES, VIEWPORT);
  expect(isInViewport(sortByDistance(FIXTURE_FEATURES, position)[0], camera, VIEWPORT)).toBe(true);
});

test('the nearby camera has a finite zoom with no points', () => {
  expect(fitNearbyCamera({ lat: 29, lon: -81 }, [], VIEWPORT).zoom).toBe(16);
});
