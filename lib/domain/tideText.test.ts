import { MINUTE_MS } from '@/constants/intervals';
import { formatTideHeight, formatTimeToExtreme } from './tideText';

test.each([
  [-0.826, 'imperial', '−0.8 ft'],
  [-0.021, 'imperial', '0.0 ft'],
  [4.3, 'metric', '1.31 m'],
  [-0.01, 'metric', '0.00 m'],
])('a height of %d ft in %s units reads "%s"', (heightFt, units, expected) => {
  expect(formatTideHeight(heightFt, units).text).toBe(expected);
});

test.each([
  [187, 'High in 3 h 7 min'],
  [119.5, 'High in 2 h'],
  [0.1, 'High in 1 min'],
])('a high in %d minutes reads "%s"', (minuteCount, expected) => {
  expect(formatTimeToExtreme({ kind: 'high', timeMs: minuteCount * MINUTE_MS }, 0)).toBe(expected);
});
