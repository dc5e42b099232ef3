import { COUNTY_CENTER } from '@/constants/county';
import { HOUR_MS } from '@/constants/intervals';
import { getAdjacentPairs } from '@/lib/domain/collections';
import { parseWeather } from '@/lib/feeds/feedParsers';
import * as fc from 'fast-check';
import { generateWeather } from './weather';
import { TEST_INSTANT } from '../testing/testInstant';

const generateAt = (instant) => generateWeather(COUNTY_CENTER, Date.parse(instant));
const getLowC = (rows) => Math.min(...rows.map(({ airTempC }) => airTempC));

test('rows are hourly for about 60 h and then 6-hourly', () => {
  const steps = getAdjacentPairs(generateAt(TEST_INSTANT)).map(
    ([first, second]) => (Date.parse(second.time) - Date.parse(first.time)) / HOUR_MS,
  );
  expect(steps.join('')).toMatch(/^1{60,66}6{20,}$/);
});

test('a later request repeats the forecast for the same hour', () => {
  expect(generateAt(TEST_INSTANT)).toContainEqual(generateAt('2027-01-10T15:20Z')[0]);
});

test('summer is warmer than winter', () => {
  expect(getLowC(generateAt('2027-07-09T12:00Z'))).toBeGreaterThan(
    getLowC(generateAt(TEST_INSTANT)) + 10,
  );
});

test('the rows for any date pass the feed schema', () => {
  const dateArbitrary = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const rows = generateAt(date.toISOString());
      expect(parseWeather(rows)).toEqual(rows);
    }),
    { numRuns: 20 },
  );
});
