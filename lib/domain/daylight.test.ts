import { getCountyInstant } from './countyTime';
import { getDayPhase } from './daylight';

test.each([
  ['03:00', 'night'],
  ['07:10', 'dawn'],
  ['12:00', 'day'],
  ['17:50', 'dusk'],
])('%s in January is %s', (time, expected) => {
  expect(getDayPhase(getCountyInstant('2027-01-09', time))).toBe(expected);
});
