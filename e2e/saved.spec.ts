import type { Page } from '@playwright/test';
import {
  buildStoredFavourites,
  FLAGLER,
  SMYRNA_DUNES,
  SUN_SPLASH,
} from '@/dev/testing/favouriteFixtures';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';
import { expect, test } from './support/fixtures';

const getRows = (page: Page) => page.getByRole('button', { name: /\d miles \w+$/ });

async function dragHandle(page: Page, sourceName: string, targetName: string) {
  const getHandle = (name: string) => page.getByRole('button', { name: `Reorder ${name}` });
  const { x, y, width, height } = await getHandle(targetName).boundingBox();
  await getHandle(sourceName).hover();
  await page.mouse.down();
  // The list disables pointer events on its cells once the drag has begun.
  await expect(getHandle(targetName).locator('../..')).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
  await page.mouse.up();
}

test('a drag changes the order, which survives a reload', async ({ app, page }) => {
  const expectedRows = [/Smyrna Dunes Park/, /Sun Splash Park/, /Flagler Ave/];
  await app.seedStorage(FAVOURITES_KEY, buildStoredFavourites([FLAGLER, SMYRNA_DUNES, SUN_SPLASH]));
  await app.open('/saved');
  await page.getByText('Checked just now').waitFor();

  await dragHandle(page, 'Flagler Ave', 'Sun Splash Park');
  await expect(getRows(page)).toHaveText(expectedRows);

  await app.open('/saved');
  await expect(getRows(page)).toHaveText(expectedRows);
});

test('typing stops at 200 characters', async ({ app, page }) => {
  const note = 'a'.repeat(199);
  await app.seedStorage(FAVOURITES_KEY, buildStoredFavourites([FLAGLER]));
  await app.open('/saved');
  await page.getByRole('button', { name: /^Edit Flagler Ave/ }).click();
  const input = page.getByRole('textbox', { name: 'Your note' });

  await input.fill(note);
  await input.pressSequentially('bc');
  await expect(input).toHaveValue(`${note}b`);
});

test('a new user saves a ramp, allows alerts and follows one to the ramp', async ({
  app,
  page,
}) => {
  await app.open(`/feature/${FLAGLER.featureId}`, { notifications: 'undetermined' });
  await app.pressButton('Save');
  await app.pressButton(/^Edit Flagler Ave/);
  await page.getByRole('switch').click();
  await app.pressButton('Continue');
  await expect(page.getByRole('switch')).toBeChecked();
  await app.pressButton('Done');
  await app.pressButton('Back');

  app.feed.county.setStatus(FLAGLER.featureId, 'closed', 'Soft sand');
  await app.advanceToNextPoll();
  await app.pressButton(/Now Closed · Soft sand/);
  await expect(page.getByRole('heading', { name: 'Flagler Ave' })).toBeVisible();
});

test('Settings shows the version from the app config', async ({ app, page }) => {
  await app.open('/settings');
  await expect(page.getByText(/Version \d+\.\d+\.\d+$/)).toBeVisible();
});
