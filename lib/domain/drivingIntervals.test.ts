import * as fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '@/constants/intervals';
import { predictTides } from '@/dev/feed/tides';
import { formatTimeRange, getCountyInstant } from './countyTime';
import { describeEmptyDay, getDrivingDay, listUpcomingDrivingDays } from './drivingIntervals';
import { buildTideCurve } from './tideCurve';

const SUMMER_DATE = '2026-07-04';

/** Returns the driving day for hourly `heights` that start at `startTime`. */
function buildDay(heights, { date = SUMMER_DATE, startTime = '07:00', nowTime = '00:00' } = {}) {
  const startMs = getCountyInstant(date, startTime);
  const samples = heights
    .map((heightFt, index) => ({ timeMs: startMs + index * HOUR_MS, heightFt }))
    .filter(({ heightFt }) => heightFt !== undefined);
  return getDrivingDay(samples, date, getCountyInstant(date, nowTime));
}

const formatIntervals = (day) => day.intervals.map(formatTimeRange);

describe('getDrivingDay', () => {
  test('an interval runs between the crossings of 1.5 ft', () => {
    expect(formatIntervals(buildDay([4, 3, 2, 1, 0, 1, 2]))).toEqual(['9:30 AM – 12:30 PM']);
  });

  test('crossings round to the nearest 5 minutes', () => {
    expect(formatIntervals(buildDay([4, 3, 1.7, 0.7, 1.7]))).toEqual(['9:10 – 10:50 AM']);
  });

  test('an interval of 30 minutes is kept', () => {
    expect(formatIntervals(buildDay([3, 3, 1, 3]))).toEqual(['8:45 – 9:15 AM']);
  });

  test('an interval under 30 minutes is dropped', () => {
    expect(buildDay([4, 4, 1, 4]).intervals).toEqual([]);
  });

  test('an interval that has ended is dropped', () => {
    expect(buildDay([4, 3, 2, 1, 0, 1, 2], { nowTime: '12:30' }).intervals).toEqual([]);
  });

  test.each([
    ['2026-05-01', '8:00 AM – 7:00 PM'],
    ['2026-10-31', '8:00 AM – 6:35 PM'],
    ['2026-03-08', '7:45 AM – 7:25 PM'],
    ['2026-11-01', '6:40 AM – 5:35 PM'],
  ])('a level that stays low on %s is cut to the driving hours, %s', (date, expected) => {
    expect(formatIntervals(buildDay(Array(24).fill(0), { date, startTime: '00:00' }))).toEqual([
      expected,
    ]);
  });

  test('tides that end mid-day end the interval there', () => {
    expect(formatIntervals(buildDay([4, 3, 2, 1, 0, 0]))).toEqual(['9:30 AM – 12:00 PM']);
  });

  test('no interval spans a gap in the tides', () => {
    const heights = [0, 0, 0, undefined, undefined, undefined, 0, 0];
    expect(formatIntervals(buildDay(heights))).toEqual(['8:00 – 9:00 AM', '1:00 – 2:00 PM']);
  });

  test('for any tide, intervals are on 5-minute steps, last 30 minutes and keep to the hours', () => {
    const heightsArbitrary = fc.array(
      fc.integer({ min: -10, max: 50 }).map((tenths) => tenths / 10),
      { minLength: 24 },
    );
    fc.assert(
      fc.property(
        heightsArbitrary,
        fc.constantFrom('2026-01-09', '2026-03-08', '2026-10-31'),
        (heights, date) => {
          const { intervals, hours } = buildDay(heights, { date, startTime: '00:00' });
          const isValid = ({ startMs, endMs }) =>
            startMs >= hours.startMs &&
            endMs <= hours.endMs &&
            endMs - startMs >= 30 * MINUTE_MS &&
            [startMs, endMs].every((instantMs) => instantMs % (5 * MINUTE_MS) === 0);
          expect(intervals.filter((interval) => !isValid(interval))).toEqual([]);
        },
      ),
    );
  });
});

describe('describeEmptyDay', () => {
  test('a predicted day of high water has no low tide', () => {
    expect(describeEmptyDay(buildDay(Array(14).fill(3)), '2026-07-03')).toBe(
      'No low tide in driving hours',
    );
  });

  test('tides that end mid-day are not reported as a day with no low tide', () => {
    expect(describeEmptyDay(buildDay(Array(6).fill(3)), '2026-07-03')).toBe('No tide prediction');
  });

  test('31 October at 6:50 PM has none left', () => {
    const day = buildDay(Array(14).fill(0), { date: '2026-10-31', nowTime: '18:50' });
    expect(day.intervals).toEqual([]);
    expect(describeEmptyDay(day, '2026-10-31')).toBe('None left today');
  });
});

describe('listUpcomingDrivingDays', () => {
  const nowMs = getCountyInstant(SUMMER_DATE, '09:00');

  test('stops at the requested number of intervals', () => {
    const { samples } = buildTideCurve(predictTides('8721120', nowMs));
    expect(
      listUpcomingDrivingDays(samples, nowMs, 3).flatMap(({ intervals }) => intervals),
    ).toHaveLength(3);
  });

  test('stops at the first day that the predictions do not cover', () => {
    expect(listUpcomingDrivingDays([], nowMs, 3)).toMatchObject([
      { date: SUMMER_DATE, isFullyPredicted: false },
    ]);
  });
});
