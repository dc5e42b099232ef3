import { NIGHT_INSTANT } from '@/dev/testing/testInstant';
import { defineScreenStates } from '../support/screenStates';

function createFeatureState(name: string, featureId: string, expectedText: RegExp, now?: string) {
  return {
    name,
    now,
    async open(app, page) {
      await app.open(`/feature/${featureId}`);
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    },
  };
}

defineScreenStates('feature', [
  createFeatureState('closed-ramp', 'NS-106', /^Best times follow/),
  createFeatureState('outside-hours', 'NS-118', /^Best times follow/, NIGHT_INSTANT),
  createFeatureState('park', 'mary-mcleod-bethune-beach-park', /Status unknown/),
  createFeatureState('lifeguard', 'flagler-station', /^Updated/),
  createFeatureState('not-found', 'unknown-id', /Place not found/),
  {
    name: 'loading',
    async open(app, page) {
      app.feed.faults.set('features', 'slow');
      await app.open('/feature/NS-110');
      await page.getByRole('progressbar', { name: 'Loading this place' }).waitFor();
    },
  },
  {
    name: 'offline',
    async open(app, page) {
      await app.open('/feature/DB-059');
      await page.getByText('Best times follow').waitFor();
      await page.getByText('Nearest open ramp').waitFor();
      await app.open('/feature/DB-059', { network: 'offline' });
      await app.dismissToast();
    },
  },
  {
    name: 'reminder-set',
    async open(app, page) {
      await app.open('/feature/NS-110');
      await page
        .getByRole('checkbox', { name: /^Remind me/ })
        .last()
        .click();
      await page.getByText(/^Reminder set/).waitFor();
    },
  },
  {
    name: 'alerts-off-no-tides',
    async open(app, page) {
      app.initialSettings.alertsOn = false;
      app.feed.faults.set('tides', 'refusing');
      await app.open('/feature/NS-110');
      await page.getByText('Couldn’t load tides').waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'no-maps-app',
    async open(app, page) {
      await app.open('/feature/lighthouse-point-park', { mapsApp: 'missing' });
      await page.getByRole('button', { name: 'Drive', exact: true }).click();
      await page.getByRole('alert').waitFor();
    },
  },
]);

defineScreenStates('safety', [
  {
    name: 'content',
    async open(app, page) {
      await app.open('/safety');
      await page.getByText('Rip currents').waitFor();
    },
  },
]);

defineScreenStates('not-found', [
  {
    name: 'content',
    async open(app, page) {
      await app.open('/no-such-page');
      await page.getByText('Page not found').waitFor();
    },
  },
]);
