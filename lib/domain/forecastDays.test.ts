import * as fc from 'fast-check';
import { HOUR_MS } from '@/constants/intervals';
import { buildWeatherHour } from '@/dev/testing/forecastBuilders';
import { getTemperatureScale, listForecastDays } from './forecastDays';
import { buildForecastRows } from './forecastRows';

const listDays = (hours) => listForecastDays(buildForecastRows(hours), '2027-01-09');
const listDates = (hours) => listDays(hours).map(({ date }) => date);
const sumPrecipitation = (items) => items.reduce((totalMm, { precipMm }) => totalMm + precipMm, 0);

/** Builds one row for each of `overrides`, `stepHours` apart. */
const buildSeries = (start, stepHours, overrides) =>
  overrides.map((override, index) =>
    buildWeatherHour(
      new Date(Date.parse(start) + index * stepHours * HOUR_MS).toISOString(),
      override,
    ),
  );

function getConditionText(start, symbols) {
  const overrides = symbols.map((symbol) => ({ symbol }));
  return listDays(buildSeries(start, 1, overrides))[0].condition.text;
}

describe('precipitation', () => {
  test('1 mm in an hourly row and 6 mm in a 6 h row make 7 mm', () => {
    const [day] = listDays([
      buildWeatherHour('2027-01-09T11:00Z', { precipMm: 1 }),
      buildWeatherHour('2027-01-09T12:00Z', { precipMm: 6 }),
      buildWeatherHour('2027-01-09T18:00Z'),
    ]);
    expect(day.precipMm).toBe(7);
  });

  test('a row that spans the county midnight is divided between its days', () => {
    const days = listDays(buildSeries('2027-01-09T19:00-05:00', 6, [{ precipMm: 6 }, {}, {}]));
    expect(days.map(({ precipMm }) => precipMm)).toEqual([5, 1]);
  });

  test('the days add up to the rows', () => {
    const rowsArbitrary = fc.array(fc.record({ precipMm: fc.nat(50) }), {
      minLength: 12,
      maxLength: 12,
    });
    fc.assert(
      fc.property(rowsArbitrary, (rows) => {
        const days = listDays(buildSeries('2027-01-09T06:00Z', 6, rows));
        expect(sumPrecipitation(days)).toBeCloseTo(sumPrecipitation(rows));
      }),
    );
  });
});

describe('the condition of a day', () => {
  test('is thunder when one daylight hour has thunder', () => {
    const symbols = ['clearsky_day', 'clearsky_day', 'rainandthunder', 'heavyrain'];
    expect(getConditionText('2027-01-09T10:00-05:00', symbols)).toBe('Thunder');
  });

  test('ignores thunder before sunrise', () => {
    expect(getConditionText('2027-01-09T06:00-05:00', ['rainandthunder', 'clearsky_night'])).toBe(
      'Sunny',
    );
  });

  test('is the longest-lasting sky when the day is dry', () => {
    expect(getConditionText('2027-01-09T10:00-05:00', ['fair_day', 'cloudy', 'cloudy'])).toBe(
      'Cloudy',
    );
  });

  test('describes the night when no daylight remains', () => {
    expect(getConditionText('2027-01-09T21:00-05:00', ['clearsky_night', 'clearsky_night'])).toBe(
      'Clear',
    );
  });
});

test('a day has the range of its rows in county time', () => {
  const overrides = [15, 12, 9, 8].map((airTempC) => ({ airTempC }));
  expect(listDays(buildSeries('2027-01-09T22:00-05:00', 1, overrides))).toMatchObject([
    { date: '2027-01-09', lowC: 12, highC: 15 },
    { date: '2027-01-10', lowC: 8, highC: 9 },
  ]);
});

test('a last day with a single row is left out', () => {
  expect(listDates(buildSeries('2027-01-09T22:00-05:00', 1, [{}, {}, {}]))).toEqual(['2027-01-09']);
});

test('today stays listed in its last hour', () => {
  expect(listDates(buildSeries('2027-01-09T23:00-05:00', 1, [{}, {}, {}]))[0]).toBe('2027-01-09');
});

test('a longer forecast is cut to 7 days from today', () => {
  const dates = listDates(buildSeries('2027-01-08T06:00Z', 6, Array(40).fill({})));
  expect([dates[0], dates.at(-1)]).toEqual(['2027-01-09', '2027-01-15']);
});

test('a constant temperature has a scale of non-zero length', () => {
  expect(getTemperatureScale([{ lowC: 20, highC: 20 }])).toEqual({ lowC: 20, highC: 21 });
});
