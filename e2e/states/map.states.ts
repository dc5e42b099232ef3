import { NIGHT_INSTANT } from '@/dev/testing/testInstant';
import { getMarker, openRampSheet } from '../support/mapActions';
import { defineScreenStates } from '../support/screenStates';

defineScreenStates('map', [
  {
    name: 'county',
    async open(app, page) {
      await app.open('/');
      await page.getByText('Preview map').waitFor();
    },
  },
  {
    name: 'sheet',
    async open(app, page) {
      await app.open('/');
      await openRampSheet(page, 'Flagler Ave');
      // Zooms out by a tenth of a level, which brings the inlet and a fifth ramp into the picture.
      await getMarker(page, 'Flagler Ave').hover();
      await page.mouse.wheel(0, 20);
    },
  },
  {
    name: 'sheet-offline-outside-hours',
    now: NIGHT_INSTANT,
    async open(app, page) {
      await app.open('/ramps');
      await page.getByText('Checked just now').waitFor();
      await app.open('/', { network: 'offline' });
      await app.dismissToast();
      await openRampSheet(page, '3rd Ave');
    },
  },
  {
    name: 'sheet-shared-point',
    async open(app, page) {
      await app.open('/');
      await page.getByRole('searchbox').fill('flagler');
      await page.getByRole('button', { name: 'Show map' }).click();
      await page.getByRole('button', { name: /^Flagler Ave,|^3 places/ }).click();
      await page.getByRole('button', { name: /^Flagler Ave,/ }).click();
      await page.getByRole('button', { name: /^Also here/ }).click();
      await page.locator('[role=dialog] :focus').waitFor();
    },
  },
  {
    name: 'location-denied',
    async open(app, page) {
      await app.open('/', { location: 'denied' });
      await page.getByRole('button', { name: 'Near me' }).click();
      await page.locator('[role=dialog] :focus').waitFor();
    },
  },
  {
    name: 'list',
    async open(app, page) {
      await app.open('/');
      await page.getByRole('button', { name: 'Show list' }).click();
      await page.getByText('Nearest first').waitFor();
    },
  },
  {
    name: 'no-match',
    async open(app, page) {
      await app.open('/', { mapKey: 'missing' });
      await page.getByRole('searchbox').fill('ski lift');
      await page.getByText('No places match').waitFor();
    },
  },
  {
    name: 'no-markers',
    async open(app, page) {
      await app.open('/');
      await page.getByRole('searchbox').fill('pier');
      await page.getByRole('checkbox', { name: 'Showers' }).click();
      await page.getByRole('button', { name: 'Show map' }).click();
      await page.getByText('Preview map').waitFor();
    },
  },
  {
    name: 'loading',
    async open(app, page) {
      app.feed.faults.set('features', 'slow');
      await app.open('/');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'needs-connection',
    async open(app, page) {
      await app.open('/', { network: 'offline' });
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await app.dismissToast();
    },
  },
]);
