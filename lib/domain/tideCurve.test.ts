import * as fc from 'fast-check';
import { HOUR_MS } from '@/constants/intervals';
import { buildTideExtreme, buildTidePoint } from '@/dev/testing/forecastBuilders';
import { buildTideCurve, sliceTideCurve } from './tideCurve';

const buildIsoTime = (hour) => new Date(hour * HOUR_MS).toISOString();
const getHeights = ({ samples }) => samples.map(({ heightFt }) => heightFt);

function sliceHours(sampleHours, startHour, endHour) {
  const samples = sampleHours.map((hour) => ({ timeMs: hour * HOUR_MS, heightFt: 1 }));
  const segments = sliceTideCurve(samples, {
    startMs: startHour * HOUR_MS,
    endMs: endHour * HOUR_MS,
  });
  return segments.map((segment) => segment.map(({ timeMs }) => timeMs / HOUR_MS));
}

test('a feed with points gives an exact curve through them', () => {
  const points = [buildTidePoint(buildIsoTime(0), 1), buildTidePoint(buildIsoTime(1), 2)];
  expect(buildTideCurve({ points, extremes: [] })).toMatchObject({
    isApproximate: false,
    samples: [{ heightFt: 1 }, { heightFt: 2 }],
  });
});

test('extremes with no points give an approximate cosine curve', () => {
  const extremes = [
    buildTideExtreme('low', buildIsoTime(0), 0),
    buildTideExtreme('high', buildIsoTime(6), 4),
  ];
  const { samples, isApproximate } = buildTideCurve({ points: [], extremes });
  expect(isApproximate).toBe(true);
  expect(samples.find(({ timeMs }) => timeMs === 2 * HOUR_MS).heightFt).toBeCloseTo(1);
});

test('two highs with no low between them are not joined', () => {
  const extremes = [
    buildTideExtreme('high', buildIsoTime(0), 4),
    buildTideExtreme('high', buildIsoTime(12), 3),
  ];
  expect(getHeights(buildTideCurve({ points: [], extremes }))).toEqual([4, 3]);
});

test('an approximate curve rises monotonically from any low to the next high', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 0 }),
      fc.integer({ min: 1, max: 15 }),
      fc.integer({ min: 1, max: 15 }),
      (lowFt, highFt, hourCount) => {
        const extremes = [
          buildTideExtreme('low', buildIsoTime(0), lowFt),
          buildTideExtreme('high', buildIsoTime(hourCount), highFt),
        ];
        const heights = getHeights(buildTideCurve({ points: [], extremes }));
        expect(heights).toEqual([...heights].sort((first, second) => first - second));
      },
    ),
  );
});

test('a slice extends one sample past each end of its interval', () => {
  expect(sliceHours([0, 1, 2, 3, 4, 5], 1.5, 3.5)).toEqual([[1, 2, 3, 4]]);
});

test('a slice splits at a gap of more than 2 h', () => {
  expect(sliceHours([0, 2, 5, 6], 0, 6)).toEqual([
    [0, 2],
    [5, 6],
  ]);
});
