import { DEFAULT_TIDE_STATION_ID } from '@/constants/county';
import { predictTides } from '@/dev/feed/tides';
import { NIGHT_INSTANT } from '@/dev/testing/testInstant';
import type { PreviewApp } from '../support/previewApp';
import { defineScreenStates } from '../support/screenStates';

const STORM_INSTANT = '2027-01-11T19:10:00Z';

async function waitForForecast({ page }: PreviewApp) {
  await page.getByRole('heading', { name: /^Current weather/ }).waitFor();
}

async function openLoadedTab(app: PreviewApp) {
  await app.open('/tides');
  await app.page.getByRole('heading', { name: 'Next tides' }).waitFor();
  await waitForForecast(app);
}

async function relaunchOffline(app: PreviewApp, instant: string) {
  await openLoadedTab(app);
  await app.page.clock.setSystemTime(instant);
  await app.open('/tides', { network: 'offline' });
  await app.page.getByText('Offline: last updated').waitFor();
  await app.dismissToast();
}

defineScreenStates('tides', [
  { name: 'content', open: openLoadedTab },
  {
    name: 'storm-metric-approximate-expanded',
    now: STORM_INSTANT,
    async open(app, page) {
      const tides = predictTides(DEFAULT_TIDE_STATION_ID, Date.parse(STORM_INSTANT));
      app.feed.bodyOverrides.set('tides', { ...tides, points: [] });
      app.initialSettings.units = 'metric';
      await openLoadedTab(app);
      await page.getByRole('button', { name: /^Saturday/ }).click();
      await page.getByRole('heading', { name: 'Sat, Jan 16' }).waitFor();
    },
  },
  {
    name: 'loading',
    async open(app, page) {
      app.feed.faults.set('tides', 'slow').set('weather', 'slow');
      await app.open('/tides');
      await page.getByRole('radiogroup', { name: 'Forecast town' }).waitFor();
    },
  },
  {
    name: 'tides-failed',
    now: NIGHT_INSTANT,
    async open(app, page) {
      app.feed.faults.set('tides', 'refusing');
      await app.open('/tides');
      await waitForForecast(app);
      await app.dismissToast();
    },
  },
  {
    name: 'weather-failed',
    async open(app, page) {
      app.feed.faults.set('weather', 'refusing');
      await app.open('/tides');
      await page.getByRole('heading', { name: 'Next tides' }).waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'offline',
    async open(app) {
      await relaunchOffline(app, '2027-01-11T09:30:00Z');
      await waitForForecast(app);
    },
  },
  { name: 'out-of-date', open: (app) => relaunchOffline(app, '2027-01-20T15:00:00Z') },
]);

defineScreenStates('tide-station', [
  {
    name: 'content',
    async open(app, page) {
      await openLoadedTab(app);
      await page.getByRole('button', { name: 'Change tide station' }).click();
      await page.getByRole('radiogroup', { name: 'Tide station' }).waitFor();
    },
  },
]);
