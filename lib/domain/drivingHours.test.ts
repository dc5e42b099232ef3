import { formatTimeRange, getCountyInstant } from './countyTime';
import { getDaylight } from './daylight';
import { formatNextOpening, getDrivingHours, isWithinDrivingHours } from './drivingHours';

test.each([
  ['the day before the season', '2026-04-30'],
  ['the day after the season', '2026-11-01'],
])('%s runs from sunrise to sunset', (_description, date) => {
  const { sunriseMs, sunsetMs } = getDaylight(date);
  expect(getDrivingHours(date)).toEqual({ startMs: sunriseMs, endMs: sunsetMs });
});

test.each([
  ['the season’s first day', '2026-05-01', '8:00 AM – 7:00 PM'],
  ['the season’s last day, which ends at sunset', '2026-10-31', '8:00 AM – 6:39 PM'],
  ['the day the clocks go forward', '2026-03-08', '7:42 AM – 7:28 PM'],
  ['the day the clocks go back', '2026-11-01', '6:37 AM – 5:38 PM'],
])('%s (%s) has the hours %s', (_description, date, expected) => {
  expect(formatTimeRange(getDrivingHours(date))).toBe(expected);
});

test.each([
  ['2026-07-04', '07:59', false],
  ['2026-07-04', '08:00', true],
  ['2026-07-04', '18:59', true],
  ['2026-07-04', '19:00', false],
  ['2026-10-31', '18:50', false],
])('isWithinDrivingHours on %s at %s is %s', (date, time, expected) => {
  expect(isWithinDrivingHours(getCountyInstant(date, time))).toBe(expected);
});

test('before opening, the next opening is today', () => {
  expect(formatNextOpening(getCountyInstant('2026-07-04', '00:10'))).toBe(
    'Driving starts today at 8:00 AM',
  );
});

test('on the season’s last evening, the next opening is sunrise after the clock change', () => {
  expect(formatNextOpening(getCountyInstant('2026-10-31', '18:50'))).toBe(
    'Driving starts tomorrow at 6:37 AM',
  );
});
