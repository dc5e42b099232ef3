import { getCompassPoint } from './compass';

test.each([
  [22.4, 'N'],
  [22.5, 'NE'],
  [337.5, 'N'],
  [359.9, 'N'],
])('a bearing of %f° is %s', (bearingDegrees, expected) => {
  expect(getCompassPoint(bearingDegrees).abbreviation).toBe(expected);
});
