import * as fc from 'fast-check';
import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { HOUR_MS } from '@/constants/intervals';
import { predictTides } from '@/dev/feed/tides';
import { buildTideExtreme, buildTidePoint } from '@/dev/testing/forecastBuilders';
import { TEST_INSTANT } from '@/dev/testing/testInstant';
import { formatClockTime, formatTimeRange } from './countyTime';
import { buildTideChartLayout, getChartInterval, getCursorTimeMs } from './tideChartLayout';
import { buildTidePrediction } from './tidePrediction';

const NOW_MS = Date.parse(TEST_INSTANT);
/** 10 points an hour. */
const SIZE = { width: 480, height: 200 };

function buildLayout({ points = [], extremes = [] } = {}, nowMs = NOW_MS) {
  return buildTideChartLayout(
    buildTidePrediction({ points, extremes }),
    getChartInterval(nowMs),
    SIZE,
  );
}

test('the chart spans 48 hours', () => {
  const { startMs, endMs } = getChartInterval(NOW_MS);
  expect(endMs - startMs).toBe(48 * HOUR_MS);
});

test('the axis goes below zero for a negative low', () => {
  const { getY } = buildLayout({ extremes: [buildTideExtreme('low', TEST_INSTANT, -0.826)] });
  expect(getY(-0.826)).toBeGreaterThan(getY(0));
  expect(getY(-0.826)).toBeLessThan(SIZE.height);
});

test('any curve fits inside the plot', () => {
  const heightArbitrary = fc.double({ min: -60, max: 60, noNaN: true });
  fc.assert(
    fc.property(fc.array(heightArbitrary, { minLength: 2, maxLength: 24 }), (heightsFt) => {
      const points = heightsFt.map((heightFt, index) =>
        buildTidePoint(new Date(NOW_MS + index * HOUR_MS).toISOString(), heightFt),
      );
      const { getY } = buildLayout({ points });
      expect(heightsFt.map(getY).every((y) => y > 0 && y < SIZE.height)).toBe(true);
    }),
  );
});

test('nights run from sunset to sunrise, clipped to the chart', () => {
  expect(buildLayout().nights.map(formatTimeRange)).toEqual([
    '4:00 – 7:19 AM',
    '5:43 PM – 7:19 AM',
    '5:44 PM – 4:00 AM',
  ]);
});

test('ticks mark each county noon and midnight', () => {
  const ticks = buildLayout().ticks.map(
    ({ label, timeMs }) => `${label} ${formatClockTime(timeMs)}`,
  );
  expect(ticks).toEqual(['Noon 12:00 PM', 'Sun 12:00 AM', 'Noon 12:00 PM', 'Mon 12:00 AM']);
});

test('samples are evenly spaced across the clock change', () => {
  const nowMs = Date.parse('2026-10-31T20:00Z');
  const { segments, getX } = buildLayout(predictTides(DEFAULT_TIDE_STATION_ID, nowMs), nowMs);
  const positions = segments.flat().map(({ timeMs }) => getX(timeMs));
  const steps = positions.slice(1).map((x, index) => (x - positions[index]).toFixed(3));
  expect(new Set(steps)).toEqual(new Set(['2.500']));
});

describe('the cursor', () => {
  test('snaps to 10 minutes', () => {
    expect(formatClockTime(getCursorTimeMs(buildLayout(), 102))).toBe('2:10 PM');
  });

  test('snaps to a nearby extreme', () => {
    const layout = buildLayout({ extremes: [buildTideExtreme('low', '2027-01-09T19:27Z', 0)] });
    expect(formatClockTime(getCursorTimeMs(layout, 102))).toBe('2:27 PM');
  });

  test('stops at the ends of the chart', () => {
    const layout = buildLayout();
    const [startMs, endMs] = [-50, 900].map((x) => getCursorTimeMs(layout, x));
    expect({ startMs, endMs }).toEqual(layout.interval);
  });
});
