import * as fc from 'fast-check';
import { COUNTY_TIME_ZONE } from '@/constants/county';
import {
  formatClockTime,
  formatDayLabel,
  formatTimeRange,
  getCountyDate,
  getCountyInstant,
  isDeviceOnCountyTime,
} from './countyTime';

test('the tests run in another time zone than the county’s', () => {
  expect(isDeviceOnCountyTime(Date.parse('2026-10-31T16:59Z'))).toBe(false);
});

test.each([
  ['2026-10-31T16:59Z', '12:59 PM'],
  ['2026-11-01T05:26Z', '1:26 AM'],
  ['2026-11-01T06:26Z', '1:26 AM'],
  ['2026-11-01T18:01Z', '1:01 PM'],
  ['2026-03-08T07:00Z', '3:00 AM'],
])('%s is %s in the county', (instant, expected) => {
  expect(formatClockTime(Date.parse(instant))).toBe(expected);
});

test.each([
  ['2026-03-08', '00:00', '2026-03-08T05:00Z'],
  ['2026-03-08', '03:00', '2026-03-08T07:00Z'],
  ['2026-11-01', '00:00', '2026-11-01T04:00Z'],
  ['2026-11-01', '03:00', '2026-11-01T08:00Z'],
])('%s %s in the county is %s', (date, time, expected) => {
  expect(getCountyInstant(date, time)).toBe(Date.parse(expected));
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-15', 'Fri'],
  ['2027-01-16', 'Jan 16'],
  ['2026-01-09', 'Jan 9, 2026'],
])('on 2027-01-09, %s is labelled "%s"', (date, expected) => {
  expect(formatDayLabel(date, '2027-01-09')).toBe(expected);
});

test.each([
  ['07:20', '09:45', '7:20 – 9:45 AM'],
  ['11:00', '12:30', '11:00 AM – 12:30 PM'],
])('%s to %s reads "%s"', (start, end, expected) => {
  const [startMs, endMs] = [start, end].map((time) => getCountyInstant('2027-01-09', time));
  expect(formatTimeRange({ startMs, endMs })).toBe(expected);
});

test('the date and time agree with Intl at any instant', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: COUNTY_TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: Date.parse('2020'), max: Date.parse('2036') }), (instantMs) => {
      expect(`${getCountyDate(instantMs)} ${formatClockTime(instantMs, 'HH:mm')}`).toBe(
        formatter.format(instantMs),
      );
    }),
  );
});
