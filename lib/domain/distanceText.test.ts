import { formatDistance, formatDistanceAndDirection, METERS_PER_MILE } from './distanceText';

test.each([
  [0.099, '523 ft'],
  [0.1, '0.1 mi'],
  [1000, '1,000.0 mi'],
])('%f mi reads "%s"', (miles, expected) => {
  expect(formatDistance(miles * METERS_PER_MILE, 'imperial').text).toBe(expected);
});

test.each([
  [80, '80 m'],
  [1609, '1.6 km'],
])('%f m reads "%s"', (meters, expected) => {
  expect(formatDistance(meters, 'metric').text).toBe(expected);
});

test('a screen reader gets the unit and the direction in full', () => {
  expect(
    formatDistanceAndDirection({ lat: 29, lon: -81 }, { lat: 30, lon: -81 }, 'imperial'),
  ).toEqual({
    text: '69.1 mi N',
    spokenText: '69.1 miles north',
  });
});

test('coincident points have no direction', () => {
  const point = { lat: 29, lon: -81 };
  expect(formatDistanceAndDirection(point, point, 'metric').text).toBe('Here');
});
