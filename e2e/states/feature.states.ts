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
  createFeatureState('open-ramp', 'NS-110', /^Updated/),
  createFeatureState('closed-ramp', 'NS-106', /^Updated/),
  createFeatureState('outside-hours', 'NS-118', /^Updated/, '2027-01-10T02:00:00Z'),
  createFeatureState('park', 'mary-mcleod-bethune-beach-park', /Status unknown/),
  createFeatureState('lifeguard', 'flagler-station', /^Updated/),
  createFeatureState('not-found', 'unknown-id', /Place not found/),
  {
    name: 'no-maps-app',
    async open(app, page) {
      await app.open('/feature/lighthouse-point-park', { mapsApp: 'missing' });
      await page.getByRole('button', { name: 'Drive', exact: true }).click();
      await page.getByRole('alert').waitFor();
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
