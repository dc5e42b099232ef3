import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchApp } from '@/dev/testing/launchApp';
import * as tideChartLayout from '@/lib/domain/tideChartLayout';
import * as tideCurve from '@/lib/domain/tideCurve';
import * as weatherText from '@/lib/domain/weatherText';

/** The middle of the chart in Jest's 750 pt window. */
const CHART_CENTER_X = 358;

// `fireGestureHandler` always ends its gesture, so a drag in progress calls the handlers directly.
const getDragHandlers = () => getByGestureTestId('tide-chart-drag').handlers;
const dragTo = (x) => act(() => getDragHandlers().onUpdate({ x }));

/** Launches the tab, and returns a function that counts the calls made by each part of it. */
async function launchWithCallCounts() {
  const spies = {
    curve: jest.spyOn(tideCurve, 'buildTideCurve'),
    layout: jest.spyOn(tideChartLayout, 'buildTideChartLayout'),
    plot: jest.spyOn(tideChartLayout, 'buildCurvePaths'),
    forecast: jest.spyOn(weatherText, 'formatTemperature'),
  };
  await launchApp('/tides');
  Object.values(spies).forEach((spy) => expect(spy).toHaveBeenCalled());
  return () => Object.entries(spies).map(([name, spy]) => [name, spy.mock.calls.length]);
}

test('a screen reader gets every high and low on the chart', async () => {
  await launchApp('/tides');
  const name = /^48-hour tide chart(\. (High|Low) tide, [^,]+ [AP]M, \d\.\d feet){8}$/;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test('dragging reads out the time and height under the touch', async () => {
  await launchApp('/tides');
  dragTo(CHART_CENTER_X);
  expect(screen.getByLabelText('Tide, 0.3 feet, Rising, Sun 4:00 AM')).toBeOnTheScreen();
});

test('ending a drag returns the readout to now', async () => {
  await launchApp('/tides');
  dragTo(CHART_CENTER_X);
  act(() => getDragHandlers().onFinalize());
  expect(screen.getByText('Low in 5 h 16 min')).toBeOnTheScreen();
});

test('dragging does not recompute the curve or render the forecast', async () => {
  const getCallCounts = await launchWithCallCounts();
  const initialCounts = getCallCounts();
  [50, 200, 400].forEach(dragTo);
  expect(getCallCounts()).toEqual(initialCounts);
});

test('a clock tick does not recompute the curve or render the forecast', async () => {
  const getCallCounts = await launchWithCallCounts();
  const initialCounts = getCallCounts();
  await advanceTime(60_000);
  expect(getCallCounts()).toEqual(initialCounts);
});
