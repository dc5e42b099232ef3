import { buildWeatherHour } from '@/dev/testing/forecastBuilders';
import { buildForecastRows, findCurrentRow, listHourlyRows } from './forecastRows';

const TIMES = [
  '2027-01-09T10:00Z',
  '2027-01-09T11:00Z',
  '2027-01-09T12:00Z',
  '2027-01-09T18:00Z',
  '2027-01-10T06:00Z',
  '2027-01-10T12:00Z',
];
const rows = buildForecastRows(TIMES.map((time) => buildWeatherHour(time)));

test('a row is current until the next one starts', () => {
  expect(findCurrentRow(rows, Date.parse('2027-01-09T11:59Z')).time).toBe('2027-01-09T11:00Z');
});

test.each([
  ['before the first row', '2027-01-09T09:59Z'],
  ['after the first hour of a 6 h row', '2027-01-09T13:00Z'],
  ['an hour after the last row', '2027-01-10T13:00Z'],
])('nothing is current %s', (_description, now) => {
  expect(findCurrentRow(rows, Date.parse(now))).toBeUndefined();
});

test('the next 24 hours are selected by time, not by count', () => {
  const hourlyRows = listHourlyRows(rows, Date.parse('2027-01-09T11:30Z'));
  expect(hourlyRows.map(({ time }) => time)).toEqual(TIMES.slice(1, 5));
});

test('a row before a missing one covers at most 6 h', () => {
  expect(rows[3].endMs).toBe(Date.parse('2027-01-10T00:00Z'));
});
