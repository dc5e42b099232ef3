import { NIGHT_INSTANT } from '@/dev/testing/testInstant';
import { defineScreenStates } from '../support/screenStates';

defineScreenStates('ramps', [
  {
    name: 'content',
    async open(app, page) {
      app.feed.county.setStatus(
        'PI-097',
        'open',
        'Soft sand; four-wheel drive advised past the first tower',
      );
      app.feed.county.removeStatus('DBS-082');
      await app.open('/ramps');
      await page.getByText('Checked just now').waitFor();
    },
  },
  {
    name: 'loading',
    async open(app, page) {
      app.feed.faults.set('features', 'slow');
      await app.open('/ramps');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'empty',
    async open(app, page) {
      const { county } = app.feed;
      county.setFeatures(county.features.filter(({ type }) => type !== 'ramp'));
      await app.open('/ramps');
      await page.getByText('No ramps listed').waitFor();
    },
  },
  {
    name: 'status-unknown',
    async open(app, page) {
      app.feed.faults.set('statuses', 'refusing').set('tides', 'slow').set('weather', 'slow');
      await app.open('/ramps');
      await page.getByText('Status unknown').waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'failed',
    async open(app, page) {
      app.feed.faults.set('features', 'refusing');
      await app.open('/ramps');
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'offline',
    async open(app, page) {
      await app.open('/ramps');
      await page.getByText('Checked just now').waitFor();
      await app.open('/ramps', { network: 'offline' });
      await page.getByText('Offline: last updated').waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'location-undetermined',
    async open(app, page) {
      await app.open('/ramps', { location: 'undetermined' });
      await page.getByText('Checked just now').waitFor();
    },
  },
  {
    name: 'location-denied',
    async open(app, page) {
      await app.open('/ramps', { location: 'denied' });
      await page.getByText('Checked just now').waitFor();
    },
  },
  {
    name: 'none-open',
    now: '2027-01-09T22:20:00Z',
    async open(app, page) {
      app.feed.county.setAllRampStatuses('closed');
      await app.open('/ramps');
      await page.getByRole('checkbox', { name: 'Open only' }).click();
      await page.getByText('No ramp is reported open').waitFor();
    },
  },
  {
    name: 'outside-hours',
    now: NIGHT_INSTANT,
    async open(app, page) {
      await app.open('/ramps');
      await page.getByText('Checked just now').waitFor();
    },
  },
]);

defineScreenStates('inlet-parks', [
  {
    name: 'content',
    async open(app, page) {
      app.feed.county.setStatus('smyrna-dunes-park', 'full', 'At capacity');
      await app.open('/inlet-parks');
      await page.getByText('Checked just now').waitFor();
    },
  },
  {
    name: 'needs-connection',
    async open(app, page) {
      await app.open('/inlet-parks', { network: 'offline' });
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await app.dismissToast();
    },
  },
]);
