import {
  buildStoredFavourites,
  FLAGLER,
  SMYRNA_DUNES,
  SUN_SPLASH,
} from '@/dev/testing/favouriteFixtures';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';
import type { PreviewApp } from '../support/previewApp';
import { defineScreenStates } from '../support/screenStates';

const STORED_FAVOURITES = buildStoredFavourites([
  { ...FLAGLER, note: 'Firm sand south of the ramp. Go early.', alertOn: true },
  { ...SMYRNA_DUNES, note: 'Dog beach on the inlet side.', alertOn: true },
  SUN_SPLASH,
  { featureId: 'hiles-blvd', note: 'Quiet on weekdays.' },
  { featureId: 'NS-106' },
  { featureId: 'NS-118' },
]);

async function openWithFavourites(app: PreviewApp, path: string, options = {}) {
  app.feed.county.removeFeature('hiles-blvd');
  app.feed.county.setStatus(SMYRNA_DUNES.featureId, 'full');
  await app.seedStorage(FAVOURITES_KEY, STORED_FAVOURITES);
  await app.open(path, options);
}

async function openEditor(app: PreviewApp, options = {}) {
  await openWithFavourites(app, '/saved', options);
  await app.page.getByText('Checked just now').waitFor();
  await app.page.getByRole('button', { name: /^Edit Flagler Ave/ }).click();
  await app.page.getByRole('textbox').waitFor();
}

defineScreenStates('saved', [
  {
    name: 'empty',
    async open(app, page) {
      await app.open('/saved');
      await page.getByText('Nothing saved yet').waitFor();
    },
  },
  {
    name: 'content',
    async open(app, page) {
      await openWithFavourites(app, '/saved');
      await page.getByText('Checked just now').waitFor();
    },
  },
  {
    name: 'no-features',
    async open(app, page) {
      await openWithFavourites(app, '/saved', { network: 'offline', notifications: 'denied' });
      await page.getByText('No beach updates right now').waitFor();
      await app.dismissToast();
    },
  },
  {
    name: 'undo',
    async open(app, page) {
      await openEditor(app);
      await page.getByRole('button', { name: 'Delete from Saved' }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'feature-note',
    async open(app, page) {
      await openWithFavourites(app, `/feature/${SMYRNA_DUNES.featureId}`);
      await page
        .getByText(/^Updated/)
        .filter({ visible: true })
        .first()
        .waitFor();
    },
  },
]);

defineScreenStates('favourite', [
  { name: 'content', open: (app) => openEditor(app) },
  {
    name: 'errors',
    async open(app, page) {
      await openEditor(app, { notifications: 'denied' });
      await page.getByRole('textbox').fill('Firm sand south of the ramp. '.repeat(8));
      await page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new Error('Storage quota exceeded');
        };
      });
      await page.getByRole('button', { name: 'Done' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'unsaved-changes',
    async open(app, page) {
      await openEditor(app);
      await page.getByRole('textbox').fill('Soft sand');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await page.getByText('Save your changes?').waitFor();
    },
  },
]);

defineScreenStates('settings', [
  {
    name: 'content',
    async open(app, page) {
      await app.open('/settings');
      await page.getByRole('switch', { checked: true }).waitFor();
    },
  },
  {
    name: 'notification-permission',
    async open(app, page) {
      await app.open('/settings', { notifications: 'undetermined' });
      await page.getByRole('button', { name: 'Allow notifications' }).click();
      await page.getByText('Know when to go').waitFor();
    },
  },
  {
    name: 'notifications-denied',
    async open(app, page) {
      await app.open('/settings', { notifications: 'denied' });
      await app.pressButton('Allow notifications');
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    },
  },
  {
    name: 'privacy',
    async open(app, page) {
      await app.open('/privacy');
      await page.getByText('What others can see').waitFor();
    },
  },
]);
