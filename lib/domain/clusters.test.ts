import { formatClusterLabel } from './clusters';

test('a cluster label counts each type', () => {
  const features = [{ type: 'restroom' }, { type: 'ramp' }, { type: 'ramp' }];
  expect(formatClusterLabel(features)).toBe('3 places: 2 vehicle ramps, 1 restroom');
});
