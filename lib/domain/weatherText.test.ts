import {
  formatPrecipitation,
  formatPrecipitationCaption,
  formatTemperature,
  formatWindSpeed,
} from './weatherText';

test.each([
  [23.3, 'imperial', '74°'],
  [-0.4, 'metric', '0°'],
  [-3, 'metric', '−3°'],
])('%d °C in %s units reads "%s"', (temperatureC, units, expected) => {
  expect(formatTemperature(temperatureC, units)).toBe(expected);
});

test.each([
  ['imperial', '22 mph'],
  ['metric', '36 km/h'],
])('10 m/s in %s units reads "%s"', (units, expected) => {
  expect(formatWindSpeed(10, units).text).toBe(expected);
});

test.each([
  [0, 'imperial', '0 in'],
  [0.1, 'imperial', '<0.01 in'],
  [10.4, 'imperial', '0.41 in'],
  [7, 'metric', '7.0 mm'],
])('%d mm of rain in %s units reads "%s"', (precipMm, units, expected) => {
  expect(formatPrecipitation(precipMm, units).text).toBe(expected);
});

test('the rain of a 6 h row is captioned with its end time', () => {
  const row = { startMs: Date.parse('2027-01-09T12:00Z'), endMs: Date.parse('2027-01-09T18:00Z') };
  expect(formatPrecipitationCaption(row)).toBe('Rain by 1 PM');
});
