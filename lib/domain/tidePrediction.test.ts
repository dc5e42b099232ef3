import { buildTideExtreme, buildTidePoint } from '@/dev/testing/forecastBuilders';
import { buildTidePrediction, getTideLevel } from './tidePrediction';

const prediction = buildTidePrediction({
  points: [
    buildTidePoint('2027-01-09T10:00Z', 3),
    buildTidePoint('2027-01-09T11:00Z', 3.9),
    buildTidePoint('2027-01-09T12:00Z', 3.7),
    buildTidePoint('2027-01-09T18:00Z', 0),
  ],
  extremes: [buildTideExtreme('high', '2027-01-09T11:20Z', 4)],
});
const getLevelAt = (time) => getTideLevel(prediction, Date.parse(`2027-01-09T${time}Z`));

test('the level is interpolated between two points', () => {
  expect(getLevelAt('10:20').heightFt).toBeCloseTo(3.3);
});

test('the tide rises until the minute of its high, even between two points', () => {
  const trends = ['10:30', '11:19', '11:20'].map((time) => getLevelAt(time).isRising);
  expect(trends).toEqual([true, true, false]);
});

test.each([
  ['before the first point', '09:59'],
  ['in a gap', '15:00'],
  ['after the last point', '18:01'],
])('there is no level %s', (_description, time) => {
  expect(getLevelAt(time)).toBeUndefined();
});
